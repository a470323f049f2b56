import type { ReactNode } from 'react';

import { describeValue } from '@/models/form';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';

import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

export function LockedValue({ field, value }: Pick<FieldProps, 'field' | 'value'>): ReactNode {
  const text = describeValue(field, value, LOCAL_DECIMAL_MARK);
  return <PickerBox readOnly field={field} error={undefined} text={text} />;
}
