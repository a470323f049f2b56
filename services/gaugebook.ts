import { v7 as timeOrderedUuid } from 'uuid';
import { createProfileDatabases } from '@/db/database';
import { isLicensed } from '@/models/appState';
import { createConnectionMonitor } from '@/sync/connectionMonitor';
import type { Phone } from '@/sync/phone';
import { type AccountService, createAccountService } from './accounts';
import { type ConnectionService, createConnectionService } from './connection';
import type { Core } from './core';
import { createOpenProfiles } from './openProfiles';
import { createRegistry } from './registry';
import type { Workspace } from './workspace';

/** The whole app but for its screens. */
export interface Gaugebook extends Phone {
  connection: ConnectionService;
  accounts: AccountService;
  workspace(profileId: string): Workspace;
  /** Loads what the phone holds and starts syncing. It never waits for the network. */
  start(): Promise<void>;
  /** Stores what open forms hold, as before a restart. */
  flushForms(): Promise<void>;
  stop(): Promise<void>;
}

export function createGaugebook(phone: Phone): Gaugebook {
  const { device, clock, stores } = phone;
  let inForeground = true;
  let watchers: (() => void)[] = [];
  const core: Core = {
    ...phone,
    monitor: createConnectionMonitor(phone),
    registry: createRegistry(phone),
    databases: createProfileDatabases(device.databases),
    inForeground: () => inForeground,
    newId: () => timeOrderedUuid({ msecs: clock.now(), random: device.randomBytes(16) }),
  };
  const { monitor, registry } = core;
  const profiles = createOpenProfiles(core);

  function syncAll(ignoreBackoff: boolean): void {
    for (const { engine } of profiles.all()) void engine.sync({ ignoreBackoff });
  }

  function syncInactive(): void {
    const { activeId } = stores.profiles.getState();
    for (const open of profiles.all()) if (open.profile().id !== activeId) void open.engine.sync();
  }

  async function flushForms(): Promise<void> {
    await Promise.all(profiles.all().map((open) => open.flushForms()));
  }

  function watch(): void {
    monitor.start(() => syncAll(true));
    watchers = [
      device.watchForeground((returned) => {
        inForeground = returned;
        if (returned) syncAll(false);
        // The form itself shows a draft that could not be stored.
        else flushForms().catch(() => undefined);
      }),
      stores.connection.subscribe((state, before) => {
        // Kept for a launch with no connection; the next check makes up for a failure here.
        if (state.server !== before.server) registry.update(() => ({})).catch(() => undefined);
        if (isLicensed(state) && !isLicensed(before)) syncAll(true);
        if (state.epoch?.id !== before.epoch?.id) syncInactive();
      }),
    ];
  }

  return {
    ...phone,
    connection: createConnectionService(core),
    accounts: createAccountService(core, profiles),
    workspace: (profileId) => profiles.get(profileId).workspace,
    flushForms,
    async start() {
      await registry.load();
      // What cannot be cleared now is tried again at the next launch.
      for (const profileId of registry.leftovers())
        await profiles.release(profileId).catch(() => undefined);
      for (const profile of stores.profiles.getState().profiles) await profiles.open(profile);
      watch();
      if (!monitor.isDown()) void monitor.check();
      syncAll(false);
    },
    async stop() {
      monitor.stop();
      watchers.forEach((unwatch) => unwatch());
      await Promise.all(profiles.all().map((open) => open.close()));
    },
  };
}
