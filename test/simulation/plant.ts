import Database from 'better-sqlite3';
import { systemClock } from '@/models/time';
import { addUser } from '@/server/src/accounts/users';
import { importAssets } from '@/server/src/admin/assets/importAssets';
import { type Definition, storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { installLicence } from '@/server/src/licence/licence';
import { generateIssuerKeys, issueLicence } from '@/server/src/licence/licenceFile';
import { createSite } from '@/server/src/site/site';
import { createMemoryMedia } from './memoryMedia';

export const USERS = ['day', 'night', 'technician', 'supervisor'] as const;
export type UserName = (typeof USERS)[number];
export const emailOf = (user: UserName) => `${user}@plant.test`;
export const AREAS: Record<UserName, string[]> = {
  day: ['North'],
  night: ['South'],
  technician: [],
  supervisor: [],
};
export const ALL_RIGHTS = { canView: true, canEdit: true, canCreate: true };

const form = {
  icon: 'clipboard',
  mobileEnabled: true,
  isWorkflow: false,
  fieldDefs: [
    { key: 'note', label: 'Note', type: 'text' },
    { key: 'reading', label: 'Reading', type: 'number' },
    { key: 'seal', label: 'Seal', type: 'choice', options: ['Dry', 'Weeping'] },
    { key: 'photos', label: 'Photos', type: 'media' },
  ],
};

export const APPLICATIONS = {
  log: { ...form, id: 'log', name: 'Log' },
  diary: { ...form, id: 'diary', name: 'Diary', visibility: 'own' },
  request: {
    ...form,
    id: 'request',
    name: 'Request',
    isWorkflow: true,
    workflow: {
      initial: 'raised',
      states: [
        { key: 'raised', label: 'Raised' },
        { key: 'returned', label: 'Returned' },
        { key: 'approved', label: 'Approved', locked: true },
      ],
      transitions: [
        { key: 'return', label: 'Return', from: ['raised'], to: 'returned', groups: ['approvers'] },
        {
          key: 'approve',
          label: 'Approve',
          from: ['raised'],
          to: 'approved',
          groups: ['approvers'],
        },
        { key: 'withdraw', label: 'Withdraw', from: ['raised'], to: 'returned' },
        { key: 'resubmit', label: 'Resubmit', from: ['returned'], to: 'raised' },
      ],
    },
  },
} satisfies Record<string, Definition>;
export type ApplicationId = keyof typeof APPLICATIONS;

export type Plant = Awaited<ReturnType<typeof preparePlant>>;

/** A server's starting data, made once because signing a licence takes real time. */
export async function preparePlant(assetCount = 6) {
  const { privateKey, publicKey } = await generateIssuerKeys();
  const until = (expiresAt: string) =>
    issueLicence(privateKey, { organisation: 'Plant', expiresAt });
  const licences = {
    expired: await until('2020-01-01T00:00:00.000Z'),
    valid: await until('2100-01-01T00:00:00.000Z'),
  };
  const db = new Database(':memory:');
  const site = createSite({
    db,
    media: createMemoryMedia(),
    licenceKey: publicKey,
    clock: systemClock,
  });
  await installLicence(site, licences.expired);
  await installLicence(site, licences.valid);
  await importAssets(
    site,
    Array.from({ length: assetCount }, (_, n) => ({
      code: `P-${n}`,
      name: `Pump ${n}`,
      area: n % 2 ? 'North' : 'South',
    })),
  );
  for (const definition of Object.values(APPLICATIONS)) storeApplication(site, definition);
  for (const user of USERS) {
    const groups = user === 'supervisor' ? ['approvers'] : [];
    await addUser(site, { email: emailOf(user), displayName: user, groups, areas: AREAS[user] });
    for (const id of Object.keys(APPLICATIONS)) setGrant(site, emailOf(user), id, ALL_RIGHTS);
  }
  const database = db.serialize();
  site.close();
  return { database, licenceKey: publicKey, licences, verified: site.parsed.licences };
}
