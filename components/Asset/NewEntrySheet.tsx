import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, iconNamed } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCreationBlock } from '@/components/EntryList/useCreationBlock';
import type { Application } from '@/models/application';
import { SPACE } from '@/styles/layout';

interface Props {
  assetCode: string;
  applications: Application[];
  onChoose(application: Application): void;
  onClose(): void;
}

function Option({
  application,
  onChoose,
}: { application: Application } & Pick<Props, 'onChoose'>): ReactNode {
  const block = useCreationBlock(application);
  return (
    <Card dense onPress={block ? undefined : () => onChoose(application)} style={styles.option}>
      <IconBox icon={iconNamed(application.icon)} tone={block ? 'neutral' : undefined} />
      <View style={styles.words}>
        <Text variant="strong" color={block ? 'secondary' : 'text'}>
          {application.name}
        </Text>
        {!!block && (
          <Text variant="caption" color="warning">
            {block}
          </Text>
        )}
      </View>
      {!block && <Icon name="chevron-right" color="secondary" />}
    </Card>
  );
}

export function NewEntrySheet({ assetCode, applications, onChoose, onClose }: Props): ReactNode {
  return (
    <Sheet title={`New entry for ${assetCode}`} onClose={onClose}>
      {applications.map((application) => (
        <Option key={application.id} application={application} onChoose={onChoose} />
      ))}
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  words: { flex: 1 },
});
