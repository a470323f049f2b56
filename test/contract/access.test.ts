import { configSchema, statusSchema } from '@/models/protocol';
import { createOf, send, write } from '@/test/support/siteControls';
import { bothServers, expectRefusal, READINGS } from './servers';

const FIRST_PAGE = { cursor: '', limit: 10 };

bothServers('says what it is, and that it is licensed', async ({ site }) => {
  const status = statusSchema.parse(await site.api.status());

  expect(status).toMatchObject({ organisation: 'Test Works', licenceStatus: 'valid', sso: false });
  expect(status.licenceExpiresAt! > status.serverTime).toBe(true);
  expect((await site.api.status()).instanceId).toBe(status.instanceId);
});

bothServers('signs in by an email in any case, and its password', async ({ site, operator }) => {
  const { id, email, displayName, password } = operator;

  const session = await site.api.signIn({ email: ` ${email.toUpperCase()} `, password });

  expect(session.user).toEqual({ id, email, displayName });
  await expectRefusal(site.api.signIn({ email, password: 'not the password' }), 401);
  await expectRefusal(site.api.signIn({ email: 'nobody@plant.example', password }), 401);
});

bothServers('answers 401 to an unknown or ended session', async ({ site, operator, join }) => {
  const colleague = await join('Colleague');
  await expectRefusal(site.api.session('unknown').config(), 401);

  await operator.signOut();
  await expectRefusal(operator.config(), 401);
  await expect(colleague.config()).resolves.toBeDefined();

  site.endSessions(colleague);
  await expectRefusal(colleague.config(), 401);
});

bothServers('only reads while the licence is expired', async ({ site, readings, operator }) => {
  const operation = createOf(readings, { pressure: 7 });
  await site.expireLicence();

  expect((await site.api.status()).licenceStatus).toBe('expired');
  await expectRefusal(site.api.signIn({ email: operator.email, password: operator.password }), 402);
  await expectRefusal(send(operator, operation), 402);
  expect((await operator.config()).applications).toHaveLength(1);

  await site.renewLicence();
  expect((await write(operator, operation)).version).toBe(1);
});

bothServers('lists only mobile applications that the user may view', async ({ site, operator }) => {
  site.applyApplication({ ...READINGS, id: 'withheld' });
  site.applyApplication({ ...READINGS, id: 'desk', mobileEnabled: false });
  site.grant(operator, 'desk');
  site.grant(operator, 'readings', 'view,create');

  const { applications, permissions } = configSchema.parse(await operator.config());

  expect(applications).toMatchObject([{ ...READINGS, configVersion: 1 }]);
  expect(permissions).toEqual([
    { applicationId: 'readings', canView: true, canEdit: false, canCreate: true },
  ]);
});

bothServers('announces a changed definition with the changes', async ({ site, operator }) => {
  const before = await operator.config();
  expect((await operator.changes(FIRST_PAGE)).configTag).toBe(before.configTag);

  site.applyApplication({ ...READINGS, name: 'Gauge readings' });

  const after = await operator.config();
  expect(after.applications).toMatchObject([{ name: 'Gauge readings', configVersion: 2 }]);
  expect(after.configTag).not.toBe(before.configTag);
  expect((await operator.changes(FIRST_PAGE)).configTag).toBe(after.configTag);
});

bothServers('changes the scope when the view right goes', async ({ site, readings, operator }) => {
  await write(operator, createOf(readings, { pressure: 7 }));
  const before = await operator.changes(FIRST_PAGE);

  site.grant(operator, 'readings', 'none');

  const after = await operator.changes(FIRST_PAGE);
  expect(after.scope).not.toBe(before.scope);
  expect(after.entries).toEqual([]);
});

bothServers('is not called once the signal is aborted', async ({ site, operator }) => {
  const cancelled = site.api.session(operator.token, AbortSignal.abort());

  await expect(cancelled.signOut()).rejects.toMatchObject({ kind: 'cancelled' });
  await expect(operator.config()).resolves.toBeDefined();
});
