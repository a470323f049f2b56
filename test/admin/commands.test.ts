import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { authenticate, signIn } from '@/server/src/accounts/sessions';
import { requireUser } from '@/server/src/accounts/users';
import { listUsers } from '@/server/src/accounts/usersSql';
import { grantsOf } from '@/server/src/applications/grants';
import { Desk, EXAMPLES } from './desk';

let desk: Desk;
beforeEach(() => void (desk = new Desk()));
afterEach(() => desk.remove());

const email = 'fitter@example.com';
const password = ` ${randomUUID()} `;
const addFitter = (options = '') =>
  desk.ok(`users add ${email} --name Fitter --password-stdin ${options}`.trim(), `${password}\r\n`);

test('every command has help with an example of itself', async () => {
  const paths: string[][] = [[]];
  for (const path of paths) {
    const help = await desk.ok([...path, '--help']);
    expect(help).toMatch(new RegExp(`Examples?:\n  npm run admin -- ${path.join(' ')}`));
    const listed = /Commands:\n(.*?)\n\n/s.exec(help)?.[1] ?? '';
    for (const [, name] of listed.matchAll(/^ {2}(?!help)(\S+)/gm)) paths.push([...path, name!]);
  }
  expect(paths).toContainEqual(['users', 'sign-out']);
  expect(await desk.refused('user list')).toContain('Did you mean users?');
});

describe('licences', () => {
  const issue = (expires: string, key = 'keys/issuer.key') =>
    `licence issue --key ${key} --organisation Works --expires ${expires} --out site.licence`;

  beforeEach(async () => {
    await desk.ok('licence keygen --out keys');
    desk.env.GAUGEBOOK_LICENCE_KEY = desk.path('keys/issuer.pub');
  });

  test('last through their final day, and survive being wrapped by a mail program', async () => {
    await desk.ok(issue('2999-12-31'));
    const text = readFileSync(desk.path('site.licence'), 'utf8');
    desk.write('site.licence', `\ufeff${text.replace(/.{60}/g, '$&\r\n')}`);
    await desk.ok('licence install site.licence');
    expect(await desk.ok('licence show')).toContain('Works is valid until 2999-12-31T23:59:59');
  });

  test('say so when they have expired', async () => {
    await desk.ok(issue('2020-01-01'));
    expect(await desk.ok('licence install site.licence')).toContain('Nobody can sign in');
  });

  test("of another issuer do not replace the site's own", async () => {
    await desk.ok(issue('2999-12-31'));
    await desk.ok('licence install site.licence');
    await desk.ok('licence keygen --out other');
    await desk.ok(issue('2998-01-01', 'other/issuer.key'));
    expect(await desk.refused('licence install site.licence')).toContain('not a licence signed');
    expect(await desk.ok('licence show')).toContain('2999-12-31');
  });

  test('have a private key that is never overwritten', async () => {
    expect(statSync(desk.path('keys/issuer.key')).mode & 0o077).toBe(0);
    expect(await desk.refused('licence keygen --out keys')).toContain('already exists');
    expect(await desk.refused(`${issue('2999-12-31')} --out keys/issuer.key`)).toContain('a key');
    expect(await desk.refused(issue('2999-12-31', 'keys/issuer.pub'))).toContain('private key');
  });
});

describe('users', () => {
  test('sign in with the line that was piped in', async () => {
    await addFitter('--groups Crew,@Leads --areas "Jetty,east",Tanks');
    const { user } = await signIn(desk.site, { email, password });
    expect(user.displayName).toBe('Fitter');
    expect(await desk.ok('users list')).toMatch(/Fitter +crew, leads +Jetty,east, Tanks +password/);
  });

  test.each([
    ['--password-stdin or --sso-only', `users add ${email} --name A`, ''],
    ['at least 8 characters', `users add ${email} --name A --password-stdin`, 'short'],
    ['No password came', `users add ${email} --name A --password-stdin`, ''],
    ['Give an email address', 'users add fitter --name A --sso-only', ''],
    ['Give a list, or "all"', `users add ${email} --name A --sso-only --areas=`, ''],
  ])('are refused with: %s', async (message, command, input) => {
    expect(await desk.refused(command, input)).toContain(message);
    expect(listUsers(desk.site)).toEqual([]);
  });

  test('change only in what is named, with a warning for an area that has no assets', async () => {
    await desk.ok(`assets import ${desk.write('assets.csv', 'code,area\nP-1,Jetty')}`);
    expect(await addFitter('--groups crew --areas Jety')).toContain('Did you mean "Jetty"?');
    await desk.ok(`users update ${email} --areas all`);
    expect(requireUser(desk.site, email)).toMatchObject({ groups: ['crew'], areas: [] });
    expect(await desk.refused(`users update ${email}`)).toContain('Say what to change');
  });

  test.each(['sign-out', 'disable', 'update --password-stdin'])(
    '%s ends sessions',
    async (verb) => {
      await addFitter();
      const { token } = await signIn(desk.site, { email, password });
      await desk.ok(`users ${verb} ${email}`, randomUUID());
      expect(() => authenticate(desk.site, token)).toThrow();
    },
  );

  test('can be enabled again', async () => {
    await addFitter();
    await desk.ok(`users disable ${email}`);
    expect(await desk.ok(`users update ${email} --name Senior`)).toContain('disabled');
    await desk.ok(`users update ${email} --enable`);
    expect(requireUser(desk.site, email).disabled).toBe(false);
  });
});

test('grant sets exactly the rights named, and says what groups still give', async () => {
  await desk.ok(['apps', 'apply', join(EXAMPLES, 'shift-log.yaml')]);
  await addFitter('--groups crew');
  const rights = () => grantsOf(desk.site, requireUser(desk.site, email));

  await desk.ok('grant @Crew shift-log view');
  await desk.ok(`grant ${email} shift-log View,create`);
  expect(await desk.refused(`grant ${email} shift-log veiw`)).toContain('Did you mean "view"?');
  expect(rights()).toMatchObject([{ canView: true, canEdit: false, canCreate: true }]);
  expect(await desk.ok('apps show shift-log')).toContain(`${email}: view,create`);

  expect(await desk.ok(`grant ${email} shift-log none`)).toContain('they have view');
  expect(rights()).toMatchObject([{ canView: true, canCreate: false }]);
  expect(await desk.ok('grant @crw shift-log view')).toContain('Nobody is in the group @crw');
});
