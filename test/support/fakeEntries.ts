import { ApiError } from '@/api/apiError';
import type { Application, Grant } from '@/models/application';
import { mediaIn } from '@/models/media';
import {
  type EntryVersion,
  ERROR_CODES,
  type Operation,
  type OperationResult,
  type Person,
  type ServerEntry,
  type TransitionRequest,
} from '@/models/protocol';
import { type Clock, toInstant } from '@/models/time';
import { validateValues } from '@/models/validation';
import { isLocked, openTransitions } from '@/models/workflow';

export interface Caller {
  person: Person;
  groups: string[];
  grants: Map<string, Grant>;
}

interface Surroundings {
  clock: Clock;
  /** The version asked for if there is one, else the latest. */
  application(id: string, configVersion?: number): Application | undefined;
  holdsFile(remoteKey: string): boolean;
}

/** The fake server's entries, kept as one log of versions. */
export function createFakeEntries({ clock, application, holdsFile }: Surroundings) {
  const log: { entry: ServerEntry; transition: EntryVersion['transition'] }[] = [];
  const answers = new Map<string, OperationResult>();
  const latest = (id: string) => log.findLast(({ entry }) => entry.id === id)?.entry;

  const maySee = ({ person, grants }: Caller, { applicationId, createdBy }: ServerEntry) =>
    grants.get(applicationId)?.canView &&
    (application(applicationId)?.visibility === 'all' || createdBy.id === person.id);

  function seenBy(caller: Caller, id: string) {
    const entry = latest(id);
    if (!entry) throw ApiError.refused(404, 'not_found', 'No such entry');
    if (!maySee(caller, entry)) throw ApiError.refused(403, 'forbidden', 'Not permitted');
    return entry;
  }

  function append(entry: Omit<ServerEntry, 'receivedAt'>, transition: EntryVersion['transition']) {
    const next = { ...entry, version: entry.version + 1, receivedAt: toInstant(clock.now()) };
    log.push({ entry: next, transition });
    return next;
  }

  function decide(caller: Caller, { op, baseOpId, ...sent }: Operation): OperationResult {
    const { opId, applicationId } = sent;
    const held = latest(sent.id);
    const form = application(applicationId, sent.configVersion);
    const grant = caller.grants.get(applicationId);
    const allowed = held ? grant?.canEdit && maySee(caller, held) : grant?.canCreate;
    if (!form || !allowed || isLocked(form, held?.workflowState ?? null)) {
      return { opId, status: 403, code: 'forbidden', message: 'Not permitted' };
    }
    if (held && held.opId !== baseOpId) return { opId, status: 409, entry: held };

    const context = { now: clock.now(), decimalMark: '.' as const, held: [held?.values ?? {}] };
    const { values, errors, valid } = validateValues(form, sent.values, context);
    if (!valid) return { opId, status: 422, message: Object.values(errors).join('. ') };
    const missingKeys = mediaIn(values)
      .map(({ remoteKey }) => remoteKey)
      .filter((key) => !holdsFile(key));
    if (missingKeys.length > 0) {
      return { opId, status: 422, code: ERROR_CODES.mediaMissing, missingKeys };
    }

    const entry = {
      ...sent,
      values,
      serverId: held?.serverId ?? String(log.length + 1),
      version: held?.version ?? 0,
      workflowState: held?.workflowState ?? form.workflow?.initial ?? null,
      createdAt: held?.createdAt ?? sent.createdAt,
      createdBy: held?.createdBy ?? caller.person,
      updatedBy: caller.person,
    };
    return { opId, status: 200, entry: append(entry, null) };
  }

  return {
    answer(caller: Caller, operation: Operation) {
      const result = answers.get(operation.opId) ?? decide(caller, operation);
      answers.set(operation.opId, result);
      return result;
    },

    /** A colleague saves the entry again, if the server has it. */
    editElsewhere(id: string) {
      const held = latest(id);
      const updatedBy = { id: 'colleague', displayName: 'Colleague' };
      if (held) append({ ...held, opId: `elsewhere-${log.length}`, updatedBy }, null);
    },

    /** The latest version of each entry that the caller may see, with its place in the log. */
    visibleTo: (caller: Caller) =>
      log
        .map(({ entry }, index) => ({ entry, sequence: index + 1 }))
        .filter(({ entry }) => entry === latest(entry.id) && maySee(caller, entry)),

    transition(caller: Caller, id: string, request: TransitionRequest) {
      const held = seenBy(caller, id);
      const repeated = log.find(({ entry }) => entry.opId === request.opId);
      if (repeated) return repeated.entry;
      if (held.version !== request.version) throw ApiError.refused(409, 'changed', 'It changed');

      const actor = { isAuthor: held.createdBy.id === caller.person.id, groups: caller.groups };
      const open = openTransitions(application(held.applicationId)!, held.workflowState, actor);
      const chosen = open.find(({ key }) => key === request.transition);
      if (!chosen) throw ApiError.refused(403, 'forbidden', 'Not permitted');
      const comment = request.comment || null;
      if (chosen.needsComment && !comment) throw ApiError.refused(422, 'invalid', 'Add a comment');

      const change = { updatedBy: caller.person, updatedAt: toInstant(clock.now()) };
      return append(
        { ...held, ...change, opId: request.opId, workflowState: chosen.to },
        { key: chosen.key, label: chosen.label, comment },
      );
    },

    history(caller: Caller, id: string): EntryVersion[] {
      seenBy(caller, id);
      return log
        .filter(({ entry }) => entry.id === id)
        .map(({ entry, transition }) => ({
          version: entry.version,
          by: entry.updatedBy,
          values: entry.values,
          workflowState: entry.workflowState,
          transition,
          capturedAt: entry.updatedAt,
          receivedAt: entry.receivedAt,
        }));
    },
  };
}
