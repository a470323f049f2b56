import { useAction, type Action } from '@/components/ui/useAction';
import { useGaugebook } from '@/context/GaugebookContext';

export type ProfileSwitch = Action<[profileId: string]>;

export function useProfileSwitch(askToSignIn: (profileId: string) => void): ProfileSwitch {
  const { accounts } = useGaugebook();
  return useAction(async (profileId: string) => {
    if ((await accounts.switchTo(profileId)) === 'needsSignIn') askToSignIn(profileId);
  });
}
