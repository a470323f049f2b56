import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { formatMoment } from '@/components/ui/format';
import { IconBox } from '@/components/ui/IconBox';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { Comment } from '@/components/Workflow/Comment';
import { StateTag } from '@/components/Workflow/StateTag';
import { themedStyles } from '@/context/ThemeContext';
import type { Application } from '@/models/application';
import { changesBetween } from '@/models/history';
import type { EntryVersion } from '@/models/protocol';
import { SPACE } from '@/styles/layout';

import { FieldChangeLine } from './FieldChangeLine';

const MARK = 40;

interface Props {
  application: Application;
  version: EntryVersion;
  previous: EntryVersion | undefined;
  now: number;
}

export function HistoryStep({ application, version, previous, now }: Props): ReactNode {
  const styles = useStyles();
  const { transition, workflowState } = version;
  const written = previous
    ? ({ icon: 'edit-3', title: 'Edited' } as const)
    : ({ icon: 'plus', title: 'Created' } as const);

  return (
    <View role="article">
      <Card style={styles.card}>
        <View style={styles.top}>
          <IconBox
            icon={transition ? 'flag' : written.icon}
            tone={transition ? 'success' : undefined}
            size={MARK}
          />
          <View style={styles.words}>
            <TitleLine title={transition?.label ?? written.title}>
              {(!!transition || !previous) && (
                <StateTag application={application} state={workflowState} />
              )}
            </TitleLine>
            <Text variant="small" color="secondary">
              {version.by.displayName}
            </Text>
          </View>
        </View>
        {!!transition?.comment && <Comment text={transition.comment} />}
        {changesBetween(application, previous?.values ?? {}, version.values).map((change) => (
          <FieldChangeLine key={change.field.key} change={change} isFirstValue={!previous} />
        ))}
        <View style={styles.times}>
          <Text variant="caption" color="secondary">
            Captured {formatMoment(version.capturedAt, now)}
          </Text>
          <Text variant="caption" color="secondary">
            Received {formatMoment(version.receivedAt, now)}
          </Text>
        </View>
      </Card>
      {previous && <View style={styles.thread} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.md },
  top: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  // Runs from under the mark, through the list's gap, to the step before.
  thread: {
    width: SPACE.xxs,
    height: SPACE.lg,
    marginLeft: SPACE.lg + MARK / 2,
    marginBottom: -SPACE.sm,
    backgroundColor: colors.inputBorder,
  },
}));
