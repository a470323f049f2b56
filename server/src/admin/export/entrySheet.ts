import type { FieldDef } from '@/models/application';
import { fieldsCovering, SKIP_REASON_FIELD } from '@/models/form';
import { fieldsOutOfRange } from '@/models/readings';
import { locationValueSchema } from '@/models/values';
import type { VersionRecord } from '../sql/entriesSql';
import { valueCell } from './cells';
import type { FormVersions } from './formVersions';
import type { Cell, Sheet } from './sheet';

/** Columns that stand together, with one cell for each heading. */
interface Columns {
  headings: string[];
  cells(entry: VersionRecord): Cell[];
}

const LOCATION_PARTS = ['latitude', 'longitude', 'accuracy (m)', 'time'];

function column(heading: string, cell: (entry: VersionRecord) => Cell): Columns {
  return { headings: [heading], cells: (entry) => [cell(entry)] };
}

function fieldColumns(field: FieldDef): Columns {
  // A client may have sent a key such as "constructor", which other entries only inherit.
  const valueIn = ({ values }: VersionRecord): unknown =>
    Object.hasOwn(values, field.key) ? values[field.key] : undefined;
  if (field.type !== 'location') {
    return column(field.label, (entry) => valueCell(field, valueIn(entry), entry.number));
  }
  return {
    headings: LOCATION_PARTS.map((part) => `${field.label} ${part}`),
    cells(entry) {
      const place = valueIn(entry) ? locationValueSchema.safeParse(valueIn(entry)).data : undefined;
      if (!place) return LOCATION_PARTS.map(() => null);
      return [place.lat, place.lon, place.accuracyM, new Date(place.capturedAt)];
    },
  };
}

function columnsOf(form: FormVersions, keysInUse: string[]): Columns[] {
  const labels = new Map(form.whole.fieldDefs.map(({ key, label }) => [key, label]));
  const leading = [
    column('Entry', (entry) => entry.number),
    column('Created', (entry) => new Date(entry.createdAt)),
    column('Author', (entry) => entry.authorName),
    column('Asset code', form.assetCodeOf),
    column('State', form.stateOf),
  ];
  const trailing = [
    column('Out of range', (entry) => {
      const flagged = fieldsOutOfRange(form.savedUnder(entry), entry.values);
      return flagged.map(({ key }) => labels.get(key)).join(', ') || null;
    }),
    column('Author email', (entry) => entry.authorEmail),
    column('Updated', (entry) => new Date(entry.capturedAt)),
    column('Updated by', (entry) => entry.writerName),
    column('Received', (entry) => new Date(entry.receivedAt)),
    column('Version', (entry) => entry.version),
    column('Form version', (entry) => entry.configVersion),
    column('Entry id', (entry) => entry.id),
  ];

  const hadRounds = form.all.some(({ rounds }) => rounds.length > 0);
  const keys = hadRounds ? [SKIP_REASON_FIELD.key, ...keysInUse] : keysInUse;
  const taken = new Set([...leading, ...trailing].flatMap(({ headings }) => headings));
  const fields = fieldsCovering(form.whole, Object.fromEntries(keys.map((key) => [key, null]))).map(
    (field) =>
      taken.has(field.label) ? { ...field, label: `${field.label} (${field.key})` } : field,
  );
  return [...leading, ...fields.map(fieldColumns), ...trailing];
}

/** A row for each entry as it stands. */
export function entrySheet(
  form: FormVersions,
  keysInUse: string[],
  entries: Iterable<VersionRecord>,
): Sheet {
  const columns = columnsOf(form, keysInUse);
  function* rows(): Generator<Cell[]> {
    for (const entry of entries) {
      const row: Cell[] = [];
      for (const { cells } of columns) row.push(...cells(entry));
      yield row;
    }
  }
  return { headings: columns.flatMap(({ headings }) => headings), rows: rows() };
}
