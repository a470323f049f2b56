// The package's index would ship every icon font.
import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/styles/colors';

import { OWN_GLYPHS } from './glyphs';

type OwnGlyph = keyof typeof OWN_GLYPHS;
export type IconName = keyof typeof Feather.glyphMap | OwnGlyph;

export const ICON_FONT = Feather.font;

function isOwnGlyph(name: string): name is OwnGlyph {
  return Object.hasOwn(OWN_GLYPHS, name);
}

/** The icon for a name that a server gave, which may be one that we lack. */
export function iconNamed(name: string): IconName {
  return isOwnGlyph(name) || Object.hasOwn(Feather.glyphMap, name)
    ? (name as IconName)
    : 'file-text';
}

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      {isOwnGlyph(name) ? (
        <Svg
          width={size}
          height={size}
          viewBox="0 0 24 24"
          fill="none"
          stroke={ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {OWN_GLYPHS[name]}
        </Svg>
      ) : (
        <Feather name={name} size={size} color={ink} />
      )}
    </View>
  );
}
