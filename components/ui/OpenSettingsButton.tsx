import type { ReactNode } from 'react';

import { useGaugebook } from '@/context/GaugebookContext';

import { Button } from './Button';
import { showProblem } from './toasts';
import { useAction } from './useAction';

/** Absent in a browser, whose settings no page can open. */
export function OpenSettingsButton(): ReactNode {
  const { openSettings } = useGaugebook().device;
  const open = useAction(async () => openSettings?.(), showProblem);
  return (
    openSettings && <Button label="Open settings" icon="settings" compact onPress={open.run} />
  );
}
