import type { ReactNode } from 'react';

import type { AssetFinderProps } from './AssetFinder';
import { AssetPicker } from './AssetPicker';

/** The picker, opened on its camera. */
export function AssetScanner(props: Omit<AssetFinderProps, 'scan'>): ReactNode {
  return <AssetPicker scan {...props} />;
}
