import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banners } from '@/components/Banners/Banners';
import { OpenElsewhereScreen } from '@/components/Launch/OpenElsewhereScreen';
import { RecoveryScreen } from '@/components/Launch/RecoveryScreen';
import { ICON_FONT } from '@/components/ui/Icon';
import { showProblem, ToastHost } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useGaugebook } from '@/context/GaugebookContext';
import { useTheme } from '@/context/ThemeContext';
import { FONT_FILES } from '@/styles/typography';

import { ErrorBoundary } from './ErrorBoundary';
import { Gate } from './Gate';
import type { Launch } from './launch';

export function Root({ launch }: { launch: Launch }): ReactNode {
  const { colors } = useTheme();
  const keepDrafts = useAction(useGaugebook().flushForms, showProblem);
  const relaunch = useAction(launch.attempt);
  const stage = useStore(launch.stage);
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  // Work goes on in the system's typeface if ours cannot be read.
  const waiting = stage === 'starting' || !(fontsLoaded || fontError);

  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  useEffect(() => {
    if (!waiting) hideSplash();
  }, [waiting]);

  if (waiting) return null;
  if (stage === 'openElsewhere') return <OpenElsewhereScreen />;
  return (
    <>
      <StatusBar style="light" />
      <Banners>
        <ErrorBoundary onCrash={keepDrafts.run}>
          {stage === 'ready' ? <Gate /> : <RecoveryScreen problem={stage} onRetry={relaunch.run} />}
        </ErrorBoundary>
      </Banners>
      <ToastHost />
    </>
  );
}
