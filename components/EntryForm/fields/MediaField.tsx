import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CameraRefusedNotice } from '@/components/ui/CameraRefusedNotice';
import { Icon } from '@/components/ui/Icon';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/context/ThemeContext';
import { mediaIn } from '@/models/media';
import { RADIUS, SPACE } from '@/styles/layout';

import { useOpenForm } from '../FormContext';
import { CapturePreview } from '../media/CapturePreview';
import { KINDS, TILE_SIZE } from '../media/kinds';
import { MediaTiles } from '../media/MediaTiles';
import { useCapture } from '../media/useCapture';
import { Revealed } from '../Revealed';
import { LockedValue } from './LockedValue';
import type { FieldProps } from './types';

export function MediaField(props: FieldProps): ReactNode {
  const { field, value, readOnly, onChange } = props;
  const styles = useStyles();
  const { entryId } = useOpenForm().editor;
  const camera = useCapture(props);
  const items = mediaIn({ value });

  if (readOnly && items.length === 0) return <LockedValue field={field} value={value} />;
  return (
    <>
      <View role="group" aria-label={field.label} style={styles.tiles}>
        <MediaTiles entryId={entryId} items={items} onChange={readOnly ? undefined : onChange} />
        {!readOnly &&
          (['photo', 'video'] as const).map((kind) => (
            <Touchable
              key={kind}
              aria-label={KINDS[kind].label}
              onPress={() => camera.take(kind)}
              style={styles.add}
            >
              <Icon name={KINDS[kind].icon} size={22} color="accent" />
              <Text variant="tag" color="accent">
                {KINDS[kind].label}
              </Text>
            </Touchable>
          ))}
      </View>
      {camera.setback === 'denied' && (
        <Revealed>
          <CameraRefusedNotice />
        </Revealed>
      )}
      {camera.setback === 'interrupted' && (
        <Notice
          tone="warning"
          icon="camera"
          title="The app closed while the camera was open"
          detail="Everything that you typed is here. Take the photo or video again."
        />
      )}
      {camera.preview ? (
        <CapturePreview capture={camera.preview} camera={camera} />
      ) : (
        camera.problem && (
          <Revealed>
            <ProblemNotice problem={camera.problem} />
          </Revealed>
        )
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  add: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.box,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
