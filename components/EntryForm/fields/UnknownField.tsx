import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { describeValue } from '@/models/form';
import { mediaIn } from '@/models/media';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';

import { MediaField } from './MediaField';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

/** A type from a newer server, or the value of a field that the form no longer has. */
export function UnknownField(props: FieldProps): ReactNode {
  const { field, value, error } = props;
  return (
    <>
      {mediaIn({ value }).length > 0 ? (
        <MediaField {...props} readOnly />
      ) : (
        <PickerBox
          readOnly
          field={field}
          error={error}
          text={describeValue(field, value, LOCAL_DECIMAL_MARK)}
        />
      )}
      <Text variant="caption" color="secondary">
        {field.type === 'removed'
          ? 'No longer on this form. Its value is kept.'
          : 'Update Gaugebook to fill in this field. Its value is kept.'}
      </Text>
    </>
  );
}
