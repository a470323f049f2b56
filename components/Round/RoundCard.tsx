import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNow } from '@/context/useNow';
import type { Round } from '@/models/application';
import { toSentence } from '@/models/problem';
import { SPACE } from '@/styles/layout';

import { RoundSummary } from './RoundSummary';
import { useRoundProgress } from './useRoundProgress';

interface Props {
  applicationId: string;
  round: Round;
}

export function RoundCard({ applicationId, round }: Props): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const { data: progress, problem, retry } = useRoundProgress(applicationId, round, now);
  if (problem) {
    return (
      <Notice tone="danger" title={`${round.name} could not be read`} detail={toSentence(problem)}>
        <Button label="Try again" variant="soft" compact onPress={retry} />
      </Notice>
    );
  }
  if (!progress) return <Skeleton rows={1} />;
  // A round that lies wholly outside this user's areas is not theirs to walk.
  if (progress.stops.length === 0) return null;
  return (
    <Card
      dense
      onPress={() => navigation.navigate('Round', { applicationId, round: round.name })}
      style={styles.card}
    >
      <RoundSummary title={round.name} progress={progress} now={now} />
      <Icon name="chevron-right" color="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
