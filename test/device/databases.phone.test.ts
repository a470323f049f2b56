import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databases } from '@/device/phone/databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function nativeDatabase() {
  const statement = {
    executeAsync: jest.fn(async () => ({ getAllAsync: async () => [{ code: '10-P-1042A' }] })),
    finalizeAsync: jest.fn(async () => undefined),
  };
  const database = {
    execAsync: jest.fn(),
    prepareAsync: jest.fn(async () => statement),
    closeAsync: jest.fn(),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  return { database, statement };
}

test('a profile has a durable connection of its own, in a folder of its own', async () => {
  const { database } = nativeDatabase();
  await databases.open('day');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'profile.db',
    { useNewConnection: true },
    expect.stringContaining(`${Paths.document.uri}databases/day`),
  );
  expect(database.execAsync.mock.calls[0][0]).toMatch(/journal_mode = WAL.*synchronous = FULL/);
});

test('a query binds its values and gives its rows', async () => {
  const { statement } = nativeDatabase();
  const connection = await databases.open('day');

  expect(await connection.query('SELECT ?, ?', [0, null])).toEqual([{ code: '10-P-1042A' }]);
  expect(statement.executeAsync).toHaveBeenCalledWith([0, null]);
});

test('a statement in regular use is prepared once, and all are freed by closing', async () => {
  const { database, statement } = nativeDatabase();
  const connection = await databases.open('day');
  for (let other = 0; other < 500; other++) {
    await connection.query('SELECT ?', [other]);
    await connection.query(`SELECT ${other}`);
  }

  expect(database.prepareAsync).toHaveBeenCalledTimes(501);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(401);
  await connection.close();
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(501);
});

test('two queries at once do not share a statement', async () => {
  const { database } = nativeDatabase();
  const connection = await databases.open('day');
  await connection.query('SELECT ?', [0]);
  await Promise.all([1, 2].map((value) => connection.query('SELECT ?', [value])));

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test('a failed query reports its own cause, and frees its statement', async () => {
  const { statement } = nativeDatabase();
  statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await databases.open('day');

  await expect(connection.query('DELETE FROM assets')).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('a database that cannot be set up is closed again', async () => {
  const { database } = nativeDatabase();
  database.execAsync.mockRejectedValue(new Error('file is not a database'));

  await expect(databases.open('day')).rejects.toThrow('not a database');
  expect(database.closeAsync).toHaveBeenCalled();
});

test("removal takes the write-ahead log too, and no other profile's", async () => {
  const logs = ['day', 'night'].map(
    (profile) => new File(Paths.document, 'databases', profile, 'profile.db-wal'),
  );
  logs.forEach((log) => log.create({ intermediates: true }));
  await databases.remove('day');
  await databases.remove('never opened');

  expect(logs.map((log) => log.exists)).toEqual([false, true]);
});
