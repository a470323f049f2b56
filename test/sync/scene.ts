import { entryById, listEntries } from '@/db/entries';
import { SECOND } from '@/models/time';
import type { Values } from '@/models/values';
import type { EntryTarget } from '@/services/openEntry';
import type { Call, Fault } from '@/test/simulation/link';
import { type Plant, preparePlant } from '@/test/simulation/plant';
import { createWorld, type Phone, type World } from '@/test/simulation/world';

/** A fresh server for each test, and a phone with the day operator signed in. */
export function setScene(assetCount?: number) {
  const scene = {} as { world: World; phone: Phone; wait: (duration?: number) => Promise<void> };
  let plant: Plant;
  beforeAll(async () => void (plant = await preparePlant(assetCount)));
  beforeEach(async () => {
    scene.world = createWorld(plant);
    scene.phone = await scene.world.addPhone('day');
    scene.wait = (duration = 5 * SECOND) => scene.world.clock.advance(duration);
  });
  afterEach(() => scene.world.close());
  return scene;
}

export async function fill(phone: Phone, values: Values, target: Partial<EntryTarget> = {}) {
  const editor = await phone.workspace().openEntry({ applicationId: 'log', ...target });
  for (const [key, value] of Object.entries(values)) {
    if (key !== 'files') editor.form.set(key, value);
    else
      for (const bytes of value as Uint8Array[])
        await editor.keep('photos', phone.device.captureOf(bytes));
  }
  return editor;
}

/** Saves an entry and gives its id. `files` among the values are attached as photos. */
export async function save(phone: Phone, values: Values, target?: Partial<EntryTarget>) {
  const editor = await fill(phone, values, target);
  expect(await editor.save()).toBe(true);
  await editor.close();
  return editor.entryId;
}

export const entry = async (phone: Phone, id: string) =>
  (await phone.workspace().db.read((sql) => entryById(sql, id)))!;
export const entries = (phone: Phone) =>
  phone.workspace().db.read((sql) => listEntries(sql, {}, 1000));
export const statuses = async (phone: Phone) => (await entries(phone)).map(({ status }) => status);
export const connection = (phone: Phone) => phone.app.stores.connection.getState();
export const callsTo = (phone: Phone, call: Call) =>
  phone.link.calls.filter((made) => made.call === call);

/** Brings the fault on the `nth` such call from now, and on no other. */
export function failOnce(phone: Phone, call: Call, fault: Fault, nth = 1) {
  phone.link.faultFor = (made) => made === call && --nth === 0 && fault;
}
