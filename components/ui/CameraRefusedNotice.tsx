import type { ReactNode } from 'react';

import { useGaugebook } from '@/context/GaugebookContext';

import { Button } from './Button';
import { Notice } from './Notice';
import { OpenSettingsButton } from './OpenSettingsButton';

const IN_SETTINGS = 'Allow Gaugebook to use the camera in the settings, then come back.';
// A browser gives the same answer for a camera that is refused, missing or in use.
const IN_BROWSER =
  'Allow the camera in the browser’s settings for this site, and check that one is connected.';

export function CameraRefusedNotice({ onRetry }: { onRetry?(): void }): ReactNode {
  const { openSettings } = useGaugebook().device;
  return (
    <Notice
      tone="warning"
      icon="camera-off"
      title="Camera not permitted"
      detail={openSettings ? IN_SETTINGS : IN_BROWSER}
    >
      {openSettings ? (
        <OpenSettingsButton />
      ) : (
        onRetry && <Button label="Try again" compact onPress={onRetry} />
      )}
    </Notice>
  );
}
