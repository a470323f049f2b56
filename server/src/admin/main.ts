import { systemClock } from '@/models/time';
import { runAdmin } from './runAdmin';

const { argv, env, stdin, stdout, stderr } = process;

// npm runs a script in the package's folder, and keeps the one it was typed in as INIT_CWD.
const cwd = (env.npm_lifecycle_event === 'admin' && env.INIT_CWD) || process.cwd();

// A reader such as `head` may leave before the output ends.
stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

void runAdmin(argv.slice(2), { env, cwd, stdin, stdout, stderr, clock: systemClock }).then(
  (status) => {
    process.exitCode = status;
  },
);
