import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { camera } from '@/device/phone/camera';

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
  file.write(new Uint8Array(sizeBytes));
  return file;
}

/** The picker reports the size on its side, as it does for a sensor that is mounted so. */
function takePhoto(width: number, height: number) {
  const original = cached('original.jpg', 900);
  const saveAsync = jest.fn(async () => cached('compressed.jpg', 300));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  const result = { assets: [{ type: 'image', uri: original.uri, width: height, height: width }] };
  launch.mockResolvedValue(result);
  return { original, image, context, result };
}

beforeEach(() => {
  launch.mockReset();
  requestPermission.mockResolvedValue({ granted: true });
});

test('a photo becomes a JPEG at quality 0.8, and its original is removed', async () => {
  const { image, original } = takePhoto(3024, 4032);

  expect(await camera.capture('photo')).toEqual({
    kind: 'photo',
    uri: `${Paths.cache.uri}compressed.jpg`,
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
  const video = { uri: cached('clip.mov', 5000).uri, mimeType: 'video/quicktime' };
  launch.mockResolvedValue({ assets: [{ ...video, type: 'video', duration: 61_500.4 }] });

  expect(await camera.capture('video')).toEqual({
    ...video,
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

test.each([
  ['nothing', async () => null],
  ['an error result', async () => ({ code: 'ERR', message: 'Failed' })],
  ['a failure', () => Promise.reject(new Error('No such file'))],
])('recovery gives no capture after %s', async (_name, answer) => {
  pendingResult.mockImplementation(answer);

  expect(await camera.recoverCapture()).toBeNull();
});
