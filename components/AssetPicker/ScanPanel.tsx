import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarcodeView } from '@/components/ui/BarcodeView/BarcodeView';
import { Chip } from '@/components/ui/Chip';
import { ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/styles/layout';

export function ScanPanel({ onCode }: { onCode(code: string): void }): ReactNode {
  const [torch, setTorch] = useState(false);
  return (
    <ScreenScroll contentContainerStyle={styles.panel}>
      <BarcodeView torch={torch} onCode={onCode}>
        <Text variant="small" color="secondary" centred>
          Point at the tag’s QR code or barcode.
        </Text>
        <Chip
          role="checkbox"
          large
          icon="zap"
          label="Torch"
          selected={torch}
          onPress={() => setTorch(!torch)}
        />
      </BarcodeView>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.sm },
});
