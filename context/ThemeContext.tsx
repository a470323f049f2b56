import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { TextStore } from '@/device/types';
import { PALETTES, type Colors } from '@/styles/colors';

export type ThemeChoice = 'system' | 'light' | 'dark';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  choice: ThemeChoice;
  choose(choice: ThemeChoice): Promise<void>;
}

const SETTING = 'theme';

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: PALETTES.light,
  choice: 'system',
  choose: () => Promise.resolve(),
});

interface Props {
  settings: TextStore;
  children: ReactNode;
}

/** Shows nothing until the remembered choice is read, so that the wrong theme never flashes. */
export function ThemeProvider({ settings, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [choice, setChoice] = useState<ThemeChoice | null>(null);

  useEffect(() => {
    settings.get(SETTING).then(
      (stored) => setChoice(stored === 'light' || stored === 'dark' ? stored : 'system'),
      () => setChoice('system'),
    );
  }, [settings]);

  const theme = useMemo((): Theme | null => {
    if (!choice) return null;
    const scheme = choice === 'system' ? systemScheme : choice;
    return {
      scheme,
      colors: PALETTES[scheme],
      choice,
      choose(next) {
        setChoice(next);
        return settings.set(SETTING, next);
      },
    };
  }, [choice, settings, systemScheme]);

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each scheme, and gives the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
