import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { percentOf } from '@/components/ui/format';
import { Icon } from '@/components/ui/Icon';
import type { TagProps } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import type { MediaItem } from '@/models/values';
import { tintOf } from '@/styles/colors';
import { RADIUS, SPACE } from '@/styles/layout';

import { KINDS, TILE_SIZE } from './kinds';
import { MediaViewer } from './MediaViewer';
import { Photo } from './Photo';
import { useMediaFile, type FileState } from './useMediaFile';

const STATES: Record<FileState, Required<TagProps>> = {
  pending: { label: 'Pending', icon: 'clock', tone: 'warning' },
  uploading: { label: 'Uploading', icon: 'upload', tone: 'warning' },
  done: { label: 'Uploaded', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
  remote: { label: 'Download', icon: 'download', tone: 'neutral' },
  downloading: { label: 'Loading', icon: 'download', tone: 'neutral' },
  missing: { label: 'Missing', icon: 'alert-circle', tone: 'danger' },
};

interface Props {
  entryId: string;
  item: MediaItem;
  name: string;
  onRemove?(): void;
}

export function MediaTile({ entryId, item, name, onRemove }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const file = useMediaFile(entryId, item);
  const [viewing, setViewing] = useState(false);
  const state = file.state && STATES[file.state];

  function view(): void {
    setViewing(true);
    if (file.state === 'remote') void file.download.run();
  }

  if (!state) return <View style={styles.tile} />;
  return (
    <>
      <Touchable aria-label={`${name}, ${state.label}`} onPress={view} style={styles.tile}>
        <View aria-hidden style={styles.picture}>
          {file.uri && item.kind === 'photo' ? (
            <Photo uri={file.uri} name={name} fit="cover" />
          ) : (
            <Icon
              name={file.uri ? 'play-circle' : KINDS[item.kind].icon}
              size={28}
              color="secondary"
            />
          )}
          {file.fraction !== null && (
            <View style={[styles.progress, { width: `${percentOf(file.fraction, 1)}%` }]} />
          )}
        </View>
        <View style={[styles.state, { backgroundColor: colors[tintOf(state.tone)] }]}>
          <Icon name={state.icon} size={13} color={state.tone} />
          <Text variant="tag" color={state.tone}>
            {state.label}
          </Text>
        </View>
      </Touchable>
      {viewing && (
        <MediaViewer
          item={item}
          name={name}
          file={file}
          onRemove={onRemove}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.box,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: SPACE.xs,
    backgroundColor: colors.accent,
  },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
  },
}));
