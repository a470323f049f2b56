import type { ReactNode } from 'react';

import { Button } from './Button';
import { ProblemNotice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { useAction } from './useAction';
import { useSettled } from './useSettled';

interface Props extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes once this succeeds, and shows the reason if it fails. */
  onConfirm(): Promise<unknown> | void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  children,
  ...sheet
}: Props): ReactNode {
  // The second half of a double tap must not land on a button that destroys work.
  const justOpened = useSettled(false, true);
  const confirm = useAction(async () => {
    await onConfirm();
    sheet.onClose();
  });
  return (
    <Sheet {...sheet}>
      <Text color="secondary" centred>
        {message}
      </Text>
      {children}
      <ProblemNotice problem={confirm.problem} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={confirm.busy}
        disabled={destructive && justOpened}
        onPress={confirm.run}
      />
      <Button label={cancelLabel} variant="outline" onPress={sheet.onClose} />
    </Sheet>
  );
}
