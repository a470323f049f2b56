import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createCamera } from '@/device/phone/camera';
import type { Camera, Capture } from '@/device/types';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const requestPermission = ImagePicker.requestCameraPermissionsAsync as jest.Mock;
const launch = ImagePicker.launchCameraAsync as jest.Mock;
const pendingResult = ImagePicker.getPendingResultAsync as jest.Mock;

function cached(name: string, sizeBytes: number) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(sizeBytes));
  return file;
}

function filesIn(folder: Directory): string[] {
  return folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.uri));
}

/** The picker reports the size on its side, as it does for a sensor that is mounted so. */
function takePhoto(width: number, height: number) {
  const original = cached('ImagePicker/original.jpg', 900);
  const saveAsync = jest.fn(async () => cached('compressed.jpg', 300));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  const result = { assets: [{ type: 'image', uri: original.uri, width: height, height: width }] };
  launch.mockImplementation(async () => {
    cached('ImagePicker/original.jpg', 900);
    return result;
  });
  return { original, image, context, result };
}

let camera: Camera;

beforeEach(() => {
  camera = createCamera();
  launch.mockReset();
  requestPermission.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

test('a photo becomes a JPEG at quality 0.8, and its original is removed', async () => {
  const { image, original } = takePhoto(3024, 4032);

  expect(await camera.capture('photo')).toEqual({
    kind: 'photo',
    uri: `${Paths.cache.uri}previews/compressed.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: 300,
    durationMs: 0,
  });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(original.exists).toBe(false);
});

test.each([
  [3024, 4032, [{ height: 1920 }]],
  [4032, 3024, [{ width: 1920 }]],
  [1920, 1080, []],
  [480, 640, []],
])('a photo that is %i by %i upright is resized with %j', async (width, height, resizes) => {
  const { context } = takePhoto(width, height);
  await camera.capture('photo');

  expect(context.resize.mock.calls.flat()).toEqual(resizes);
});

test('a disk that fills while compressing is reported, and the images are freed', async () => {
  const { image, context } = takePhoto(3024, 4032);
  image.saveAsync.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(camera.capture('photo')).rejects.toThrow('out of storage');
  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  expect(context.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});

test('a video is limited to 60 s, and measured on disk', async () => {
  const video = { type: 'video', mimeType: 'video/quicktime', duration: 61_500.4 };
  launch.mockImplementation(async () => ({
    assets: [{ ...video, uri: cached('ImagePicker/clip.mov', 5000).uri }],
  }));

  expect(await camera.capture('video')).toEqual({
    mimeType: 'video/quicktime',
    uri: `${Paths.cache.uri}previews/clip.mov`,
    kind: 'video',
    sizeBytes: 5000,
    durationMs: 61_500,
  });
  expect(launch.mock.calls[0][0]).toMatchObject({ mediaTypes: ['videos'], videoMaxDuration: 60 });
});

test('the camera stays shut without permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await camera.capture('photo')).toBe('denied');
  expect(launch).not.toHaveBeenCalled();
});

test("refusing an older Android's storage permission counts as denied", async () => {
  launch.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await camera.capture('photo')).toBe('denied');
});

test('the camera stays shut when there is no room for a video', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(50_000_000);

  await expect(camera.capture('video')).rejects.toThrow('out of storage');
  expect(launch).not.toHaveBeenCalled();
});

test('leaving the camera is a cancellation', async () => {
  launch.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.capture('photo')).toBe('cancelled');
});

test('a photo taken while the app was closed is recovered compressed', async () => {
  pendingResult.mockResolvedValue(takePhoto(3024, 4032).result);

  expect(await camera.recoverCapture()).toMatchObject({ kind: 'photo', sizeBytes: 300 });
});

test('a photo is recovered once although the picker has forgotten it', async () => {
  takePhoto(3024, 4032);
  pendingResult.mockResolvedValue(null);

  expect(await camera.recoverCapture()).toMatchObject({ kind: 'photo', sizeBytes: 300 });
  expect(await camera.recoverCapture()).toBeNull();
});

test('recovery gives neither an earlier photo nor the empty file of one never taken', async () => {
  takePhoto(3024, 4032);
  launch.mockReturnValue(new Promise(() => undefined));
  void camera.capture('photo');
  cached('ImagePicker/unused.jpg', 0);
  pendingResult.mockResolvedValue(null);

  expect(await createCamera().recoverCapture()).toBeNull();
});

test('a picker that never answered is reported at the next try', async () => {
  launch.mockReturnValueOnce(new Promise(() => undefined));
  launch.mockResolvedValue({ canceled: true, assets: null });
  void camera.capture('photo');

  await expect(camera.capture('photo')).rejects.toThrow('The camera is stuck');
});

test.each([
  ['when it is discarded', (capture: Capture) => camera.discard(capture)],
  ['at the next launch', createCamera],
])('a capture that is not kept leaves the cache %s', async (_name, tidy) => {
  takePhoto(3024, 4032);
  const capture = (await camera.capture('photo')) as Capture;
  expect(filesIn(Paths.cache)).toEqual([capture.uri]);

  tidy(capture);
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('on iOS alone, a capture is held back while the camera slides away', async () => {
  jest.useFakeTimers();
  takePhoto(3024, 4032);
  const preview = jest.fn();
  void camera.capture('photo').then(preview);

  await jest.advanceTimersByTimeAsync(500);
  expect(preview).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(500);
  expect(preview).toHaveBeenCalledTimes(1);
});

test.each([
  ['nothing', async () => null],
  ['an error result', async () => ({ code: 'ERR', message: 'Failed' })],
  ['a failure', () => Promise.reject(new Error('No such file'))],
])('recovery gives no capture after %s', async (_name, answer) => {
  pendingResult.mockImplementation(answer);

  expect(await camera.recoverCapture()).toBeNull();
});
