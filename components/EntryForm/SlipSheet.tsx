import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatAgo } from '@/components/ui/format';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSettled } from '@/components/ui/useSettled';
import { useNow } from '@/context/useNow';
import { withUnit } from '@/models/fieldRules';
import { formatNumber, LOCAL_DECIMAL_MARK } from '@/models/numbers';

import type { Slip } from './slips';

interface Props {
  slip: Slip;
  onAnswer(value: number): void;
  onClose(): void;
}

export function SlipSheet({ slip, onAnswer, onClose }: Props): ReactNode {
  const now = useNow();
  const { field, typed, meant, last } = slip;
  const worded = (value: number): string => withUnit(value, field, LOCAL_DECIMAL_MARK);
  // A double tap on one answer must not answer the next question too.
  const unread = useSettled(field.key, field.key) !== field.key;
  return (
    <Sheet
      firm
      title={`Did you mean ${formatNumber(meant, LOCAL_DECIMAL_MARK)}?`}
      onClose={onClose}
    >
      <Text color="secondary" centred>
        You typed {worded(typed)} for {field.label}. The last reading here was {worded(last.value)},{' '}
        {formatAgo(last.at, now)}.
      </Text>
      <Button label={`Use ${worded(meant)}`} disabled={unread} onPress={() => onAnswer(meant)} />
      <Button
        variant="outline"
        label={`Keep ${worded(typed)}`}
        disabled={unread}
        onPress={() => onAnswer(typed)}
      />
      <Button variant="plain" label="Back to the form" onPress={onClose} />
    </Sheet>
  );
}
