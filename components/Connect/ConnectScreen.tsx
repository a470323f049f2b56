import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WelcomeFrame } from '@/components/ui/WelcomeFrame';
import { useGaugebook } from '@/context/GaugebookContext';
import { SPACE } from '@/styles/layout';

import { AddressForm } from './AddressForm';

export function ConnectScreen(): ReactNode {
  const { device } = useGaugebook();
  return (
    <WelcomeFrame
      subtitle="Plant forms that work without a signal"
      below={
        <View style={styles.footnote}>
          <Icon name="lock" size={14} color="secondary" />
          <Text variant="caption" color="secondary" style={styles.words}>
            Only encrypted (https) servers are accepted
          </Text>
        </View>
      }
    >
      <AddressForm initialAddress={device.suggestedAddress} />
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  words: { flexShrink: 1 },
});
