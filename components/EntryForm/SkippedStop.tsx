import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQuery } from '@/context/useQuery';
import { applicationById } from '@/db/applications';

import { useOpenForm } from './FormContext';
import { useRound } from './useRound';

export function SkippedStop(): ReactNode {
  const { id } = useOpenForm().editor.application;
  const round = useRound();
  const mayCreate = useQuery((sql) => applicationById(sql, id), [id]).data?.permission.canCreate;
  const start = useAction(async () => round?.startAfresh(), showProblem);
  return (
    <Notice icon="skip-forward" title="This stop was skipped">
      {round && mayCreate && <Button compact label="Take readings now" onPress={start.run} />}
    </Notice>
  );
}
