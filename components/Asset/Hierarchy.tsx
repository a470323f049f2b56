import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/context/ThemeContext';
import type { Asset } from '@/models/asset';
import { SPACE } from '@/styles/layout';

import type { AssetPage } from './useAssetPage';

function Relatives({ title, assets }: { title: string; assets: Asset[] }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  if (assets.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Text variant="section" color="secondary" style={styles.title}>
        {title}
      </Text>
      {assets.map(({ id, code, name }, index) => (
        <Touchable
          key={id}
          onPress={() => navigation.push('Asset', { assetId: id })}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <View style={styles.words}>
            <Text variant="label">{code}</Text>
            {name !== code && (
              <Text variant="caption" color="secondary" numberOfLines={2}>
                {name}
              </Text>
            )}
          </View>
          <Icon name="chevron-right" color="secondary" />
        </Touchable>
      ))}
    </View>
  );
}

interface Props {
  page: AssetPage;
  onShowMore(): void;
}

export function Hierarchy({
  page: { ancestors, children, hasMoreChildren },
  onShowMore,
}: Props): ReactNode {
  const styles = useStyles();
  if (ancestors.length + children.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Relatives title="Part of" assets={ancestors} />
      <Relatives title="Contains" assets={children} />
      {hasMoreChildren && (
        <Button
          label="Show more"
          icon="chevron-down"
          variant="plain"
          compact
          onPress={onShowMore}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: SPACE.xs },
  title: { paddingTop: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  words: { flex: 1 },
}));
