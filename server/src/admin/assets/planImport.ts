import type { Site } from '@/server/src/site/site';
import { findAsset, firstFreeAssetId, type StoredAsset, storedParentOf } from '../sql/assetsSql';
import { quote } from '../wording';
import type { RegisterRow } from './registerRow';
import type { RowNotes } from './rowNotes';

export type NumberedRow = RegisterRow & { row: number };

export interface ImportPlan {
  added: StoredAsset[];
  updated: StoredAsset[];
}

interface Change {
  source: NumberedRow;
  before: StoredAsset | undefined;
  after: StoredAsset;
}

/** Codes that differ only in letter case are one asset. */
export function codeKey(code: string): string {
  return code.toUpperCase();
}

function linkParents(site: Site, changes: Change[], notes: RowNotes): void {
  const idByCode = new Map(changes.map(({ after }) => [codeKey(after.code), after.id]));
  for (const { source, after } of changes) {
    const { parent } = source;
    if (parent === undefined) continue;
    after.parentId = parent
      ? (idByCode.get(codeKey(parent)) ?? findAsset(site, parent)?.id ?? null)
      : null;
    if (parent && after.parentId === null) {
      notes.add('The parent is not a known asset and was left out', source.row, quote(parent));
    }
  }
}

/** A circle may pass through assets that are only in the register. Each asset is walked once. */
function breakCircles(site: Site, changes: Change[], notes: RowNotes): void {
  const byId = new Map(changes.map((change) => [change.after.id, change]));
  const parentOf = (id: number): number | null => {
    const change = byId.get(id);
    return change ? change.after.parentId : storedParentOf(site, id);
  };
  const walked = new Set<number>();
  for (const start of byId.keys()) {
    const trail: number[] = [];
    let id: number | null = start;
    for (; id !== null && !walked.has(id); id = parentOf(id)) {
      walked.add(id);
      trail.push(id);
    }
    if (id === null || !trail.includes(id)) continue;
    for (const member of trail.slice(trail.indexOf(id))) {
      const change = byId.get(member);
      // A link that the register already had is not what closed the circle.
      if (!change || change.before?.parentId === change.after.parentId) continue;
      change.after.parentId = null;
      notes.add('The parent leads back to the asset itself and was left out', change.source.row);
    }
  }
}

function isUpdate({ before, after }: Change): boolean {
  const attributes = ['name', 'area', 'parentId', 'active'] as const;
  return before !== undefined && attributes.some((name) => before[name] !== after[name]);
}

/** What these rows would change. Reads the register, and writes nothing. */
export function planImport(site: Site, rows: NumberedRow[], notes: RowNotes): ImportPlan {
  let nextId = firstFreeAssetId(site);
  const changes = rows.map((source): Change => {
    const before = findAsset(site, source.code);
    const code = before?.code ?? source.code;
    if (source.name === '') notes.add('The name is blank and the code stands in', source.row);
    const after = {
      id: before?.id ?? nextId++,
      code,
      name: (source.name ?? before?.name) || code,
      area: source.area ?? before?.area ?? '',
      parentId: before?.parentId ?? null,
      active: Number(source.active ?? before?.active ?? true),
    };
    return { source, before, after };
  });
  linkParents(site, changes, notes);
  breakCircles(site, changes, notes);
  return {
    added: changes.filter(({ before }) => !before).map(({ after }) => after),
    updated: changes.filter(isUpdate).map(({ after }) => after),
  };
}
