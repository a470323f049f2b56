import type { Application } from '@/models/application';
import { fieldsCovering } from '@/models/form';
import { mediaIn } from '@/models/media';
import {
  ERROR_CODES,
  type Operation,
  type OperationResult,
  type ServerEntry,
} from '@/models/protocol';
import { toInstant } from '@/models/time';
import { type FieldErrors, validateValues } from '@/models/validation';
import { isLocked, workflowStateOf } from '@/models/workflow';
import type { User } from '@/server/src/accounts/usersSql';
import { type Access, mayView } from '@/server/src/applications/access';
import { findApplicationVersion } from '@/server/src/applications/applicationsSql';
import { missingMedia, secureMedia } from '@/server/src/media/attachments';
import type { Site } from '@/server/src/site/site';
import { appendVersion, findEntry } from './entriesSql';
import { limitRefusal } from './valueLimits';

function rightsRefusal(access: Access, op: Operation['op'], current?: ServerEntry): string | null {
  const { application, grant } = access;
  const isEdit = current !== undefined && op === 'update';
  if (!(isEdit ? grant.canEdit : grant.canCreate)) {
    return `You may not ${isEdit ? 'edit' : 'create'} entries in ${application.name}`;
  }
  if (current && !mayView(access, current)) return 'You may not change this entry';
  if (isEdit && isLocked(application, current.workflowState)) {
    const state = workflowStateOf(application, current.workflowState);
    return `This entry is locked, because it is now “${state?.label}”`;
  }
  return null;
}

/** The form that an entry was saved under, or the current one if that version is unknown. */
function formAt(site: Site, current: Application, configVersion: number): Application {
  if (configVersion === current.configVersion) return current;
  return findApplicationVersion(site, current.id, configVersion) ?? current;
}

function describeErrors(form: Application, errors: FieldErrors): string {
  return fieldsCovering(form, errors)
    .filter(({ key }) => Object.hasOwn(errors, key))
    .map(({ key, label }) => `${label}: ${errors[key]}`)
    .join('; ');
}

/** Checks rights, then the base, then the values, and writes only if all three pass. */
export function applyOperation(
  site: Site,
  user: User,
  access: Access | undefined,
  operation: Operation,
): OperationResult {
  const { opId, op, id, applicationId } = operation;
  const forbidden = { opId, status: 403, code: 'forbidden' } as const;
  const invalid = { opId, status: 422, code: 'invalid_values' } as const;

  if (!access) return { ...forbidden, message: 'You have no rights in this application' };
  const current = findEntry(site, id);
  const denial = rightsRefusal(access, op, current);
  if (denial) return { ...forbidden, message: denial };

  if (current && (op === 'create' || operation.baseOpId !== current.opId)) {
    const message = `${current.updatedBy.displayName} changed this entry meanwhile`;
    return { opId, status: 409, code: 'conflict', message, entry: current };
  }

  const excess = limitRefusal(operation.values);
  if (excess) return { ...invalid, message: excess };
  const now = site.clock.now();
  const form = formAt(site, access.application, operation.configVersion);
  const { values, errors, valid } = validateValues(form, operation.values, {
    now,
    decimalMark: '.',
    held: current ? [current.values] : [],
  });
  if (!valid) return { ...invalid, message: describeErrors(form, errors) };
  const media = mediaIn(values);
  const missingKeys = missingMedia(site, user, id, media);
  if (missingKeys.length > 0) {
    const message = `These files have not reached the server: ${missingKeys.join(', ')}`;
    return { ...invalid, code: ERROR_CODES.mediaMissing, message, missingKeys };
  }

  const writer = { id: user.id, displayName: user.displayName };
  const next = {
    id,
    applicationId,
    version: (current?.version ?? 0) + 1,
    opId,
    configVersion: form.configVersion,
    values,
    workflowState: current?.workflowState ?? access.application.workflow?.initial ?? null,
    createdBy: current?.createdBy ?? writer,
    updatedBy: writer,
    createdAt: current?.createdAt ?? operation.createdAt,
    updatedAt: operation.updatedAt,
    receivedAt: toInstant(now),
  };
  const entry = appendVersion(site, next, null);
  secureMedia(site, id, media);
  return { opId, status: 200, entry };
}
