import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/Screen';
import { themedStyles } from '@/context/ThemeContext';
import type { Application } from '@/models/application';
import { COLUMN, RADIUS, SPACE } from '@/styles/layout';

import { useCreationBlock } from './useCreationBlock';

/** Floats over the list. While it cannot be used, it sits in a bar with the reason. */
export function NewEntryButton({ application }: { application: Application }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { bottom } = useSafeAreaInsets();
  const block = useCreationBlock(application);
  const button = (
    <Button
      label="New entry"
      icon="plus"
      disabled={block !== null}
      style={block === null && styles.floating}
      onPress={() => navigation.navigate('EntryForm', { applicationId: application.id })}
    />
  );

  if (block === null)
    return <View style={[styles.dock, { bottom: bottom + SPACE.lg }]}>{button}</View>;
  return (
    <ScreenFooter>
      <Notice tone="warning" title={block} />
      {button}
    </ScreenFooter>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { ...COLUMN, position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  floating: {
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.round,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
}));
