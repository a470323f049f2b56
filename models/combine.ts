import type { Application, FieldDef } from './application';
import type { RuleContext } from './fieldRules';
import { fieldsCovering } from './form';
import { mediaIn } from './media';
import { type Validated, validateValues } from './validation';
import { changedKeys, isEmpty, isSameValue, type Values } from './values';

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
  if (isSameValue(mine, server) || isSameValue(mine, base)) return 'server';
  if (isSameValue(server, base)) return 'mine';
  return field.type === 'media' ? 'both' : null;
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

/** As for any Save, but a value that only this phone holds is never dropped for being hidden. */
export function validateCombined(
  application: Application,
  combined: Values,
  server: Values,
  context: RuleContext,
): Validated {
  const { values, errors } = validateValues(application, combined, { ...context, held: [server] });
  for (const key of changedKeys(combined, values)) {
    if (!isSameValue(combined[key], server[key]))
      errors[key] = 'Another answer hides this field, so it would be lost';
  }
  return { values, errors, valid: Object.keys(errors).length === 0 };
}

/** Carries over only what was typed since the Save, or the draft would undo the other side. */
export function draftOnCombined(combined: Values, saved: Values, draft: Values): Values {
  const myFiles = mediaIn(saved).map((item) => item.remoteKey);
  const values = { ...combined };
  for (const key of changedKeys(saved, draft)) {
    const theirs = mediaIn({ held: combined[key] }).filter(
      (item) => !myFiles.includes(item.remoteKey),
    );
    values[key] = theirs.length > 0 ? mediaIn({ theirs, mine: draft[key] }) : draft[key];
  }
  return values;
}
