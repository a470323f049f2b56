import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { WelcomeFrame } from '@/components/ui/WelcomeFrame';
import type { Problem } from '@/models/problem';

interface Props {
  problem: Problem;
  onRetry(): void;
}

export function RecoveryScreen({ problem, onRetry }: Props): ReactNode {
  return (
    <WelcomeFrame subtitle="The app had to stop">
      <ProblemNotice problem={problem} />
      <Text color="secondary">
        Your drafts and saved entries are still on this phone. If this happens again, show this
        screen to your administrator, and do not remove the app.
      </Text>
      <Button label="Try again" onPress={onRetry} />
    </WelcomeFrame>
  );
}
