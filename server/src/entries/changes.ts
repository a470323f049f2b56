import { z } from 'zod';
import type { Changes, EntryPage, PageRequest, ServerEntry } from '@/models/protocol';
import { DAY, toInstant } from '@/models/time';
import { isOpenState } from '@/models/workflow';
import type { User } from '@/server/src/accounts/usersSql';
import { type Access, accessOnPhone } from '@/server/src/applications/access';
import { configTagOf } from '@/server/src/applications/config';
import { readCursor, writeCursor } from '@/server/src/cursor';
import { tagOf } from '@/server/src/digest';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { entryJsonAt } from './entriesSql';
import {
  firstSequenceSince,
  latestSequence,
  sequencesAfter,
  sequencesBefore,
  sequencesInState,
} from './sequencesSql';

const PAGE_BYTES = 1024 * 1024;

const positionSchema = z.object({
  epoch: z.string(),
  scope: z.string(),
  after: z.int(),
  /**
   * By `keepDays`, the first change that was recent when the download began. Being fixed, it never
   * hides a later change, however long the phone stays away.
   */
  recentFrom: z.record(z.string(), z.int()),
});
type Position = z.infer<typeof positionSchema>;

const olderPositionSchema = z.object({ view: z.string(), before: z.int() });

function firstRecent(site: Site, keepDays: number): number {
  return firstSequenceSince(site, toInstant(Math.max(0, site.clock.now() - keepDays * DAY)));
}

function openStates({ application }: Access): string[] {
  const states = application.workflow?.states ?? [];
  return states.map(({ key }) => key).filter((key) => isOpenState(application, key));
}

function scopeOf(user: User, visible: Access[]): string {
  const views = visible.map((access) => {
    const { id, visibility, keepDays } = access.application;
    return [id, visibility, keepDays, access.onlyBy, openStates(access)];
  });
  return tagOf([user.areas, views]);
}

function startOf(site: Site, visible: Access[]): Pick<Position, 'after' | 'recentFrom'> {
  const spans = [...new Set(visible.map(({ application }) => application.keepDays))];
  const recentFrom = Object.fromEntries(spans.map((days) => [days, firstRecent(site, days)]));
  return { after: 0, recentFrom };
}

function dueSequences(site: Site, access: Access, from: Position, limit: number): number[] {
  const { after } = from;
  const before = from.recentFrom[access.application.keepDays] ?? 0;
  const oldButOpen = (after < before ? openStates(access) : []).flatMap((state) =>
    sequencesInState(site, access, { state, after, before, limit }),
  );
  const recent = sequencesAfter(site, access, { after: Math.max(after, before - 1), limit });
  return [...oldButOpen, ...recent];
}

/** Reads entries in the order given until the page is full. `next` is the first one left out. */
function fillPage(
  site: Site,
  sequences: number[],
  limit: number,
): { entries: ServerEntry[]; next: number | null } {
  const entries: ServerEntry[] = [];
  let bytes = 0;
  for (const sequence of sequences) {
    if (entries.length === limit || bytes >= PAGE_BYTES) return { entries, next: sequence };
    const json = entryJsonAt(site, sequence);
    bytes += Buffer.byteLength(json);
    entries.push(JSON.parse(json) as ServerEntry);
  }
  return { entries, next: null };
}

export function changesFor(site: Site, user: User, { cursor, limit }: PageRequest): Changes {
  return site.read(() => {
    const { epoch, assetDbVersion } = siteState(site);
    const visible = accessOnPhone(site, user);
    const scope = scopeOf(user, visible);
    const given = readCursor(positionSchema, cursor);
    const from =
      given?.epoch === epoch && given.scope === scope
        ? given
        : { epoch, scope, ...startOf(site, visible) };

    const due = visible
      .flatMap((access) => dueSequences(site, access, from, limit + 1))
      .sort((a, b) => a - b);
    const { entries, next } = fillPage(site, due, limit);
    const reached =
      next === null ? { after: latestSequence(site), recentFrom: {} } : { after: next - 1 };
    return {
      epoch,
      scope,
      configTag: configTagOf(site, user, visible),
      assetDbVersion,
      entries,
      cursor: writeCursor({ ...from, ...reached }),
      more: next !== null,
    };
  });
}

/** Entries last changed more than `keepDays` ago, newest first. */
export function olderEntriesFor(
  site: Site,
  user: User,
  applicationId: string,
  { cursor, limit }: PageRequest,
): EntryPage {
  return site.read(() => {
    const access = accessOnPhone(site, user).find((it) => it.application.id === applicationId);
    if (!access) throw new Refusal(403, 'forbidden', 'You may not view this application');
    const { epoch } = siteState(site);
    const view = tagOf([epoch, scopeOf(user, [access])]);
    const given = readCursor(olderPositionSchema, cursor);
    const before =
      given?.view === view ? given.before : firstRecent(site, access.application.keepDays);

    const due = sequencesBefore(site, access, { before, limit: limit + 1 });
    const { entries, next } = fillPage(site, due, limit);
    const reached = { view, before: next === null ? 0 : next + 1 };
    return { epoch, entries, cursor: writeCursor(reached), more: next !== null };
  });
}
