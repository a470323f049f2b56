import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { mediaIn } from '@/models/media';

import { MediaField } from './MediaField';
import { LockedValue } from './LockedValue';
import type { FieldProps } from './types';

/** A type from a newer server, or the value of a field that the form no longer has. */
export function UnknownField(props: FieldProps): ReactNode {
  const { field, value } = props;
  return (
    <>
      {mediaIn({ value }).length > 0 ? (
        <MediaField {...props} readOnly />
      ) : (
        <LockedValue field={field} value={value} />
      )}
      <Text variant="caption" color="secondary">
        {field.type === 'removed'
          ? 'No longer on this form. Its value is kept.'
          : 'Update Gaugebook to fill in this field. Its value is kept.'}
      </Text>
    </>
  );
}
