import type { ReactNode } from 'react';

import type { StackProps } from '@/components/routes';
import { useWorkspace } from '@/context/WorkspaceContext';

import { AssetFinder } from './AssetFinder';

export function FindAssetScreen({ navigation, route }: StackProps<'FindAsset'>): ReactNode {
  const workspace = useWorkspace();
  return (
    <AssetFinder
      title="Find asset"
      scan={route.params?.scan}
      onClose={navigation.goBack}
      onAsset={({ id }) => {
        // A full disk must not keep anyone from reading about an asset.
        workspace.rememberAsset(id).catch(() => undefined);
        navigation.replace('Asset', { assetId: id });
      }}
    />
  );
}
