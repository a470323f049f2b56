import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../types';

export function createLinkWatcher(): Device['watchLink'] {
  // NetInfo's own probe would contact a host on the internet, which plant Wi-Fi may not reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return (listener) => {
    let wasLinked: boolean | undefined;
    return NetInfo.addEventListener(({ isConnected }) => {
      // While the system cannot tell, a request to the server will.
      const linked = isConnected !== false;
      if (linked === wasLinked) return;
      wasLinked = linked;
      listener(linked);
    });
  };
}
