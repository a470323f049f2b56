import { changesBetween } from '@/models/history';
import type { Values } from '@/models/values';
import type { VersionRecord } from '../sql/entriesSql';
import { valueCell } from './cells';
import type { FormVersions } from './formVersions';
import type { Cell, Sheet } from './sheet';

const VERSION_HEADINGS = ['Entry', 'Asset code', 'Version', 'Captured', 'By', 'Action', 'State'];
const CHANGE_HEADINGS = ['Field', 'From', 'To'];
const CLOSING_HEADINGS = ['Comment', 'Email', 'Received', 'Entry id'];

function rowsOf(form: FormVersions, before: Values, record: VersionRecord): Cell[][] {
  const { number, version } = record;
  const opening = [
    number,
    form.assetCodeOf(record),
    version,
    new Date(record.capturedAt),
    record.writerName,
    record.transitionLabel ?? (version === 1 ? 'Created' : 'Edited'),
    form.stateOf(record),
  ];
  const closing = [record.comment, record.writerEmail, new Date(record.receivedAt), record.id];
  const changes: Cell[][] = changesBetween(form.whole, before, record.values).map(
    ({ field, from, to }) => [
      field.label,
      valueCell(field, from, number),
      valueCell(field, to, number),
    ],
  );
  if (changes.length === 0) changes.push(CHANGE_HEADINGS.map(() => null));
  return changes.map((change) => [...opening, ...change, ...closing]);
}

/** A row for each changed field, and one for a version that changed none, such as a transition. */
export function historySheet(form: FormVersions, records: Iterable<VersionRecord>): Sheet {
  function* rows(): Generator<Cell[]> {
    let previous: VersionRecord | undefined;
    for (const record of records) {
      yield* rowsOf(form, previous?.number === record.number ? previous.values : {}, record);
      previous = record;
    }
  }
  return { headings: [...VERSION_HEADINGS, ...CHANGE_HEADINGS, ...CLOSING_HEADINGS], rows: rows() };
}
