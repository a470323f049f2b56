import { SECOND } from '@/models/time';
import { createFakeServer } from '@/test/support/fakeServer';
import { createOf, send, updateOf, write } from '@/test/support/siteControls';
import { furnish } from './servers';

const FIRST_PAGE = { cursor: '', limit: 10 };

async function fakePlant() {
  const server = createFakeServer();
  return { ...(await furnish(server)), faults: server.faults };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow fake server times out at 15 s, having done the work', async () => {
  const { faults, readings, operator } = await fakePlant();
  const { epoch } = await operator.changes(FIRST_PAGE);
  const failed = jest.fn();
  faults.delayMs = 20 * SECOND;

  operator.sendEntries({ epoch, operations: [createOf(readings, { pressure: 7 })] }).catch(failed);

  await jest.advanceTimersByTimeAsync(15 * SECOND - 1);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  faults.delayMs = 0;
  expect((await operator.changes(FIRST_PAGE)).entries).toHaveLength(1);
});

test('an unreachable fake server answers nothing', async () => {
  const { site, faults, operator } = await fakePlant();

  faults.unreachable = true;

  await expect(site.api.status()).rejects.toMatchObject({ kind: 'unreachable' });
  await expect(operator.config()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a refusing fake server answers 403 to each operation', async () => {
  const { faults, readings, operator } = await fakePlant();

  faults.forbidden = true;

  expect(await send(operator, createOf(readings, { pressure: 7 }))).toMatchObject([
    { status: 403 },
  ]);
});

test('a conflicting fake server holds a newer version of whatever is updated', async () => {
  const { faults, readings, operator } = await fakePlant();
  faults.conflicting = true;

  const entry = await write(operator, createOf(readings, { pressure: 7 }));

  expect(await send(operator, updateOf(entry, { pressure: 8 }))).toMatchObject([
    { status: 409, entry: { version: 2, values: { pressure: 7 } } },
  ]);
});
