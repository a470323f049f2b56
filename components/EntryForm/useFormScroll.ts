import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACE } from '@/styles/layout';

interface FormScroll {
  scroll: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  /** Brings a view to the top. */
  scrollTo(view: View): void;
  /** Scrolls on just far enough to show a view's lower edge. */
  reveal(view: View): void;
  noteViewport(part: { offset?: number; height?: number }): void;
}

export function useFormScroll(): FormScroll {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  const scrollTo = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: top - SPACE.lg, animated: false }),
    );
  }, []);

  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const { offset, height: room } = viewport.current;
      const y = top + height + SPACE.lg - room;
      // More than a screen away, the user has gone on to another field.
      if (y > offset && y < offset + room) scroll.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return {
    scroll,
    content,
    scrollTo,
    reveal,
    noteViewport: (part) => void Object.assign(viewport.current, part),
  };
}
