import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import { useProfiles, useSyncOf } from '@/context/GaugebookContext';
import { isProtected, type Profile } from '@/models/profile';
import { SPACE } from '@/styles/layout';

import { describeUnsent } from './describeUnsent';
import { SignOutSheet } from './SignOutSheet';

interface Props {
  profile: Profile;
  /** Absent for the active profile. */
  onSwitch?(): void;
}

export function ProfileCard({ profile, onSwitch }: Props): ReactNode {
  const [signingOut, setSigningOut] = useState(false);
  const unsent = useSyncOf(profile.id, (sync) => describeUnsent(sync.unsent));
  const ended = useProfiles(({ endedSessions }) => endedSessions.includes(profile.id));

  return (
    <Card role="group" aria-label={profile.displayName} style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={profile.displayName} variant={onSwitch ? 'muted' : 'brand'} />
        <View style={styles.words}>
          <Text variant="strong">{profile.displayName}</Text>
          <Text variant="caption" color="secondary">
            {profile.email}
          </Text>
        </View>
      </View>
      <TagRow>
        {!onSwitch && !ended && <Tag tone="success" icon="user-check" label="Active" />}
        {ended && <Tag tone="warning" icon="log-in" label="Session ended" />}
        {isProtected(profile) && <Tag icon="lock" label="Protected" />}
        {unsent ? (
          <Tag tone="warning" icon="clock" label={unsent} />
        ) : (
          <Tag icon="check" label="Everything synced" />
        )}
      </TagRow>
      <ButtonRow>
        <Button label="Sign out" variant="soft" compact onPress={() => setSigningOut(true)} />
        {onSwitch && <Button label="Switch" compact onPress={onSwitch} />}
      </ButtonRow>
      {signingOut && <SignOutSheet profile={profile} onClose={() => setSigningOut(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
