import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/styles/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const LONGEST_SEARCH = 100;

interface Props extends InputProps {
  /** Both its name and its placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: Props): ReactNode {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_SEARCH}
      style={styles.text}
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="secondary" />
        </View>
      }
      trailing={
        input.value !== '' && (
          <IconButton icon="x" label="Clear search" onPress={() => input.onChangeText('')} />
        )
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingStart: SPACE.lg },
  text: { paddingHorizontal: SPACE.md },
});
