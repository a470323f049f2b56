import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ScreenScroll } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { fieldsCovering, shownFields } from '@/models/form';
import { SPACE } from '@/styles/layout';

import { FieldRow } from './FieldRow';
import { useFormStore, useOpenForm } from './FormContext';

const FIRST_SCREENFUL = 12;
const LATER_BATCH = 8;

/** A long form opens with its first screenful, and draws the rest between keystrokes. */
function useDrawnCount(total: number): number {
  const [count, setCount] = useState(FIRST_SCREENFUL);
  useEffect(() => {
    if (count < total) startTransition(() => setCount(count + LATER_BATCH));
  }, [count, total]);
  return count;
}

interface Props {
  readOnly: boolean;
  /** Above the fields. */
  children: ReactNode;
}

export function FieldList({ readOnly, children }: Props): ReactNode {
  const { application, values } = useOpenForm().editor;
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const all = useMemo(() => fieldsCovering(application, values), [application, values]);
  const shown = new Set(
    useFormStore(
      useShallow(({ inputs }) => shownFields(application, inputs).map(({ key }) => key)),
    ),
  );
  const drawn = useDrawnCount(all.length);
  const fields = all
    .slice(0, drawn)
    .filter(({ key, type }) => shown.has(key) || type === 'removed');

  const scrollTo = useCallback((row: View) => {
    if (!content.current) return;
    row.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: top, animated: false }),
    );
  }, []);

  return (
    <ScreenScroll ref={scroll} contentContainerStyle={styles.scroll}>
      <View ref={content} collapsable={false} style={styles.fields}>
        {children}
        {fields.map((field, index) => (
          <FieldRow
            key={field.key}
            field={field}
            startsSection={field.section !== fields[index - 1]?.section}
            readOnly={readOnly}
            scrollTo={scrollTo}
          />
        ))}
        {drawn < all.length && <Skeleton rows={1} />}
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  scroll: { paddingTop: SPACE.lg },
  fields: { gap: SPACE.lg },
});
