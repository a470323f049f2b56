import { useEffect, useState } from 'react';

import { useConnection } from '@/context/GaugebookContext';
import type { Query } from '@/context/useQuery';
import { useWorkspace } from '@/context/WorkspaceContext';
import { toProblem, type Problem } from '@/models/problem';
import type { EntryVersion, ServerEntry } from '@/models/protocol';

/** An entry's versions, oldest first. Asked for again with each new version or connection. */
export function useHistory({ id, opId }: ServerEntry): Query<EntryVersion[]> {
  const workspace = useWorkspace();
  const online = useConnection((connection) => connection.online);
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState<{ key: string; data?: EntryVersion[]; problem?: Problem }>();
  const key = `${attempt} ${id}`;

  useEffect(() => {
    if (!online) return;
    let wanted = true;
    workspace.history(id).then(
      (data) => wanted && setReply({ key, data }),
      (error: unknown) => wanted && setReply({ key, problem: toProblem(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [id, key, online, opId, workspace]);

  const current = reply?.key === key ? reply : undefined;
  return {
    data: current?.data,
    problem: current?.problem ?? null,
    loading: !current,
    retry: () => setAttempt(attempt + 1),
  };
}
