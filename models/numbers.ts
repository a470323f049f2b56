export type DecimalMark = '.' | ',';
export type ParsedNumber = { value: number } | { error: string };

const NOT_A_NUMBER: ParsedNumber = { error: 'Enter a number' };
const LONGEST_NUMBER = 40;
const EXACT_DIGITS = 15;
// Arabic, Persian, Devanagari and Bengali keypads type their own digits.
const NATIVE_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

export const LOCAL_DECIMAL_MARK: DecimalMark = new Intl.NumberFormat().format(1.5).includes(',')
  ? ','
  : '.';

function toAscii(text: string): string {
  return text
    .replace(/[\s\uff00-\uff20]/g, (char) => char.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/٫/g, '.')
    .replace(/[\u0660-\u09ef]/g, (char) => {
      const code = char.charCodeAt(0);
      const zero = NATIVE_ZEROS.find((first) => code >= first && code <= first + 9);
      return zero === undefined ? char : String(code - zero);
    });
}

function assemble(sign: string, whole: string, fraction = ''): ParsedNumber {
  if (whole + fraction === '') return NOT_A_NUMBER;
  if ((whole + fraction.replace(/0+$/, '')).replace(/^0+/, '').length > EXACT_DIGITS) {
    return { error: `Use at most ${EXACT_DIGITS} digits` };
  }
  // Adding zero turns -0 into 0.
  return { value: Number(`${sign}0${whole}.${fraction}0`) + 0 };
}

/** Reads a number as people type it, and refuses what could be read two ways. */
export function parseNumber(typed: string, decimalMark: DecimalMark): ParsedNumber {
  const text = typed.trim();
  if (text.length > LONGEST_NUMBER) return NOT_A_NUMBER;
  const [, sign = '', body = ''] = /^([+-]?) *(.*)$/.exec(toAscii(text)) ?? [];

  const plain = /^(\d*)(?:([.,])(\d*))?$/.exec(body);
  if (plain) {
    const [, whole = '', mark, fraction = ''] = plain;
    if (mark !== decimalMark && fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) {
      const readings = `${sign}${whole}${fraction} or ${sign}${whole}${decimalMark}${fraction}`;
      return { error: `This can be read two ways. Type ${readings}` };
    }
    return assemble(sign, whole, fraction);
  }

  const grouped = /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(body);
  return grouped?.[1] ? assemble(sign, grouped[1].replace(/\D/g, ''), grouped[3]) : NOT_A_NUMBER;
}

/** Text that `parseNumber` reads back as the same number. */
export function formatNumber(value: number, decimalMark: DecimalMark): string {
  const short = String(value);
  const digits = short.includes('e')
    ? new Intl.NumberFormat('en-US', { useGrouping: false, maximumSignificantDigits: 17 }).format(
        value,
      )
    : short;
  return digits.replace('.', decimalMark);
}
