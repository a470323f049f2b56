import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { httpServerAt } from '@/api/httpServer';
import { createApp } from '@/app/createApp';
import { createDevice } from '@/device/createDevice';
import type { Device } from '@/device/types';
import { systemClock } from '@/models/time';

// Metro refreshes the app itself, and serves no service worker to watch.
const device: Device = { ...createDevice(), watchUpdates: () => () => undefined };

registerRootComponent(
  createApp({ device, clock: systemClock, serverAt: httpServerAt(systemClock) }),
);
