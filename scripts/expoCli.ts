import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..');

/** Runs an Expo command that contacts nobody. With `pipe`, gives what it printed. */
export function runExpo(args: string[], output: 'inherit' | 'pipe' = 'inherit'): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', output, 'inherit'],
    encoding: 'utf8',
  });
}
