import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

export const RevealContext = createContext<((view: View) => void) | null>(null);

/** Scrolls into view as it appears. Hidden under the footer, it would make a tap seem ignored. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) reveal?.(view.current);
  }, [reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
