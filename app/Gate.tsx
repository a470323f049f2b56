import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { ConnectScreen } from '@/components/Connect/ConnectScreen';
import { OpeningSheet } from '@/components/SignIn/OpeningSheet';
import { SignInScreen } from '@/components/SignIn/SignInScreen';
import { showProblem } from '@/components/ui/toasts';
import { useConnection, useGaugebook, useProfiles } from '@/context/GaugebookContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { toProblem } from '@/models/problem';

import { Cover } from './Cover';
import { SignedInNavigator } from './SignedInNavigator';

/** Lets the user in as far as the server check and their session allow. */
export function Gate(): ReactNode {
  const { accounts } = useGaugebook();
  const connected = useConnection(({ server }) => server !== null);
  const opening = useProfiles((state) => state.opening !== null);

  useEffect(() => {
    accounts.resumeSso().catch((error: unknown) => showProblem(toProblem(error)));
  }, [accounts]);

  if (!connected) return <ConnectScreen />;
  return (
    <Cover by={opening && <OpeningSheet />} onBack={accounts.cancel}>
      <Session />
    </Cover>
  );
}

function Session(): ReactNode {
  const gaugebook = useGaugebook();
  const activeId = useProfiles((state) => state.activeId);
  const ended = useProfiles(({ endedSessions }) => endedSessions.some((id) => id === activeId));

  if (!activeId) return <SignInScreen />;
  return (
    <Cover key={activeId} by={ended && <SignInScreen />} onBack={BackHandler.exitApp}>
      <WorkspaceContext value={gaugebook.workspace(activeId)}>
        <SignedInNavigator />
      </WorkspaceContext>
    </Cover>
  );
}
