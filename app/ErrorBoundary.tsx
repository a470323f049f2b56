import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from '@/components/Launch/RecoveryScreen';
import { toProblem, type Problem } from '@/models/problem';

interface State {
  problem: Problem | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { problem: null };

  static getDerivedStateFromError(error: unknown): State {
    return { problem: toProblem(error) };
  }

  override render(): ReactNode {
    const { problem } = this.state;
    if (!problem) return this.props.children;
    return <RecoveryScreen problem={problem} onRetry={() => this.setState({ problem: null })} />;
  }
}
