const YES = 'yes|y|true|t|1|on|x|✓|✔|active|enabled|in service|ja|j|wahr|oui|vrai|si|sí|sim';
const NO =
  'no|n|false|f|0|off|inactive|not active|disabled|out of service|retired|decommissioned|nein|nee|falsch|non|faux|não';

const ANSWERS = new Map([
  ...YES.split('|').map((word) => [word, true] as const),
  ...NO.split('|').map((word) => [word, false] as const),
]);

/** Undefined where the text is neither. */
export function readYesOrNo(text: string): boolean | undefined {
  return ANSWERS.get(text.trim().toLowerCase());
}
