import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useGaugebook } from '@/context/GaugebookContext';

interface CameraPermission {
  permission: 'asking' | 'granted' | 'refused';
  askAgain(): void;
}

/** Asks at once. After a refusal, it looks again when the user comes back from the settings. */
export function useCameraPermission(): CameraPermission {
  const { device } = useGaugebook();
  const [answer, askAgain, lookAgain] = useCameraPermissions({ request: true });
  const refused = answer?.granted === false;

  useEffect(() => {
    if (!refused) return undefined;
    return device.watchForeground((inForeground) => inForeground && lookAgain());
  }, [device, lookAgain, refused]);

  if (!answer) return { permission: 'asking', askAgain };
  return { permission: refused ? 'refused' : 'granted', askAgain };
}
