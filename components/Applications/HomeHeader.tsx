import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ConnectionLine } from '@/components/ui/ConnectionLine';
import { HeaderBand, HeaderText } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useActiveProfile, useConnection } from '@/context/GaugebookContext';
import { SIZE, SPACE } from '@/styles/layout';

import { ProfileMenu } from './ProfileMenu';

export function HomeHeader({ now }: { now: number }): ReactNode {
  const name = useActiveProfile()?.displayName ?? '';
  const organisation = useConnection(({ server }) => server?.organisation);
  const sync = useSyncNow();
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <HeaderBand overlapped>
      <View style={styles.row}>
        <Touchable onPress={() => setMenuOpen(true)} style={[styles.row, styles.fill]}>
          <Avatar name={name} size={SIZE.control} variant="header" />
          <View style={styles.fill}>
            <HeaderText variant="small" numberOfLines={1}>
              {organisation}
            </HeaderText>
            <View style={styles.name}>
              <HeaderText variant="heading" numberOfLines={1}>
                {name}
              </HeaderText>
              <View role="img" aria-label="Profile menu" collapsable={false}>
                <Icon name="chevron-down" size={18} color="onBrand" />
              </View>
            </View>
          </View>
        </Touchable>
        <IconButton variant="header" icon="refresh-cw" label="Sync now" onPress={sync.run} />
      </View>
      <ConnectionLine now={now} />
      {menuOpen && <ProfileMenu onClose={() => setMenuOpen(false)} />}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
});
