import type { View } from 'react-native';

/** Names the dialog around a view, where a library opens one and takes no name for it. */
export function nameDialog(inside: View | null, name: string): void {
  if (inside instanceof Element) inside.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
