import type { ServerEntry } from '@/models/protocol';
import type { Site } from '@/server/src/site/site';
import { entryJsonAt } from './entriesSql';

interface Question {
  userId: string;
  kind: 'write' | 'transition';
  opId: string;
}

/** An `entry` in a new answer must be that entry's latest version. */
interface Answer {
  entry?: ServerEntry;
}

function recall(site: Site, { userId, kind, opId }: Question): Answer | undefined {
  const row = site
    .sql<{ answer: string; sequence: number | null }>(
      'SELECT answer, sequence FROM answers WHERE user_id = ? AND kind = ? AND op_id = ?',
    )
    .get(userId, kind, opId);
  if (!row) return undefined;
  const answer = JSON.parse(row.answer) as Answer;
  if (row.sequence === null) return answer;
  return { ...answer, entry: JSON.parse(entryJsonAt(site, row.sequence)) as ServerEntry };
}

function remember(site: Site, { userId, kind, opId }: Question, { entry, ...rest }: Answer): void {
  site
    .sql('INSERT INTO answers VALUES (?, ?, ?, ?, (SELECT sequence FROM entries WHERE id = ?))')
    .run(userId, kind, opId, JSON.stringify(rest), entry?.id);
}

/** Decides once, and gives that same answer to every repeat. Call it in a write transaction. */
export function answerOnce<T extends object>(site: Site, question: Question, decide: () => T): T {
  const remembered = recall(site, question);
  if (remembered) return remembered as T;
  const answer = decide();
  remember(site, question, answer);
  return answer;
}
