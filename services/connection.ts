import { ApiError, failedAs } from '@/api/apiError';
import { baseUrlsFor } from '@/models/address';
import { MESSAGES } from '@/models/messages';
import { Problem } from '@/models/problem';
import { connectionFrom, type ServerConnection } from '@/models/profile';
import type { Core } from './core';

export interface ConnectionService {
  /** Checks the server and its licence. With profiles signed in, only their own server may move. */
  connect(address: string): Promise<void>;
  /** Returns to Server connection, once nobody is signed in. */
  forgetServer(): Promise<void>;
}

export function licenceInvalid(): Problem {
  return new Problem(MESSAGES.licenceInvalid, 'Ask your administrator to renew the licence.');
}

function signOutFirst(): Problem {
  return new Problem(
    'Sign everyone out before changing server',
    'Their entries belong to the present one.',
  );
}

function connectProblem(error: unknown): Problem {
  const serverDown = error instanceof ApiError && (error.status ?? 0) >= 500;
  if (!serverDown && !failedAs(error, 'unreachable', 'timeout')) {
    return new Problem(
      MESSAGES.serverIncompatible,
      'Something else answers at this address. Check it with your administrator.',
    );
  }
  const help =
    "Check the address, and that this phone is on the site's network. On Wi-Fi with no internet, turn mobile data off.";
  const cause = error instanceof ApiError && error.detail;
  return new Problem(MESSAGES.serverUnreachable, cause ? `${help} (${cause})` : help);
}

export function createConnectionService(core: Core): ConnectionService {
  const { stores, registry, clock } = core;

  async function findServer([baseUrl = '', ...others]: string[]): Promise<ServerConnection> {
    try {
      return connectionFrom(baseUrl, await core.serverAt(baseUrl).status(), clock.now());
    } catch (error) {
      if (others.length > 0 && !failedAs(error, 'timeout')) return findServer(others);
      throw connectProblem(error);
    }
  }

  return {
    async connect(address) {
      const server = await findServer(baseUrlsFor(address));
      if (server.licenceStatus !== 'valid') throw licenceInvalid();
      if (stores.profiles.getState().profiles.some(({ serverId }) => serverId !== server.id))
        throw signOutFirst();
      stores.connection.setState({ online: true, otherServer: false });
      await registry.update(() => ({ server }));
      core.monitor.checkAfresh();
    },
    async forgetServer() {
      if (stores.profiles.getState().profiles.length > 0) throw signOutFirst();
      await registry.update(() => ({ server: null }));
      stores.connection.setState(stores.connection.getInitialState());
    },
  };
}
