import { count, listSome } from '../wording';

/** Gathers row numbers by cause, so that a fault in every row is one line and not thousands. */
export class RowNotes {
  private readonly rowsByCause = new Map<string, string[]>();

  constructor(private readonly listsEveryRow: boolean) {}

  add(cause: string, row: number, detail?: string): void {
    const rows = this.rowsByCause.get(cause) ?? [];
    rows.push(detail ? `${row} (${detail})` : String(row));
    this.rowsByCause.set(cause, rows);
  }

  get size(): number {
    return [...this.rowsByCause.values()].reduce((sum, rows) => sum + rows.length, 0);
  }

  lines(): string[] {
    return [...this.rowsByCause].map(([cause, rows]) =>
      rows.length === 1
        ? `${cause}, in row ${rows[0]}`
        : `${cause}, in ${count(rows.length, 'row')}: ${this.listsEveryRow ? rows.join(', ') : listSome(rows)}`,
    );
  }
}
