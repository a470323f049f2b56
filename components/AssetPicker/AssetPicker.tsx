import type { ReactNode } from 'react';

import { Overlay } from '@/components/ui/Overlay';

import { AssetFinder, type AssetFinderProps } from './AssetFinder';

const TITLE = 'Choose asset';

/** Open for as long as it is mounted. */
export function AssetPicker(props: AssetFinderProps): ReactNode {
  return (
    <Overlay label={TITLE} onClose={props.onClose}>
      <AssetFinder title={TITLE} {...props} />
    </Overlay>
  );
}
