import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ScreenScroll } from '@/components/ui/Screen';
import { fieldsCovering, shownFields } from '@/models/form';
import { SPACE } from '@/styles/layout';

import { FieldRow } from './FieldRow';
import { useFormStore, useOpenForm } from './FormContext';
import { RevealContext } from './Revealed';
import { useFormScroll } from './useFormScroll';
import { usePageWindow } from './usePageWindow';

/** Hidden fields count, so that showing one moves no other to another page. */
const FIELDS_PER_PAGE = 10;

interface Props {
  readOnly: boolean;
  /** Above the fields. */
  children: ReactNode;
}

export function FieldList({ readOnly, children }: Props): ReactNode {
  const { editor, spotlight } = useOpenForm();
  const { application, values } = editor;
  const { scroll, content, scrollTo, reveal, noteViewport } = useFormScroll();

  const all = useMemo(
    () =>
      fieldsCovering(application, values).map((field, index) => ({
        field,
        page: Math.floor(index / FIELDS_PER_PAGE),
      })),
    [application, values],
  );
  const shown = new Set(
    useFormStore(
      useShallow(({ inputs }) => shownFields(application, inputs).map(({ key }) => key)),
    ),
  );
  const rows = all.filter(({ field }) => shown.has(field.key) || field.type === 'removed');
  const wantedPage = useStore(
    spotlight,
    ({ key }) => all.find(({ field }) => field.key === key)?.page ?? 0,
  );
  const { pages, onScroll } = usePageWindow((all.at(-1)?.page ?? 0) + 1, wantedPage);

  const rowsByPage: ReactNode[][] = [];
  rows.forEach(({ field, page }, index) => {
    (rowsByPage[page] ??= []).push(
      <FieldRow
        key={field.key}
        field={field}
        startsSection={field.section !== rows[index - 1]?.field.section}
        readOnly={readOnly}
        scrollTo={scrollTo}
      />,
    );
  });

  return (
    <ScreenScroll
      ref={scroll}
      onLayout={({ nativeEvent }) => noteViewport({ height: nativeEvent.layout.height })}
      onScroll={(event) => {
        noteViewport({ offset: event.nativeEvent.contentOffset.y });
        onScroll?.(event);
      }}
      tabIndex={readOnly ? 0 : undefined}
    >
      <View ref={content} collapsable={false}>
        {pages.map(({ restingHeight, onLayout }, number) => (
          <View key={number} style={{ height: restingHeight }}>
            <View
              onLayout={onLayout}
              style={[
                styles.page,
                rowsByPage[number] && styles.filled,
                restingHeight !== undefined && styles.resting,
              ]}
            >
              {number === 0 && children}
              <RevealContext value={reveal}>{rowsByPage[number]}</RevealContext>
            </View>
          </View>
        ))}
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.lg },
  filled: { paddingTop: SPACE.lg },
  resting: { display: 'none' },
});
