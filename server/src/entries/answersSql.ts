import type { Site } from '@/server/src/site/site';

interface Question {
  userId: string;
  kind: 'write' | 'transition';
  opId: string;
}

/** Decides once, and gives that same answer to every repeat. Call it in a write transaction. */
export function answerOnce<T>(site: Site, { userId, kind, opId }: Question, decide: () => T): T {
  const remembered = site
    .sql<string>('SELECT answer FROM answers WHERE user_id = ? AND kind = ? AND op_id = ?')
    .pluck()
    .get(userId, kind, opId);
  if (remembered) return JSON.parse(remembered) as T;
  const answer = decide();
  site
    .sql('INSERT INTO answers VALUES (?, ?, ?, ?)')
    .run(userId, kind, opId, JSON.stringify(answer));
  return answer;
}
