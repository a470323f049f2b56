import type { ComponentType, ReactNode } from 'react';

import { FieldFrame } from '@/components/ui/FieldFrame';
import type { FieldType } from '@/models/application';

import { AssetField } from './AssetField';
import { CheckboxField } from './CheckboxField';
import { ChoiceField } from './ChoiceField';
import { DateTimeField } from './DateTimeField';
import { FreeTextField } from './FreeTextField';
import { LocationField } from './LocationField';
import { MediaField } from './MediaField';
import { NumberField } from './NumberField';
import type { FieldProps } from './types';
import { UnknownField } from './UnknownField';

const COMPONENTS: Record<FieldType, ComponentType<FieldProps>> = {
  text: FreeTextField,
  number: NumberField,
  datetime: DateTimeField,
  choice: ChoiceField,
  checkbox: CheckboxField,
  asset: AssetField,
  media: MediaField,
  location: LocationField,
};

function isKnown(type: string): type is FieldType {
  return Object.hasOwn(COMPONENTS, type);
}

export function FieldInput(props: FieldProps): ReactNode {
  const { type, label, required, hint } = props.field;
  const Component = isKnown(type) ? COMPONENTS[type] : UnknownField;
  return (
    <FieldFrame
      label={label}
      labelInside={type === 'checkbox'}
      required={required && !props.readOnly}
      hint={hint}
      error={props.error}
    >
      <Component {...props} />
    </FieldFrame>
  );
}
