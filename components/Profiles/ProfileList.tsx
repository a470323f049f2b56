import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { useActiveProfile, useConnection, useProfiles } from '@/context/GaugebookContext';
import { MESSAGES } from '@/models/messages';
import { SPACE } from '@/styles/layout';

import { ProfileCard } from './ProfileCard';
import type { ProfileSwitch } from './useProfileSwitch';

export function ProfileList({
  switching: { run, problem },
}: {
  switching: ProfileSwitch;
}): ReactNode {
  const online = useConnection((state) => state.online);
  const active = useActiveProfile();
  const others = useProfiles((state) => state.profiles).filter((profile) => profile !== active);
  const refusedOffline = problem?.message === MESSAGES.switchNeedsConnection;

  return (
    <View style={styles.list}>
      {active && <ProfileCard profile={active} />}
      {!online && others.length > 0 && (
        <Notice
          tone={refusedOffline ? 'danger' : 'neutral'}
          icon="wifi-off"
          title={MESSAGES.switchNeedsConnection}
        />
      )}
      {!refusedOffline && <ProblemNotice problem={problem} />}
      {others.map((profile) => (
        <ProfileCard key={profile.id} profile={profile} onSwitch={() => run(profile.id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
