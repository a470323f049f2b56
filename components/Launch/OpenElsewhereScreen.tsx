import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { WelcomeFrame } from '@/components/ui/WelcomeFrame';

export function OpenElsewhereScreen(): ReactNode {
  return (
    <WelcomeFrame subtitle="One tab at a time keeps your entries safe">
      <EmptyState
        icon="copy"
        title="Gaugebook is open in another tab"
        detail="Carry on there, or close that tab and this one takes over."
      />
    </WelcomeFrame>
  );
}
