import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/context/ThemeContext';
import { useQuery } from '@/context/useQuery';
import { ancestorsOf, childrenOf } from '@/db/assets';
import type { Asset } from '@/models/asset';
import { SPACE } from '@/styles/layout';

const FIRST_CHILDREN = 4;
const MORE_CHILDREN = 40;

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
          <Text variant="small" color="secondary" numberOfLines={3} style={styles.words}>
            <Text variant="label">{code}</Text>
            {name !== code && `  ${name}`}
          </Text>
          <Icon name="chevron-right" color="secondary" />
        </Touchable>
      ))}
    </View>
  );
}

export function Hierarchy({ assetId }: { assetId: string }): ReactNode {
  const styles = useStyles();
  const [limit, setLimit] = useState(FIRST_CHILDREN);
  const { data, problem } = useQuery(
    async (sql) => {
      const children = await childrenOf(sql, assetId, limit + 1);
      return {
        ancestors: await ancestorsOf(sql, assetId),
        children: children.slice(0, limit),
        more: children.length > limit,
      };
    },
    [assetId, limit],
    { keepPrevious: true },
  );
  if (!data) return <ProblemNotice problem={problem} />;
  if (data.ancestors.length + data.children.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Relatives title="Part of" assets={data.ancestors} />
      <Relatives title="Contains" assets={data.children} />
      {data.more && (
        <Button
          label="Show more"
          icon="chevron-down"
          variant="plain"
          compact
          onPress={() => setLimit(limit + MORE_CHILDREN)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: SPACE.xs },
  title: { paddingTop: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  words: { flex: 1 },
}));
