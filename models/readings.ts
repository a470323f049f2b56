import type { Application, FieldDef } from './application';
import { withUnit } from './fieldRules';
import { type DecimalMark, formatNumber } from './numbers';
import type { Values } from './values';

export interface Reading {
  value: number;
  at: string;
}

const SLIP_FACTORS = [0.1, 10, 0.01, 100];
const SLIP_TOLERANCE = 1.5;
const SLIP_HISTORY = 5;

export function isOutOfRange(field: FieldDef, value: unknown): value is number {
  return (
    typeof value === 'number' &&
    (value < (field.warnMin ?? -Infinity) || value > (field.warnMax ?? Infinity))
  );
}

export function fieldsOutOfRange(application: Application, values: Values): FieldDef[] {
  return application.fieldDefs.filter((field) => isOutOfRange(field, values[field.key]));
}

export function rangeWarning(
  field: FieldDef,
  value: unknown,
  decimalMark: DecimalMark,
): string | null {
  if (!isOutOfRange(field, value)) return null;
  const { warnMin = -Infinity, warnMax = Infinity } = field;
  const [side, limit] = value > warnMax ? ['Above', warnMax] : ['Below', warnMin];
  return Number.isFinite(warnMax - warnMin)
    ? `${side} the normal range of ${formatNumber(warnMin, decimalMark)} to ${withUnit(warnMax, field, decimalMark)}`
    : `${side} the normal limit of ${withUnit(limit, field, decimalMark)}`;
}

function isNear(a: number, b: number): boolean {
  return a / b >= 1 / SLIP_TOLERANCE && a / b <= SLIP_TOLERANCE;
}

/** What was probably meant, if the decimal point seems to have slipped. `earlier` is newest first. */
export function suggestForSlip(value: number, earlier: Reading[]): number | null {
  const recent = earlier.slice(0, SLIP_HISTORY);
  const fitsMost = (candidate: number): boolean =>
    recent.filter((reading) => isNear(candidate, reading.value)).length > recent.length / 2;
  return (
    SLIP_FACTORS.map((factor) => Number((value * factor).toPrecision(15))).find(fitsMost) ?? null
  );
}
