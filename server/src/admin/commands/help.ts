export const INVOCATION = 'npm run admin --';

export function examples(...commands: string[]): string {
  const lines = commands.map((command) => `  ${INVOCATION} ${command}`);
  return ['', commands.length > 1 ? 'Examples:' : 'Example:', ...lines].join('\n');
}
