import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  uri: string;
  name: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. It is never cached on disk, where it would outlive its profile. */
export function Photo({ uri, name, fit }: Props): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={name}
      cachePolicy="none"
      contentFit={fit}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
