import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StackProps } from '@/components/routes';
import { ErrorState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/styles/layout';

import { EntryForm } from './EntryForm';
import { FormContext } from './FormContext';
import { useFormOpening } from './useFormOpening';

export function EntryFormScreen({ navigation, route }: StackProps<'EntryForm'>): ReactNode {
  const { form, problem, retry, ...reopening } = useFormOpening(route.params);
  if (form) {
    return (
      <FormContext key={form.serial} value={form}>
        <EntryForm {...reopening} />
      </FormContext>
    );
  }
  return (
    <Screen>
      <Header title={route.params.entryId ? 'Entry' : 'New entry'} onBack={navigation.goBack} />
      <ScreenScroll contentContainerStyle={styles.content}>
        {problem ? <ErrorState problem={problem} onRetry={retry} /> : <Skeleton />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.lg } });
