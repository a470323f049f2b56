import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { formatSpan } from '@/components/ui/format';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useConnection, useGaugebook } from '@/context/GaugebookContext';
import { themedStyles } from '@/context/ThemeContext';
import { isClockWrong, isLicensed } from '@/models/appState';
import { MESSAGES } from '@/models/messages';
import { MINUTE } from '@/models/time';

import { Banner } from './Banner';

/** What holds for the whole app, above whichever screen is showing. */
export function Banners({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { device, flushForms } = useGaugebook();
  const connection = useConnection((state) => state);
  const [update, setUpdate] = useState<{ restart(): void }>();
  useEffect(() => device.watchUpdates((restart) => setUpdate({ restart })), [device]);
  const restart = useAction(async () => {
    await flushForms();
    update?.restart();
  }, showProblem);

  const { server, otherServer, clockOffsetMs } = connection;
  const unlicensed = server !== null && !isLicensed(connection);
  const clockWrong = isClockWrong(connection);
  const clockError = formatSpan(Math.round(Math.abs(clockOffsetMs) / MINUTE) * MINUTE);

  return (
    <View style={styles.window}>
      {(unlicensed || otherServer || clockWrong || update) && (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.banners}>
          {unlicensed && (
            <Banner
              icon="lock"
              title={MESSAGES.licenceInvalid}
              detail="Read-only until your administrator renews it. Unsent work is kept."
            />
          )}
          {otherServer && (
            <Banner
              icon="server"
              title="A different server is at this address"
              detail="Nothing is sent to it. Tell your administrator."
            />
          )}
          {clockWrong && (
            <Banner
              icon="clock"
              title={`This phone’s clock is ${clockError} ${clockOffsetMs > 0 ? 'behind' : 'ahead'}`}
              detail="Correct it, or entries get the wrong time."
            />
          )}
          {update && (
            <Banner icon="download" title="An update is ready" detail="Your drafts are kept.">
              <Button
                label="Restart"
                variant="soft"
                compact
                busy={restart.busy}
                onPress={restart.run}
              />
            </Banner>
          )}
        </SafeAreaView>
      )}
      {/* Measured afresh, since a banner takes the status bar's space. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.page },
  banners: { backgroundColor: colors.banner },
}));
