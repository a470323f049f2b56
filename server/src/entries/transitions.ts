import type { ServerEntry, TransitionReply, TransitionRequest } from '@/models/protocol';
import { toInstant } from '@/models/time';
import { mayTake, openTransitions } from '@/models/workflow';
import type { User } from '@/server/src/accounts/usersSql';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { answerOnce } from './answersSql';
import { appendVersion } from './entriesSql';
import { requireViewableEntry } from './viewableEntry';

type Answer = { entry: ServerEntry } | Pick<Refusal, 'status' | 'code' | 'message'>;

function move(site: Site, user: User, entryId: string, request: TransitionRequest): ServerEntry {
  const { entry, application } = requireViewableEntry(site, user, entryId);
  const transition = application.workflow?.transitions.find(
    ({ key }) => key === request.transition,
  );
  if (!transition) {
    throw new Refusal(422, 'unknown_transition', `${application.name} has no such step`);
  }
  const { key, label } = transition;
  const actor = { isAuthor: entry.createdBy.id === user.id, groups: user.groups };
  if (!mayTake(transition, actor)) {
    throw new Refusal(403, 'forbidden', `“${label}” is not open to you on this entry`);
  }
  if (request.version !== entry.version || (request.baseOpId ?? entry.opId) !== entry.opId) {
    const message = `${entry.updatedBy.displayName} changed this entry meanwhile. Look at it again.`;
    throw new Refusal(409, 'conflict', message);
  }
  if (!openTransitions(application, entry.workflowState, actor).includes(transition)) {
    throw new Refusal(422, 'wrong_state', `“${label}” does not lead on from this entry's state`);
  }
  const comment = request.comment?.trim() || null;
  if (transition.needsComment && !comment) {
    throw new Refusal(422, 'comment_needed', `“${label}” needs a comment`);
  }

  const now = toInstant(site.clock.now());
  const next = {
    ...entry,
    version: entry.version + 1,
    opId: request.opId,
    workflowState: transition.to,
    updatedBy: { id: user.id, displayName: user.displayName },
    updatedAt: now,
    receivedAt: now,
  };
  return appendVersion(site, next, { key, label, comment });
}

export function takeTransition(
  site: Site,
  user: User,
  entryId: string,
  request: TransitionRequest,
): TransitionReply {
  // A refusal is remembered too, so that a late copy of the request cannot succeed unseen.
  const decide = (): Answer => {
    try {
      return { entry: move(site, user, entryId, request) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, code: error.code, message: error.message };
    }
  };
  const question = { userId: user.id, kind: 'transition', opId: request.opId } as const;
  const answer = site.write(() => answerOnce(site, question, decide));
  if ('status' in answer) throw new Refusal(answer.status, answer.code, answer.message);
  return { epoch: siteState(site).epoch, entry: answer.entry };
}
