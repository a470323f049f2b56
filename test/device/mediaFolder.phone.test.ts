import { Directory, File, Paths } from 'expo-file-system';
import { mediaFolder } from '@/device/phone/mediaFolder';
import type { Capture } from '@/device/types';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const folder = mediaFolder('day');
const storedNames = () =>
  new Directory(Paths.document, 'media/day').list().map((file) => file.name);

function cachedCapture(bytes: number[]): Capture {
  const file = new File(Paths.cache, 'image.jpg');
  file.write(Uint8Array.from(bytes));
  const sizeBytes = bytes.length;
  return { kind: 'photo', uri: file.uri, mimeType: 'image/jpeg', sizeBytes, durationMs: 0 };
}

function pieces(...items: (number[] | Error)[]) {
  return async () => {
    const item = items.shift();
    if (item instanceof Error) throw item;
    return item ? Uint8Array.from(item) : null;
  };
}

afterEach(() => folder.removeAll());

test('a kept capture leaves the cache for the documents folder', async () => {
  const capture = cachedCapture([1, 2, 3]);
  await folder.keep(capture, 'a.jpg');

  expect(new File(capture.uri).exists).toBe(false);
  expect(await folder.uri('a.jpg')).toBe(`${Paths.document.uri}media/day/a.jpg`);
  expect(await folder.size('a.jpg')).toBe(3);
});

test('a file written in pieces is read by range, and short at its end', async () => {
  await folder.write('a.mp4', 'video/mp4', pieces([1, 2], [3, 4, 5]));

  expect([...(await folder.read('a.mp4', 1, 2))]).toEqual([2, 3]);
  expect([...(await folder.read('a.mp4', 3, 100))]).toEqual([4, 5]);
  expect(storedNames()).toEqual(['a.mp4']);
});

test('two downloads of one file do not mix their bytes', async () => {
  const download = () => folder.write('a.mp4', 'video/mp4', pieces([1], [2]));
  await Promise.all([download(), download()]);

  expect([...(await folder.read('a.mp4', 0, 100))]).toEqual([1, 2]);
});

test('a download that is cut short leaves nothing', async () => {
  const download = folder.write('a.mp4', 'video/mp4', pieces([1], new Error('cut')));

  await expect(download).rejects.toThrow('cut');
  expect(storedNames()).toEqual([]);
});

test('a download stops before it fills the phone', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1_000_000);

  await expect(folder.write('a.mp4', 'video/mp4', pieces([1]))).rejects.toThrow('out of storage');
});

test('a file that is gone says so, and can still be removed', async () => {
  await folder.keep(cachedCapture([1]), 'a.jpg');
  await folder.remove('a.jpg');
  await folder.remove('a.jpg');

  expect(await folder.size('a.jpg')).toBeNull();
  await expect(folder.read('a.jpg', 0, 1)).rejects.toThrow('no longer on this phone');
});

test("removing one profile's media leaves another's", async () => {
  await folder.keep(cachedCapture([1]), 'a.jpg');
  await mediaFolder('night').keep(cachedCapture([2, 2]), 'a.jpg');
  await folder.removeAll();

  expect(await folder.size('a.jpg')).toBeNull();
  expect(await mediaFolder('night').size('a.jpg')).toBe(2);
});
