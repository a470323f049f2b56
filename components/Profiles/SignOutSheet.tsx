import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useSettled } from '@/components/ui/useSettled';
import { useGaugebook, useSyncOf } from '@/context/GaugebookContext';
import { isLicensed, syncOf } from '@/models/appState';
import { MESSAGES } from '@/models/messages';
import { Problem } from '@/models/problem';
import type { Profile } from '@/models/profile';
import { licenceInvalid } from '@/services/connection';
import type { Stores } from '@/sync/phone';

import { describeUnsent } from './describeUnsent';

function whyStillUnsent(stores: Stores, profileId: string): Problem | null {
  const connection = stores.connection.getState();
  const { unsent, problem } = syncOf(stores.sync.getState(), profileId);
  if (unsent.queued === 0) return null;
  if (!connection.online)
    return new Problem(MESSAGES.serverUnreachable, 'Try again where there is a signal.');
  if (!isLicensed(connection)) return licenceInvalid();
  if (stores.profiles.getState().endedSessions.includes(profileId))
    return new Problem('This session has ended', 'Sign in to this profile to send its work.');
  return (
    problem ?? new Problem('Some entries could not be sent', 'This profile’s Sync tab shows why.')
  );
}

interface Props {
  profile: Profile;
  onClose(): void;
}

export function SignOutSheet({ profile, onClose }: Props): ReactNode {
  const gaugebook = useGaugebook();
  const unsent = useSyncOf(profile.id, (sync) => sync.unsent);
  const atStake = describeUnsent(unsent);
  // The second half of a double tap must not discard what the warning has only just named.
  const warned = useSettled(atStake, '') === atStake;
  const signOut = useAction((discard: boolean) =>
    gaugebook.accounts.signOut(profile.id, { discard }),
  );
  const sync = useAction(async () => {
    await gaugebook.workspace(profile.id).syncNow();
    const problem = whyStillUnsent(gaugebook.stores, profile.id);
    if (problem) throw problem;
  });

  return (
    <Sheet title={`Sign out ${profile.displayName}?`} onClose={onClose}>
      {atStake ? (
        <Notice
          tone="warning"
          title={`${atStake} would be lost`}
          detail={`This work is only on this phone.${unsent.drafts > 0 ? ' A draft is sent once it is opened and saved.' : ''}`}
        />
      ) : (
        <Text color="secondary" centred>
          Everything is synced. This profile and its data leave this phone, and signing in again
          needs a connection.
        </Text>
      )}
      <ProblemNotice problem={signOut.problem ?? (unsent.queued > 0 ? sync.problem : null)} />
      {unsent.queued > 0 && <Button label="Sync now" busy={sync.busy} onPress={sync.run} />}
      <Button
        label={atStake ? 'Discard and sign out' : 'Sign out'}
        variant={atStake ? 'dangerOutline' : 'primary'}
        busy={signOut.busy}
        disabled={!warned}
        onPress={() => signOut.run(atStake !== '')}
      />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
