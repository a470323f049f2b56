import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS } from '@/styles/layout';

import { Button } from '../Button';
import { CameraRefusedNotice } from '../CameraRefusedNotice';
import { Notice } from '../Notice';
import { prepareReader } from './prepareReader';
import { useCameraPermission } from './useCameraPermission';
import { useOncePerSighting } from './useOncePerSighting';

// Codabar and ITF are left out: they are often misread from a part of another code.
const TAG_CODES: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'ean13',
    'ean8',
    'upc_a',
  ],
};

prepareReader();

interface Props {
  onCode(text: string): void;
  torch: boolean;
  /** Below the viewfinder, and gone with it when the camera cannot run. */
  children?: ReactNode;
}

/** Scans for as long as it is mounted. */
export function BarcodeView({ onCode, torch, children }: Props): ReactNode {
  const styles = useStyles();
  const { permission, askAgain } = useCameraPermission();
  const [failed, setFailed] = useState(false);
  const report = useOncePerSighting(onCode);

  if (permission === 'refused') return <CameraRefusedNotice onRetry={askAgain} />;
  if (failed) {
    return (
      <Notice
        tone="warning"
        icon="camera-off"
        title="The camera did not start"
        detail="Close any other app that is using it."
      >
        <Button label="Try again" compact onPress={() => setFailed(false)} />
      </Notice>
    );
  }

  return (
    <>
      <View accessible role="img" aria-label="Camera view" style={styles.stage}>
        {permission === 'granted' && (
          <CameraView
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={TAG_CODES}
            onBarcodeScanned={({ data }) => report(data)}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.aim} />
      </View>
      {children}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    flexGrow: 1,
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.stage,
  },
  aim: {
    position: 'absolute',
    top: '16%',
    bottom: '16%',
    left: '16%',
    right: '16%',
    borderWidth: 3,
    borderRadius: RADIUS.control,
    borderColor: colors.onBrand,
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
}));
