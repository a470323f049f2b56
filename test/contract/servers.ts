import { createFakeServer } from '@/test/support/fakeServer';
import type { DefinitionInput, Membership, SiteControls } from '@/test/support/siteControls';
import { startTestSite } from '@/test/support/testSite';

export const READINGS: DefinitionInput = {
  id: 'readings',
  name: 'Readings',
  fieldDefs: [
    { key: 'pressure', label: 'Pressure', type: 'number', required: true, max: 100 },
    { key: 'notes', label: 'Notes', type: 'text' },
    { key: 'photos', label: 'Photos', type: 'media' },
  ],
};

const SERVERS = [
  { name: 'the real server', start: () => startTestSite() },
  { name: 'the fake server', start: async () => ({ ...createFakeServer(), close() {} }) },
];

export async function furnish(site: SiteControls) {
  const readings = site.applyApplication(READINGS);
  /** A signed-in user with every right to Readings. */
  async function join(name: string, membership?: Membership) {
    const user = await site.addUser(name, membership);
    site.grant(user, readings.id);
    const { token } = await site.api.signIn(user);
    return { ...user, token, ...site.api.session(token) };
  }
  return { site, readings, join, operator: await join('Operator') };
}

/** Declares one test for each server, so that the two cannot drift apart. */
export function bothServers(
  behaviour: string,
  check: (plant: Awaited<ReturnType<typeof furnish>>) => Promise<void>,
) {
  test.each(SERVERS)(`$name ${behaviour}`, async ({ start }) => {
    const site = await start();
    try {
      await check(await furnish(site));
    } finally {
      await site.close();
    }
  });
}

export function expectRefusal(call: Promise<unknown>, status: number, code?: string) {
  return expect(call).rejects.toMatchObject({ kind: 'refused', status, ...(code && { code }) });
}
