import { type Command, Option } from 'commander';
import { Problem } from '@/models/problem';
import { addUser, signOutUser, updateUser } from '@/server/src/accounts/users';
import { listUsers, passwordHashOf, type User } from '@/server/src/accounts/usersSql';
import { countAssets } from '@/server/src/assets/assetsSql';
import type { Context } from '../context';
import { listAreas } from '../sql/assetsSql';
import { count, quote, suggest } from '../wording';
import { listOr } from './arguments';
import { examples } from './help';

interface AccountOptions {
  passwordStdin?: boolean;
  groups?: string[];
  areas?: string[];
}
type AddOptions = AccountOptions & { name: string; ssoOnly?: boolean };
type UpdateOptions = AccountOptions & { name?: string; email?: string; enable?: boolean };

const groupsOf = (user: User): string => user.groups.join(', ') || 'none';
const areasOf = (user: User): string => user.areas.join(', ') || 'all';

function report(context: Context, verb: string, user: User): void {
  const status = user.disabled ? 'disabled' : 'active';
  context.say(
    `${verb} ${user.email} (${user.displayName}, ${status}). Groups: ${groupsOf(user)}. Areas: ${areasOf(user)}.`,
  );
  for (const area of user.areas.filter((name) => countAssets(context.site(), [name]) === 0)) {
    const known = listAreas(context.site());
    context.warn(`No asset is in the area ${quote(area)}. ${suggest(area, known)}`);
  }
}

async function add(context: Context, email: string, options: AddOptions): Promise<void> {
  const { name: displayName, groups, areas, passwordStdin, ssoOnly } = options;
  if (!passwordStdin && !ssoOnly) {
    throw new Problem('Say how this user signs in', 'Add --password-stdin or --sso-only.');
  }
  const password = passwordStdin ? await context.readPassword() : undefined;
  const user = await addUser(context.siteOrNew(), { email, displayName, password, groups, areas });
  report(context, 'Added', user);
}

async function update(context: Context, email: string, options: UpdateOptions): Promise<void> {
  if (Object.keys(options).length === 0) {
    throw new Problem('Say what to change', 'Add --help for the options.');
  }
  const { name: displayName, passwordStdin, enable, ...changes } = options;
  const user = await updateUser(context.site(), email, {
    ...changes,
    displayName,
    password: passwordStdin ? await context.readPassword() : undefined,
    disabled: enable ? false : undefined,
  });
  report(context, 'Updated', user);
  if (passwordStdin) context.say('The password is changed, and their sessions have ended.');
}

function list(context: Context): void {
  const site = context.site();
  const rows = listUsers(site).map((user) => {
    const signIn = passwordHashOf(site, user.id) ? 'password' : 'single sign-on only';
    const { email, displayName, disabled } = user;
    return [email, displayName, groupsOf(user), areasOf(user), disabled ? 'disabled' : signIn];
  });
  if (rows.length === 0) context.say('There are no users yet. Add one with "users add".');
  else context.table([['Email', 'Name', 'Groups', 'Areas', 'Sign-in'], ...rows]);
}

function withAccountOptions(command: Command): Command {
  return command
    .option('--password-stdin', 'read the password from standard input, or ask for it')
    .option('--groups <a,b>', 'all of their groups, or "none"', listOr('none'))
    .option('--areas <a,b>', 'the areas whose assets they get, or "all"', listOr('all'));
}

export function addUserCommands(program: Command, context: Context): void {
  const users = program
    .command('users')
    .description('add, change and disable accounts')
    .addHelpText('after', examples('users list'));

  withAccountOptions(users.command('add <email>'))
    .description('add an account; it has no rights until you grant some')
    .requiredOption('--name <name>', 'the name shown beside their entries')
    .addOption(new Option('--sso-only', 'no password: single sign-on').conflicts('passwordStdin'))
    .addHelpText(
      'after',
      examples(
        'users add day@example.com --name "Day Operator" --password-stdin --groups operators',
      ),
    )
    .action((email: string, options: AddOptions) => add(context, email, options));

  users
    .command('list')
    .description('list the accounts')
    .addHelpText('after', examples('users list'))
    .action(() => list(context));

  withAccountOptions(users.command('update <email>'))
    .description('change an account; what you leave out stays as it is')
    .option('--name <name>', 'a new name')
    .option('--email <email>', 'a new email')
    .option('--enable', 'let a disabled user sign in again')
    .addHelpText('after', examples('users update day@example.com --areas "Boiler house,Tank farm"'))
    .action((email: string, options: UpdateOptions) => update(context, email, options));

  users
    .command('disable <email>')
    .description('end their sessions and refuse new ones; their entries stay')
    .addHelpText('after', examples('users disable day@example.com'))
    .action(async (email: string) => {
      const user = await updateUser(context.site(), email, { disabled: true });
      context.say(`Disabled ${user.email}, and ended their sessions.`);
    });

  users
    .command('sign-out <email>')
    .description('end their sessions on every phone; they may sign in again')
    .addHelpText('after', examples('users sign-out day@example.com'))
    .action((email: string) => {
      context.say(`Ended ${count(signOutUser(context.site(), email), 'session')} of ${email}.`);
    });
}
