import * as fc from 'fast-check';
import { tokenKey } from '@/services/session';
import { type Plant, preparePlant } from './plant';
import { runSchedule } from './run';
import { schedules } from './schedule';
import type { World } from './world';

const SEED = 20270111;
const LONG = 15 * 60_000;

let plant: Plant;
beforeAll(async () => void (plant = await preparePlant()));

test(
  '300 schedules of faults lose, double and leak nothing',
  async () => {
    const happened = new Set<string>();
    const property = fc.asyncProperty(schedules, async (schedule) => {
      for (const event of (await runSchedule(plant, schedule)).keys()) happened.add(event);
    });
    await fc.assert(property, { seed: SEED, numRuns: 300, unbiased: true });

    const answers = ['answered 200', 'answered 403', 'answered 409', 'answered 422'];
    const choices = ['keepMine', 'takeServer', 'combineMine', 'combineServer'];
    expect([...happened]).toEqual(
      expect.arrayContaining([
        ...answers,
        ...choices,
        'kills',
        'restores',
        'switches',
        'transitions',
      ]),
    );
  },
  LONG,
);

describe('the simulation notices', () => {
  function forgetAnswers({ server }: World) {
    server
      .site()
      .db.exec('CREATE TRIGGER forget AFTER INSERT ON answers BEGIN DELETE FROM answers; END');
  }

  async function ignoreTransactions({ phones }: World) {
    for (const phone of phones) {
      const { open } = phone.databases;
      phone.databases.open = async (profileId) => {
        const sql = await open(profileId);
        return {
          ...sql,
          exec: async (text) =>
            /^(BEGIN|COMMIT|ROLLBACK)/.test(text) ? undefined : sql.exec(text),
        };
      };
      await phone.launch();
    }
  }

  async function useActiveProfilesToken({ phones: [phone] }: World) {
    const tokens = new Map<string | null, string | null>();
    for (const { id } of phone!.profiles().profiles)
      tokens.set(id, await phone!.device.secrets.get(tokenKey(id)));
    const original = [...tokens.values()];
    phone!.link.tokenFor = (token) =>
      original.includes(token) ? tokens.get(phone!.profiles().activeId)! : token;
  }

  test.each([
    ['a server that forgets its answers', forgetAnswers, /conflicted with their own write|twice/],
    ['a save that is not atomic', ignoreTransactions, /lost a Save|is stuck/],
    ['requests that are not bound to their profile', useActiveProfilesToken, /another's/],
  ])(
    '%s',
    async (_name, sabotage, breach) => {
      const found: string[] = [];
      for (const schedule of fc.sample(schedules, { seed: SEED, numRuns: 300, unbiased: true })) {
        await runSchedule(plant, schedule, sabotage).catch((error) => found.push(error.message));
        if (breach.test(found.join())) break;
      }
      expect(found.join()).toMatch(breach);
    },
    LONG,
  );
});
