import { type Command, InvalidArgumentError } from 'commander';
import { groupName } from '@/server/src/accounts/groups';
import { requireUser } from '@/server/src/accounts/users';
import { listUsers } from '@/server/src/accounts/usersSql';
import { grantsOf, setGrant } from '@/server/src/applications/grants';
import type { Rights } from '@/server/src/applications/grantsSql';
import type { Context } from '../context';
import { quote, suggest } from '../wording';
import { listOr } from './arguments';
import { examples } from './help';

const RIGHTS = { view: 'canView', edit: 'canEdit', create: 'canCreate' } as const;
const WORDS = Object.keys(RIGHTS);

export function describeRights(rights: Rights | undefined): string {
  const held = Object.entries(RIGHTS).filter(([, right]) => rights?.[right]);
  return held.map(([word]) => word).join(',') || 'none';
}

function parseRights(typed: string): Rights {
  const words = listOr('none')(typed.toLowerCase());
  const unknown = words.find((word) => !WORDS.includes(word));
  if (unknown) {
    throw new InvalidArgumentError(`${quote(unknown)} is not a right. ${suggest(unknown, WORDS)}`);
  }
  return {
    canView: words.includes('view'),
    canEdit: words.includes('edit'),
    canCreate: words.includes('create'),
  };
}

function grant(context: Context, who: string, id: string, rights: Rights): void {
  const site = context.site();
  setGrant(site, who, id, rights);
  context.say(`Set the rights of ${who} in ${id} to ${describeRights(rights)}.`);

  if (!rights.canView && (rights.canEdit || rights.canCreate)) {
    context.warn('A phone lists an application only for those who may also view it.');
  }
  if (who.startsWith('@')) {
    const hasMembers = listUsers(site).some(({ groups }) => groups.includes(groupName(who)));
    if (!hasMembers) context.warn(`Nobody is in the group ${who} yet.`);
    return;
  }
  const grants = grantsOf(site, requireUser(site, who));
  const inAll = describeRights(grants.find(({ applicationId }) => applicationId === id));
  if (inAll !== describeRights(rights)) context.warn(`With their groups, they have ${inAll}.`);
}

export function addGrantCommand(program: Command, context: Context): void {
  program
    .command('grant')
    .summary('set the rights of a user or a group in an application')
    .description("Sets exactly these rights. A user has their own rights plus their groups'.")
    .argument('<who>', "a user's email, or @ and a group's name")
    .argument('<app>', "the application's id")
    .argument('<rights>', 'any of view,edit,create, or "none"', parseRights)
    .addHelpText(
      'after',
      examples(
        'grant @operators pump-round view,edit,create',
        'grant day@example.com shift-log none',
      ),
    )
    .action((who: string, id: string, rights: Rights) => grant(context, who, id, rights));
}
