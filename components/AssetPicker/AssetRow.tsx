import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { themedStyles } from '@/context/ThemeContext';
import type { Asset } from '@/models/asset';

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
    <Card dense onPress={onPress}>
      <TitleLine title={highlighted(asset.code)}>
        {!!asset.area && <Tag icon="map-pin" label={asset.area} />}
      </TitleLine>
      {asset.name !== asset.code && (
        <Text variant="caption" color="secondary">
          {highlighted(asset.name)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  match: { color: colors.success, backgroundColor: colors.successTint },
}));
