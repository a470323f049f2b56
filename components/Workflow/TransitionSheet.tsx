import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ProblemNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Action } from '@/components/ui/useAction';
import type { Application, Transition } from '@/models/application';
import { LIMITS } from '@/models/protocol';
import { isEmpty } from '@/models/values';
import { workflowStateOf } from '@/models/workflow';

interface Props {
  application: Application;
  transition: Transition;
  comment: string;
  take: Action<[Transition, comment: string]>;
  /** Stands in for the button while the transition cannot be taken. */
  obstacle: ReactNode;
  onComment(text: string): void;
  onClose(): void;
}

export function TransitionSheet({
  application,
  transition,
  comment,
  take,
  obstacle,
  onComment,
  onClose,
}: Props): ReactNode {
  const [tried, setTried] = useState(false);
  const lacksComment = transition.needsComment && isEmpty(comment);
  const target = workflowStateOf(application, transition.to);

  function confirm(): void {
    setTried(true);
    if (!lacksComment) void take.run(transition, comment);
  }

  return (
    <Sheet title={transition.label} firm={take.busy || !isEmpty(comment)} onClose={onClose}>
      <Text color="secondary" centred>
        The entry will be marked “{target?.label ?? transition.to}”
        {target?.locked && ' and locked against edits'}.
      </Text>
      <TextField
        label="Comment"
        required={transition.needsComment}
        hint="Kept in the entry’s history"
        error={tried && lacksComment ? 'Add a comment that says why' : null}
        multiline
        autoFocus={transition.needsComment}
        maxLength={LIMITS.commentLength}
        value={comment}
        onChangeText={onComment}
      />
      {obstacle || (
        <>
          <ProblemNotice problem={take.problem} />
          <Button label={transition.label} busy={take.busy} onPress={confirm} />
        </>
      )}
      <Button label="Cancel" variant="outline" disabled={take.busy} onPress={onClose} />
    </Sheet>
  );
}
