import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { BarcodeView } from '@/components/ui/BarcodeView/BarcodeView';

const mockPermission = { granted: true };
const mockDevice = { openSettings: jest.fn(), watchForeground: jest.fn() };

jest.mock('@/context/GaugebookContext', () => ({ useGaugebook: () => ({ device: mockDevice }) }));
jest.mock('expo-camera', () => {
  const answer = async () => ({ ...mockPermission });
  const { createPermissionHook } = jest.requireActual('expo');
  return {
    CameraView: () => null,
    useCameraPermissions: createPermissionHook({ getMethod: answer, requestMethod: answer }),
  };
});

const camera = () => screen.UNSAFE_getByType(CameraView);

async function show(granted: boolean) {
  mockPermission.granted = granted;
  const onCode = jest.fn();
  render(<BarcodeView onCode={onCode} torch />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return onCode;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a code is reported once each time it comes into view', async () => {
  const onCode = await show(true);
  const see = (data: string, afterMs: number) => {
    jest.advanceTimersByTime(afterMs);
    fireEvent(camera(), 'barcodeScanned', { data });
  };
  for (let frame = 0; frame < 10; frame++) see('P-1', 500);
  see('P-2', 500);
  see('P-1', 3000);

  expect(onCode.mock.calls.flat()).toEqual(['P-1', 'P-2', 'P-1']);
  expect(camera().props).toMatchObject({ facing: 'back', enableTorch: true });
});

test('a refusal offers the settings, and scanning starts on the return from them', async () => {
  await show(false);
  expect(screen.getByText('Camera not permitted')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open settings' })));
  expect(mockDevice.openSettings).toHaveBeenCalled();

  mockPermission.granted = true;
  await act(async () => mockDevice.watchForeground.mock.lastCall[0](true));
  expect(camera()).toBeTruthy();
});

test('a camera that does not start can be tried again', async () => {
  await show(true);
  fireEvent(camera(), 'mountError', { message: 'In use' });
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(camera()).toBeTruthy();
});
