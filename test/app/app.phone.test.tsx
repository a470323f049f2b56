import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '@/app/createApp';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { createFakeServer } from '@/test/support/fakeServer';
import { createVirtualClock } from '@/test/support/virtualClock';

// These ask for their native halves on import, and no test here shows them.
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

// Keeps toasts and animations from running on after a test.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

async function installedApp() {
  const clock = createVirtualClock();
  const server = createFakeServer(clock);
  const device = createFakeDevice();
  const user = await server.addUser('Day Operator');
  server.applyApplication({
    id: 'log',
    name: 'Shift log',
    fieldDefs: [
      { key: 'note', label: 'Note', type: 'text' },
      { key: 'photos', label: 'Photos', type: 'media' },
    ],
  });
  server.grant(user, 'log');

  const wait = () => act(() => clock.advance(1000));
  async function launch() {
    const App = createApp({ device, clock, serverAt: () => server.api });
    render(<App />);
    await wait();
  }
  async function tap(name: string | RegExp) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await wait();
  }
  async function type(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  async function signIn() {
    await type('Email', user.email);
    await type('Password', user.password);
    await tap('Sign in');
  }
  async function startEntry(note: string) {
    await launch();
    await type('Server address', 'plant.example');
    await tap('Connect');
    await signIn();
    await tap(/Shift log/);
    await tap('New entry');
    await type('Note', note);
  }
  return { server, device, user, launch, wait, tap, signIn, startEntry };
}

test('Sign-in hides an open form from screen readers, and gives it back whole', async () => {
  const { server, device, user, wait, tap, signIn, startEntry } = await installedApp();
  await startEntry('Pump B on standby');

  server.endSessions(user);
  act(() => device.setForeground(true));
  await wait();
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();

  await signIn();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pump B on standby');
  await tap('Save');
  expect(await screen.findByRole('button', { name: /Pump B on standby/ })).toHaveTextContent(
    /Synced/,
  );
});

test('a photo taken while the system closed the app comes back to its form', async () => {
  const { device, launch, tap, startEntry } = await installedApp();
  await startEntry('Seal weeping');
  device.camera.capture = () => new Promise(() => undefined);
  await tap('Photo');
  screen.unmount();

  device.camera.recoverCapture = async () => device.captureOf(new Uint8Array(100));
  await launch();
  await tap('Keep');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Seal weeping');
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

test('a launch that fails says why, and can be tried again with its drafts intact', async () => {
  const { device, launch, tap, startEntry } = await installedApp();
  await startEntry('Half done');
  await tap('Save draft');
  screen.unmount();

  const claim = jest.spyOn(device, 'claimStorage');
  const reading = jest.spyOn(device.settings, 'get').mockRejectedValue(new Error('ENOSPC'));
  await launch();
  expect(await screen.findByText('This phone is out of storage')).toBeOnTheScreen();

  reading.mockRestore();
  await tap('Try again');
  await tap(/Draft/);
  expect(await screen.findByText('Half done')).toBeOnTheScreen();
  expect(claim).toHaveBeenCalledTimes(1);
});

test('a damaged profile says why, and can be signed out after a warning', async () => {
  const { device, launch, wait, tap, signIn, startEntry } = await installedApp();
  await startEntry('Seal weeping');
  await tap('Save');
  screen.unmount();

  const { open } = device.databases;
  device.databases.open = () => Promise.reject(new Error('file is not a database'));
  await launch();
  expect(screen.getAllByText(/This profile’s data is damaged/)[0]).toBeOnTheScreen();
  await tap(/Profile menu/);
  await tap('Sign out');
  await wait();
  expect(screen.getByText('Work that cannot be read would be lost')).toBeOnTheScreen();
  await tap('Discard and sign out');

  device.databases.open = open;
  await signIn();
  await tap(/Shift log/);
  expect(await screen.findByRole('button', { name: /Seal weeping/ })).toBeOnTheScreen();
});
