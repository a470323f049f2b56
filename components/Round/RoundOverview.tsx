import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FirstDownloadNotice } from '@/components/ui/FirstDownloadNotice';
import { countOf, formatCount } from '@/components/ui/format';
import { Notice } from '@/components/ui/Notice';
import { OutOfRangeTag } from '@/components/ui/OutOfRangeTag';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import type { RoundProgress } from '@/db/rounds';
import { SPACE } from '@/styles/layout';

import { RoundSummary } from './RoundSummary';

const CODES_NAMED = 5;

function nameSome(codes: string[]): string {
  const named = codes.slice(0, CODES_NAMED).join(', ');
  const others = codes.length - CODES_NAMED;
  return others > 0 ? `${named} and ${formatCount(others)} more` : named;
}

export function RoundOverview({
  progress,
  now,
}: {
  progress: RoundProgress;
  now: number;
}): ReactNode {
  const { stops, done, unavailable } = progress;
  const skipped = stops.filter((stop) => stop.skipReason).length;
  const flagged = stops.filter((stop) => stop.entry?.outOfRange).length;
  const complete = done > 0 && done === stops.length;
  return (
    <Card style={styles.card}>
      <RoundSummary
        title={complete ? 'Round complete' : 'Stops done'}
        progress={progress}
        now={now}
      />
      <FirstDownloadNotice />
      {skipped + flagged > 0 && (
        <TagRow>
          <OutOfRangeTag count={flagged} noun="stop" />
          {skipped > 0 && <Tag icon="skip-forward" label={`${formatCount(skipped)} skipped`} />}
        </TagRow>
      )}
      {unavailable.length > 0 && (
        <Notice
          title={`${countOf(unavailable.length, 'stop')} left out`}
          detail={`Retired, unknown or outside your areas: ${nameSome(unavailable)}.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
