import { startTransition, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps, type ViewProps } from 'react-native';

const SCREENS_ABOVE = 2;
const SCREENS_BELOW = 4;

interface Page {
  /** Set for a page far from view, which only has to hold its place. */
  restingHeight: number | undefined;
  onLayout: ViewProps['onLayout'];
}

interface PageWindow {
  pages: Page[];
  onScroll: ScrollViewProps['onScroll'];
}

/**
 * Which pages of a long scroll to draw. They are added in order as the view nears them, or up to
 * `wanted`, so every position is measured. A `FlatList` has to guess, and drops its rows' state.
 */
export function usePageWindow(count: number, wanted: number): PageWindow {
  const screen = useWindowDimensions().height;
  const [heights, setHeights] = useState<Partial<Record<number, number>>>({});
  const [offset, setOffset] = useState(0);

  const pages: Page[] = [];
  for (let index = 0, top = 0; index < count; index++) {
    const height = heights[index];
    const farBelow = top > offset + SCREENS_BELOW * screen;
    const farAbove = top + (height ?? 0) < offset - SCREENS_ABOVE * screen;
    if (height === undefined && farBelow && index > wanted) break;
    pages.push({
      restingHeight: (farAbove || farBelow) && index !== wanted ? height : undefined,
      onLayout({ nativeEvent: { layout } }) {
        // What is out of display has no width, and its height means nothing.
        if (layout.width > 0)
          startTransition(() => setHeights((known) => ({ ...known, [index]: layout.height })));
      },
    });
    if (height === undefined) break;
    top += height;
  }

  return {
    pages,
    onScroll: ({ nativeEvent }) =>
      setOffset(Math.floor(nativeEvent.contentOffset.y / screen) * screen),
  };
}
