import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { countOf } from '@/components/ui/format';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import type { Application } from '@/models/application';
import { combineSides, type FieldComparison, type Picks, type Side } from '@/models/combine';
import { fieldsCovering } from '@/models/form';
import type { FieldErrors } from '@/models/validation';
import type { Values } from '@/models/values';

import { SideHeadings, SidePicker } from './SideBySide';

interface Props {
  application: Application;
  rows: FieldComparison[];
  /** Stands in for the button while the sides cannot be combined. */
  obstacle: ReactNode;
  /** Gives the errors if the values are not valid. */
  onSave(values: Values): Promise<FieldErrors | null>;
  onCorrect(): void;
  onClose(): void;
}

export function CombineSheet({
  application,
  rows,
  obstacle,
  onSave,
  onCorrect,
  onClose,
}: Props): ReactNode {
  const [picks, setPicks] = useState<Picks>({});
  const [tried, setTried] = useState(false);
  const [errors, setErrors] = useState<FieldErrors | null>(null);
  const save = useAction(async () => {
    setTried(true);
    const values = combineSides(rows, picks);
    if (values) setErrors(await onSave(values));
  });

  function pick(key: string, side: Side): void {
    setPicks({ ...picks, [key]: side });
    setErrors(null);
  }

  const differing = rows.filter((row) => row.differs);
  const contested = differing.filter((row) => row.preselected === null).length;
  const otherInvalid = fieldsCovering(application, errors ?? {}).filter(
    ({ key }) => errors?.[key] && !differing.some(({ field }) => field.key === key),
  );

  return (
    <Sheet title="Combine both edits" firm={Object.keys(picks).length > 0} onClose={onClose}>
      <Text color="secondary" centred>
        {contested > 0
          ? `You both changed ${countOf(contested, 'field')}. Pick a side.`
          : 'No field was changed by both of you, so every change is kept.'}
      </Text>
      {differing.length > 0 && <SideHeadings />}
      {differing.map((row) => {
        const { key, label } = row.field;
        const picked = picks[key] ?? row.preselected;
        return (
          <FieldFrame
            key={key}
            label={label}
            hint={picked === 'both' ? 'Both sides’ files are kept' : undefined}
            error={tried && !picked ? 'Pick one' : errors?.[key]}
          >
            <SidePicker row={row} picked={picked} onPick={(side) => pick(key, side)} />
          </FieldFrame>
        );
      })}
      {otherInvalid.map(({ key, label }) => (
        <FieldFrame key={key} label={label} error={errors?.[key]}>
          {null}
        </FieldFrame>
      ))}
      {errors && (
        <Notice
          title="These values do not make a valid entry"
          detail="Pick differently, or correct your own side and combine again."
        >
          <Button label="Correct my side" variant="outline" compact onPress={onCorrect} />
        </Notice>
      )}
      <ProblemNotice problem={save.problem} />
      {obstacle || <Button label="Save combined" busy={save.busy} onPress={save.run} />}
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
