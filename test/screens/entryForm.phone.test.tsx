import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { EntryFormScreen } from '@/components/EntryForm/EntryFormScreen';
import { typingProps } from '@/components/EntryForm/fields/typingProps';
import type { StackRoutes } from '@/components/routes';
import { GaugebookContext } from '@/context/GaugebookContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import type { Device } from '@/device/types';
import { FIELD_TYPES } from '@/models/application';
import { createGaugebook } from '@/services/gaugebook';
import { createStores } from '@/store/createStores';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { createFakeServer } from '@/test/support/fakeServer';
import { memoryDatabases } from '@/test/support/nodeSqlite';
import { createVirtualClock } from '@/test/support/virtualClock';

jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
// Every typed field calls it once each time that it is drawn.
jest.mock('@/components/EntryForm/fields/typingProps', () => ({
  typingProps: jest.fn(jest.requireActual('@/components/EntryForm/fields/typingProps').typingProps),
}));
configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator<StackRoutes>();
const Home = () => null;

async function signedInPhone(hardware: Partial<Device> = {}) {
  const clock = createVirtualClock();
  const server = createFakeServer(clock);
  const user = await server.addUser('Day Operator');
  server.applyApplication({
    id: 'check',
    name: 'Check',
    icon: 'clipboard',
    mobileEnabled: true,
    fieldDefs: FIELD_TYPES.map((type) =>
      type === 'choice'
        ? { key: type, label: type, type, options: ['Dry', 'Wet'] }
        : { key: type, label: type, type },
    ),
  });
  server.grant(user, 'check');
  const databases = memoryDatabases();
  const device = createFakeDevice({ databases, ...hardware });
  const gaugebook = createGaugebook({
    device,
    clock,
    serverAt: () => server.api,
    stores: createStores(),
  });
  await gaugebook.start();
  await gaugebook.connection.connect('plant.example');
  await gaugebook.accounts.signIn(user);
  const workspace = gaugebook.workspace(gaugebook.stores.profiles.getState().activeId!);

  async function openForm(interrupted?: StackRoutes['EntryForm']['interrupted']) {
    const routes = [
      { name: 'Tabs' },
      { name: 'EntryForm', params: { applicationId: 'check', interrupted } },
    ];
    render(
      <GaugebookContext value={gaugebook}>
        <WorkspaceContext value={workspace}>
          <NavigationContainer initialState={{ routes }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={Home} />
              <Stack.Screen name="EntryForm" component={EntryFormScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </WorkspaceContext>
      </GaugebookContext>,
    );
    await screen.findByLabelText('Save');
  }

  const setWritable = (writable: boolean) =>
    databases.stored.forEach((database) => database.pragma(`query_only = ${!writable}`));
  return { device, openForm, setWritable };
}

async function tap(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('a keystroke draws only its own field again', async () => {
  await (await signedInPhone()).openForm();
  jest.mocked(typingProps).mockClear();
  await fireEventAsync.changeText(screen.getByLabelText('number'), '7');
  expect(jest.mocked(typingProps).mock.calls.map(([{ field }]) => field.key)).toEqual(['number']);
});

test('a photo recovered at launch is offered for keeping', async () => {
  const { device, openForm } = await signedInPhone();
  await openForm({ fieldKey: 'media', capture: device.captureOf(new Uint8Array(9)) });
  await tap('Keep');
  expect(await screen.findByRole('button', { name: 'Photo 1, Pending' })).toBeOnTheScreen();
});

test('a refused camera leads to the system settings', async () => {
  const openSettings = jest.fn(async () => undefined);
  const { device, openForm } = await signedInPhone({ openSettings });
  device.camera.capture = async () => 'denied';
  await openForm();
  await tap('Photo');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a capture that is retaken, dropped or refused is erased', async () => {
  const { device, openForm } = await signedInPhone();
  await openForm();
  await tap('Photo');
  await screen.findByText('Keep this photo?');
  const [first] = device.cache.keys();
  await tap('Retake');
  await waitFor(() => expect(device.cache.has(first!)).toBe(false));
  expect(device.cache.size).toBe(1);
  await tap('Close');

  const video = device.captureOf(new Uint8Array(9), 'video');
  device.camera.capture = async () => ({ ...video, durationMs: 90_000 });
  await tap('Video');
  await screen.findByText('A video can be at most 60 seconds long');
  expect(device.cache.size).toBe(0);
});

test('a question over the photo viewer shares its modal on iOS', async () => {
  await (await signedInPhone()).openForm();
  for (const button of ['Photo', 'Keep', 'Photo 1, Pending', 'Remove photo']) await tap(button);
  expect(screen.getByText('Remove this photo?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await tap('Cancel');
  expect(screen.queryByText('Remove this photo?')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test("under VoiceOver alone, a dropdown's options stand in the form", async () => {
  const screenReader = jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await (await signedInPhone()).openForm();
  screenReader.mockResolvedValue(false);
  await waitFor(() =>
    expect(screen.queryAllByRole('radio')).toHaveLength(Platform.OS === 'ios' ? 2 : 0),
  );
});

test('leaving asks first while the draft cannot be stored', async () => {
  const { openForm, setWritable } = await signedInPhone();
  await openForm();
  setWritable(false);
  await fireEventAsync.changeText(screen.getByLabelText('text'), 'Not stored');
  await tap('Back');
  await tap('Stay');
  expect(screen.getByLabelText('text')).toHaveDisplayValue('Not stored');

  setWritable(true);
  await tap('Back');
  await waitFor(() => expect(screen.queryByLabelText('Save')).not.toBeOnTheScreen());
});
