import { getSystemErrorMap } from 'node:util';
import { Command, CommanderError } from 'commander';
import { Problem, toSentence } from '@/models/problem';
import { addAppCommands } from './commands/apps';
import { addAssetCommands } from './commands/assets';
import { addBackupCommands } from './commands/backup';
import { addEntryCommands } from './commands/entries';
import { addGrantCommand } from './commands/grant';
import { examples, INVOCATION } from './commands/help';
import { addLicenceCommands } from './commands/licence';
import { addUserCommands } from './commands/users';
import { createContext, type Surroundings } from './context';

const COMMANDS = [
  addLicenceCommands,
  addUserCommands,
  addAppCommands,
  addGrantCommand,
  addAssetCommands,
  addEntryCommands,
  addBackupCommands,
];

function causeOf(error: unknown): string {
  if (error instanceof Problem) return toSentence(error);
  const { errno = 0, path, dest, message } = error as NodeJS.ErrnoException & { dest?: string };
  const reason = getSystemErrorMap().get(errno)?.[1];
  if (!reason || !path) return message;
  return dest ? `Cannot put ${path} at ${dest}: ${reason}.` : `Cannot use ${path}: ${reason}.`;
}

/** Runs one command, and gives its exit status. */
export async function runAdmin(args: string[], surroundings: Surroundings): Promise<number> {
  const context = createContext(surroundings);
  const program = new Command(INVOCATION)
    .description(
      'Administers the Gaugebook site in GAUGEBOOK_DATA_DIR. Changes take effect on a running server.',
    )
    .addHelpText('after', examples('assets import --help'))
    .showHelpAfterError('Add --help for the options and an example.')
    .configureOutput({
      writeOut: (text) => surroundings.stdout.write(text),
      writeErr: (text) => surroundings.stderr.write(text),
    })
    .exitOverride();
  for (const addCommands of COMMANDS) addCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    context.fail(causeOf(error));
    return 1;
  } finally {
    context.close();
  }
}
