import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ServerEntry } from '@/models/protocol';

interface Props {
  latest: ServerEntry;
  onShow(): void;
}

/** What someone is deciding on never changes under their eyes: they ask for the newer version. */
export function ChangedMeanwhile({ latest, onShow }: Props): ReactNode {
  return (
    <Notice
      tone="warning"
      title={`${latest.updatedBy.displayName} changed this entry meanwhile`}
      detail="Look at the latest version before you decide."
    >
      <Button label="Show latest" icon="refresh-cw" compact onPress={onShow} />
    </Notice>
  );
}
