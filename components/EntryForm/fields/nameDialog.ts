import type { View } from 'react-native';

/** A phone's screen reader starts at a dialog's first words, and needs no name for it. */
export function nameDialog(_inside: View | null, _name: string): void {}
