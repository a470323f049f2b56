import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaKind } from '@/models/values';

import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  uri: string;
  name: string;
}

function Player({ uri, name }: Props): ReactNode {
  const player = useVideoPlayer(uri);
  return (
    <VideoView
      aria-label={name}
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

export function MediaView({ kind, ...file }: Props & { kind: MediaKind }): ReactNode {
  return kind === 'photo' ? (
    <ZoomablePhoto key={file.uri} {...file} />
  ) : (
    <Player key={file.uri} {...file} />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
