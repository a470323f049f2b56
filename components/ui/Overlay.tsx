import { use, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CoveredContext } from '@/context/CoveredContext';

interface Props {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** A layer over the whole window, for as long as it is mounted. It gives way to Sign-in. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const covered = use(CoveredContext);
  return (
    <Modal
      aria-label={label}
      visible={!covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
