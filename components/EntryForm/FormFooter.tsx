import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProblemNotice } from '@/components/ui/Notice';
import { isCreated } from '@/models/entry';
import { SPACE } from '@/styles/layout';

import { useFormStore, useOpenForm } from './FormContext';
import { SkipSheet } from './SkipSheet';
import { SlipSheet } from './SlipSheet';
import { useRound } from './useRound';
import { useSaving } from './useSaving';

export function FormFooter(): ReactNode {
  const { editor } = useOpenForm();
  const round = useRound();
  const saving = useSaving();
  const draftProblem = useFormStore((state) => state.draftProblem);
  const [skipping, setSkipping] = useState(false);
  // Skipping a stop that is already done would wipe its readings.
  const maySkip = round !== null && !isCreated(editor.record);

  return (
    <>
      {!skipping && <ProblemNotice problem={saving.problem ?? draftProblem} />}
      <View style={styles.buttons}>
        {maySkip ? (
          <Button
            variant="outline"
            label="Skip"
            onPress={() => setSkipping(true)}
            style={styles.skip}
          />
        ) : (
          <Button
            variant="outline"
            label="Save draft"
            onPress={saving.saveDraft}
            style={styles.button}
          />
        )}
        <Button
          label={round ? 'Save and next' : 'Save'}
          onPress={saving.save}
          style={styles.button}
        />
      </View>
      {skipping && (
        <SkipSheet
          problem={saving.problem}
          onSkip={saving.skip}
          onClose={() => setSkipping(false)}
        />
      )}
      {saving.slip && (
        <SlipSheet slip={saving.slip} onAnswer={saving.answerSlip} onClose={saving.dismissSlip} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
  skip: { minWidth: '32%' },
});
