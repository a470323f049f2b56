import { registerRootComponent } from 'expo';
import { httpServerAt } from '@/api/httpServer';
import { createApp } from '@/app/createApp';
import { createDevice } from '@/device/createDevice';
import { systemClock } from '@/models/time';

registerRootComponent(
  createApp({ device: createDevice(), clock: systemClock, serverAt: httpServerAt(systemClock) }),
);
