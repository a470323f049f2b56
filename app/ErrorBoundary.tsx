import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from '@/components/Launch/RecoveryScreen';
import { toProblem, type Problem } from '@/models/problem';

interface Props {
  onCrash(): void;
  children: ReactNode;
}

interface State {
  problem: Problem | null;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { problem: null };

  static getDerivedStateFromError(error: unknown): State {
    return { problem: toProblem(error) };
  }

  override componentDidCatch(): void {
    this.props.onCrash();
  }

  override render(): ReactNode {
    const { problem } = this.state;
    if (!problem) return this.props.children;
    return <RecoveryScreen problem={problem} onRetry={() => this.setState({ problem: null })} />;
  }
}
