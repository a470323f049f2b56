import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { assetOf, SKIP_REASON_FIELD } from '@/models/form';
import type { Problem } from '@/models/problem';
import { isEmpty } from '@/models/values';
import { SPACE } from '@/styles/layout';

import { isTouched, useOpenForm } from './FormContext';

const QUICK_REASONS = ['Not running', 'Under repair', 'No access', 'Not safe'];

interface Props {
  problem: Problem | null;
  onSkip(reason: string): void;
  onClose(): void;
}

export function SkipSheet({ problem, onSkip, onClose }: Props): ReactNode {
  const { editor } = useOpenForm();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);

  function skip(): void {
    setTried(true);
    if (!isEmpty(reason)) onSkip(reason.trim());
  }

  return (
    <Sheet
      title={`Skip ${assetOf(editor.application, editor.values)?.code ?? 'this stop'}?`}
      firm={reason !== ''}
      onClose={onClose}
    >
      {(!editor.isNew || isTouched(editor)) && (
        <Notice tone="warning" title="What you entered at this stop will not be saved" />
      )}
      <View role="radiogroup" aria-label="Usual reasons" style={styles.reasons}>
        {QUICK_REASONS.map((quick) => (
          <Chip
            key={quick}
            label={quick}
            selected={reason === quick}
            onPress={() => setReason(quick)}
            style={styles.reason}
          />
        ))}
      </View>
      <TextField
        required
        label={SKIP_REASON_FIELD.label}
        placeholder="Choose above, or type your own"
        maxLength={SKIP_REASON_FIELD.maxLength ?? undefined}
        enterKeyHint="done"
        value={reason}
        error={tried && isEmpty(reason) ? 'Give a reason' : null}
        onChangeText={setReason}
        onSubmitEditing={skip}
      />
      <ProblemNotice problem={problem} />
      <Button label="Skip stop" onPress={skip} />
      <Button variant="outline" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  reason: { flexGrow: 1, minWidth: '45%' },
});
