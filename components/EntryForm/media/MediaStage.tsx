import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The dark, full-screen frame around a photo or a video. */
export function MediaStage({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen footer={footer}>
        <SafeAreaView edges={footer ? ['top'] : ['top', 'bottom']} style={styles.stage}>
          <View style={styles.bar}>
            <IconButton variant="header" icon="x" label="Close" onPress={onClose} />
            <Text role="heading" variant="heading" color="onBrand" style={styles.fill}>
              {title}
            </Text>
          </View>
          <View style={styles.fill}>{children}</View>
        </SafeAreaView>
      </Screen>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  fill: { flex: 1 },
}));
