import type { ReactNode } from 'react';

import { useHistory } from '@/components/History/useHistory';
import { Button } from '@/components/ui/Button';
import { formatMoment } from '@/components/ui/format';
import { Notice } from '@/components/ui/Notice';
import { useConnection } from '@/context/GaugebookContext';
import { useNow } from '@/context/useNow';
import type { Application } from '@/models/application';
import type { ServerEntry } from '@/models/protocol';

import { Comment } from './Comment';

interface Props {
  application: Application;
  shown: ServerEntry;
}

/** What was said when the entry came into its state. Only the server's history holds it. */
export function LastComment({ application, shown }: Props): ReactNode {
  const now = useNow();
  const online = useConnection((connection) => connection.online);
  const { data, problem, retry } = useHistory(shown);

  const last = data?.findLast(({ transition, version }) => transition && version <= shown.version);
  if (last?.transition?.comment) {
    const byline = `${last.by.displayName} · ${formatMoment(last.receivedAt, now)}`;
    return <Comment text={last.transition.comment} byline={byline} />;
  }

  const expected = application.workflow?.transitions.some(
    ({ to, needsComment }) => needsComment && to === shown.workflowState,
  );
  if (data || !expected) return null;
  if (!online) return <Notice icon="message-square" title="Connect to read the comment" />;
  return (
    problem && (
      <Notice
        icon="message-square"
        title="The comment could not be loaded"
        detail={problem.message}
      >
        <Button label="Try again" variant="soft" compact onPress={retry} />
      </Notice>
    )
  );
}
