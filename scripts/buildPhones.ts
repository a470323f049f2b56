import { runExpo } from './expoCli';

// The Hermes compiler ships no binary for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  ...['--platform', 'android', '--platform', 'ios'],
  ...['--output-dir', 'dist/phones'],
  ...(canCompile ? [] : ['--no-bytecode']),
]);
