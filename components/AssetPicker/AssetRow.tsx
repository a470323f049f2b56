import type { ReactNode } from 'react';
import { Text as Span, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/context/ThemeContext';
import type { Asset } from '@/models/asset';
import { SPACE } from '@/styles/layout';

import { matchRuns } from './matchRuns';

interface Props {
  asset: Asset;
  /** Highlighted where it matches. */
  query?: string;
  onPress(): void;
}

export function AssetRow({ asset, query, onPress }: Props): ReactNode {
  const styles = useStyles();
  const highlighted = (text: string): ReactNode =>
    query
      ? matchRuns(text, query).map((run, index) =>
          run.matched ? (
            <Span key={index} style={styles.match}>
              {run.text}
            </Span>
          ) : (
            run.text
          ),
        )
      : text;

  return (
    <Card dense onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{highlighted(asset.code)}</Text>
        {asset.name !== asset.code && (
          <Text variant="caption" color="secondary">
            {highlighted(asset.name)}
          </Text>
        )}
      </View>
      {!!asset.area && <Tag icon="map-pin" label={asset.area} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  match: { color: colors.success, backgroundColor: colors.successTint },
}));
