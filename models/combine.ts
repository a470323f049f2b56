import type { Application, FieldDef } from './application';
import { fieldsCovering } from './form';
import { mediaIn } from './media';
import { isEmpty, isSameValue, type Values } from './values';

export type Side = 'mine' | 'server';
export type Picks = Partial<Record<string, Side>>;

export interface ConflictSides {
  base: Values;
  mine: Values;
  server: Values;
}

export interface FieldComparison {
  field: FieldDef;
  mine: unknown;
  server: unknown;
  differs: boolean;
  /** What Combine keeps unasked. Null where both sides changed the field and the user must pick. */
  preselected: Side | 'both' | null;
}

function preselect(
  field: FieldDef,
  base: unknown,
  mine: unknown,
  server: unknown,
): FieldComparison['preselected'] {
  if (isSameValue(mine, server)) return 'server';
  if (field.type === 'media') return 'both';
  if (isSameValue(mine, base)) return 'server';
  return isSameValue(server, base) ? 'mine' : null;
}

/** Every field that either side filled, differences first. */
export function compareSides(application: Application, sides: ConflictSides): FieldComparison[] {
  const rows = fieldsCovering(application, sides.mine, sides.server)
    .map((field): FieldComparison => {
      const mine = sides.mine[field.key];
      const server = sides.server[field.key];
      const preselected = preselect(field, sides.base[field.key], mine, server);
      return { field, mine, server, differs: !isSameValue(mine, server), preselected };
    })
    .filter(({ mine, server }) => !isEmpty(mine) || !isEmpty(server));
  return [...rows.filter((row) => row.differs), ...rows.filter((row) => !row.differs)];
}

/** The combined values, or null while a field that both sides changed has no pick. */
export function combineSides(rows: FieldComparison[], picks: Picks): Values | null {
  const values: Values = {};
  for (const { field, preselected, mine, server } of rows) {
    const choice = picks[field.key] ?? preselected;
    if (choice === null) return null;
    const both = [
      ...new Map(mediaIn({ server, mine }).map((item) => [item.remoteKey, item])).values(),
    ];
    const value = { mine, server, both }[choice];
    if (!isEmpty(value)) values[field.key] = value;
  }
  return values;
}
