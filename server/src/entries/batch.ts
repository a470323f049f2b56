import { z } from 'zod';
import {
  type BatchReply,
  batchSchema,
  ERROR_CODES,
  LIMITS,
  type OperationResult,
  operationSchema,
} from '@/models/protocol';
import { toInstant } from '@/models/time';
import { instantSchema } from '@/models/values';
import type { User } from '@/server/src/accounts/usersSql';
import { type Access, accessTo } from '@/server/src/applications/access';
import { describeFault, parseRequest, Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { answerOnce } from './answersSql';
import { applyOperation } from './operation';

// Small operations can each be answered with a large entry.
const MAX_REPLY_BYTES = 4 * LIMITS.bodyBytes;

// An operation that has an id can be refused alone, whatever else is wrong with it.
const envelopeSchema = batchSchema.extend({
  operations: z
    .array(z.unknown())
    .max(LIMITS.operationsPerBatch)
    .pipe(z.array(operationSchema.pick({ opId: true }).loose())),
});

// Checked again in UTC, where an offset can carry a time into a year that phones cannot read.
const utcSchema = instantSchema
  .transform((time) => toInstant(Date.parse(time)))
  .pipe(instantSchema);
const utcOperationSchema = operationSchema.extend({ createdAt: utcSchema, updatedAt: utcSchema });

/** Good for one transaction, in which rights cannot change and so are read once. */
function deciderFor(site: Site, user: User): (given: { opId: string }) => OperationResult {
  const rights = new Map<string, Access | undefined>();
  return (given) => {
    const { data, error } = utcOperationSchema.safeParse(given);
    if (error) {
      const message = describeFault(error);
      return { opId: given.opId, status: 422, code: 'bad_operation', message };
    }
    const { applicationId } = data;
    if (!rights.has(applicationId)) rights.set(applicationId, accessTo(site, user, applicationId));
    return applyOperation(site, user, rights.get(applicationId), data);
  };
}

/** Takes a `Batch` as it came off the wire. */
export function applyBatch(site: Site, user: User, batch: unknown): BatchReply {
  const { epoch, operations } = parseRequest(envelopeSchema, batch);
  return site.write(() => {
    if (epoch !== siteState(site).epoch) {
      const message = 'The server was restored from a backup. Download the changes first.';
      throw new Refusal(409, ERROR_CODES.epochChanged, message);
    }
    const decide = deciderFor(site, user);
    let replyBytes = 0;
    const results = operations.map((operation) => {
      const question = { userId: user.id, kind: 'write', opId: operation.opId } as const;
      const result = answerOnce(site, question, () => decide(operation));
      replyBytes += JSON.stringify(result).length;
      if (replyBytes > MAX_REPLY_BYTES) {
        throw new Refusal(413, 'too_large', 'Send fewer operations at a time');
      }
      return result;
    });
    return { results };
  });
}
