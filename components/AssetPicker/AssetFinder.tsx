import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { formatCount } from '@/components/ui/format';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAction } from '@/components/ui/useAction';
import { useGaugebook } from '@/context/GaugebookContext';
import { useQuery } from '@/context/useQuery';
import { useWorkspace } from '@/context/WorkspaceContext';
import { countAssets } from '@/db/assets';
import type { Asset } from '@/models/asset';
import { COLUMN, SPACE } from '@/styles/layout';

import { AssetResults } from './AssetResults';
import { scannedAsset } from './scannedAsset';
import { ScanPanel } from './ScanPanel';

export interface AssetFinderProps {
  /** Starts with the camera in place of the keyboard. */
  scan?: boolean;
  /** A `Problem` thrown here is shown, and the search goes on. */
  onAsset(asset: Asset): void | Promise<void>;
  onClose(): void;
}

/** A whole screen for finding an asset, by typing or by its tag. */
export function AssetFinder({
  title,
  scan = false,
  onAsset,
  onClose,
}: AssetFinderProps & { title: string }): ReactNode {
  const { device } = useGaugebook();
  const { db } = useWorkspace();
  const [scanning, setScanning] = useState(scan);
  const [typed, setTyped] = useState('');
  const { data: count } = useQuery(countAssets);

  async function chooseByCode(code: string): Promise<void> {
    await onAsset(await db.read((sql) => scannedAsset(sql, code)));
    device.vibrate('success');
  }
  const choose = useAction(
    async (found: Asset | string) =>
      typeof found === 'string' ? chooseByCode(found) : onAsset(found),
    () => device.vibrate('error'),
  );

  function showCamera(shown: boolean): void {
    if (shown) Keyboard.dismiss();
    setScanning(shown);
    choose.clearProblem();
  }

  return (
    <Screen>
      <Header
        overlapped
        pinned
        title={title}
        subtitle={count === undefined ? 'On this phone' : `${formatCount(count)} on this phone`}
        onClose={onClose}
        actions={
          <IconButton
            variant="header"
            icon={scanning ? 'list' : 'scan'}
            label={scanning ? 'Show the list' : 'Scan a tag'}
            onPress={() => showCamera(!scanning)}
          />
        }
      />
      <View style={styles.top}>
        <Card style={styles.search}>
          <SearchField
            label="Search code, name or area"
            autoFocus={!scan}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              showCamera(false);
            }}
          />
        </Card>
        <ProblemNotice problem={choose.problem} />
      </View>
      {scanning ? (
        <ScanPanel onCode={choose.run} />
      ) : (
        <AssetResults query={typed.trim()} onAsset={choose.run} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { ...COLUMN, gap: SPACE.sm },
  search: { padding: SPACE.md },
});
