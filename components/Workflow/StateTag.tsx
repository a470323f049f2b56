import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { Application } from '@/models/application';
import { workflowStateOf } from '@/models/workflow';

interface Props {
  application: Application;
  state: string | null;
}

export function StateTag({ application, state }: Props): ReactNode {
  if (state === null) return null;
  const defined = workflowStateOf(application, state);
  return <Tag icon={defined?.locked ? 'lock' : 'flag'} label={defined?.label ?? state} />;
}
