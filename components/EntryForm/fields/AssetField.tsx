import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetPicker } from '@/components/AssetPicker/AssetPicker';
import { IconButton } from '@/components/ui/IconButton';
import { useQuery } from '@/context/useQuery';
import { assetById } from '@/db/assets';
import type { Asset } from '@/models/asset';
import { assetFieldOf } from '@/models/form';
import { assetValueSchema } from '@/models/values';
import { SPACE } from '@/styles/layout';

import { useOpenForm } from '../FormContext';
import { useRound } from '../useRound';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

export function AssetField({ field, value, error, readOnly, onChange }: FieldProps): ReactNode {
  const { application } = useOpenForm().editor;
  const walk = useRound();
  const round = assetFieldOf(application) === field ? walk : null;
  const [picking, setPicking] = useState<'search' | 'scan' | null>(null);
  const chosen = assetValueSchema.safeParse(value).data;
  const { data: known } = useQuery(
    async (sql) => chosen && assetById(sql, chosen.id),
    [chosen?.id],
  );
  const details = [
    chosen?.name !== chosen?.code && chosen?.name,
    known?.area,
    known?.active === false && 'Retired',
  ];

  async function choose(asset: Asset): Promise<void> {
    if (round) return round.jumpTo(asset);
    onChange(assetValueSchema.parse(asset));
    setPicking(null);
  }

  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <PickerBox
          field={field}
          error={error}
          readOnly={readOnly}
          icon={chosen || readOnly ? undefined : 'search'}
          text={chosen?.code}
          detail={[...new Set(details)].filter(Boolean).join(' · ')}
          placeholder="Choose an asset"
          onPress={() => setPicking('search')}
          onClear={round ? undefined : () => onChange(undefined)}
        />
      </View>
      {!readOnly && (
        <IconButton
          variant="box"
          icon="scan"
          label={`Scan ${field.label}`}
          onPress={() => setPicking('scan')}
        />
      )}
      {picking && (
        <AssetPicker scan={picking === 'scan'} onAsset={choose} onClose={() => setPicking(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  box: { flex: 1 },
});
