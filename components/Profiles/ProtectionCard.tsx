import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useGaugebook } from '@/context/GaugebookContext';
import type { Profile } from '@/models/profile';
import { SPACE } from '@/styles/layout';

const LABEL = 'Protect my profile';

export function ProtectionCard({
  profile: { mayApprove, protectedByOwner: isOn },
}: {
  profile: Profile;
}): ReactNode {
  const protect = useAction(useGaugebook().accounts.setProtected, showProblem);
  if (mayApprove) {
    return (
      <Notice
        icon="lock"
        title="Your profile is always protected"
        detail="You can approve other people’s entries, so switching to it takes a sign-in."
      />
    );
  }
  return (
    <Card
      role="switch"
      aria-label={LABEL}
      aria-checked={isOn}
      onPress={() => protect.run(!isOn)}
      style={styles.card}
    >
      <View style={styles.words}>
        <Text variant="strong">{LABEL}</Text>
        <Text variant="caption" color="secondary">
          Whoever switches to it has to sign in first.
        </Text>
      </View>
      <Icon
        name={isOn ? 'check-square' : 'square'}
        size={28}
        color={isOn ? 'accent' : 'secondary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
