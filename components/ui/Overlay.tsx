import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CoveredContext } from '@/context/CoveredContext';

type ShowAbove = (layer: ReactNode) => void;

const OuterOverlayContext = createContext<ShowAbove | null>(null);

/** An overlay's content, with a place above it for one that is opened from inside. */
function Layers({ children }: { children: ReactNode }): ReactNode {
  const [above, setAbove] = useState<ReactNode>(null);
  return (
    <>
      <OuterOverlayContext value={setAbove}>{children}</OuterOverlayContext>
      {above !== null && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <Layers>{above}</Layers>
        </View>
      )}
    </>
  );
}

function InnerOverlay({ show, children }: { show: ShowAbove; children: ReactNode }): ReactNode {
  useLayoutEffect(() => {
    show(children);
    return () => show(null);
  }, [children, show]);
  return null;
}

interface Props {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** A layer over the whole window, for as long as it is mounted. It gives way to Sign-in. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const covered = use(CoveredContext);
  const showInOuter = use(OuterOverlayContext);
  // When two stacked modals close together, iOS leaves the lower one up, blocking every touch.
  if (showInOuter && Platform.OS === 'ios')
    return <InnerOverlay show={showInOuter}>{children}</InnerOverlay>;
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
        <SafeAreaProvider>
          <Layers>{children}</Layers>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
