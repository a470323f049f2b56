import { assetOf } from '@/models/form';
import { fieldsOutOfRange } from '@/models/readings';
import { currentPeriod } from '@/models/rounds';
import { systemClock, toInstant } from '@/models/time';
import { allPages } from '@/test/support/siteControls';
import { startTestSite } from '@/test/support/testSite';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './accounts';
import { seedDemoPlant } from './seed';

test.each(['2027-01-08T06:00:00Z', '2027-10-31T01:30:00Z'])(
  'the server accepts the whole demo plant at %s',
  async (instant) => {
    const now = Date.parse(instant);
    const site = await startTestSite({ clock: { ...systemClock, now: () => now } });
    try {
      await seedDemoPlant(site.data);

      const login = { email: DEMO_ACCOUNTS.day.email, password: DEMO_PASSWORD };
      const day = site.api.session((await site.api.signIn(login)).token);
      const { applications } = await day.config();
      const pages = await allPages((cursor) => day.changes({ cursor, limit: 1000 }));
      const entries = pages.flatMap((page) => page.entries);
      const pumps = applications.find(({ id }) => id === 'pump-round')!;
      const round = pumps.rounds.find(({ assets }) => assets.length === 60)!;
      const periodStart = toInstant(currentPeriod(round, now).start);
      const stopsDone = entries
        .filter(
          ({ applicationId, createdAt }) => applicationId === pumps.id && createdAt >= periodStart,
        )
        .map(({ values }) => assetOf(pumps, values)!.code)
        .filter((code) => round.assets.includes(code));

      expect(applications).toHaveLength(4);
      expect((await day.assets({ cursor: '', limit: 1 })).total).toBeGreaterThan(5000);
      expect(stopsDone).toEqual(round.assets.slice(0, 23));
      expect(entries.filter(({ receivedAt }) => receivedAt > toInstant(now))).toEqual([]);
      expect(entries.some(({ values }) => fieldsOutOfRange(pumps, values).length > 0)).toBe(true);
      expect(new Set(entries.map(({ workflowState }) => workflowState))).toEqual(
        new Set([null, 'raised', 'returned', 'approved']),
      );
    } finally {
      await site.close();
    }
  },
);
