import type { ReactNode } from 'react';

import type { MediaItem } from '@/models/values';

import { KINDS } from './kinds';
import { MediaTile } from './MediaTile';

interface Props {
  entryId: string;
  items: MediaItem[];
  /** Absent where nothing may be removed. */
  onChange?(remaining: MediaItem[]): void;
}

export function MediaTiles({ entryId, items, onChange }: Props): ReactNode {
  return items.map((item, index) => (
    <MediaTile
      key={item.remoteKey}
      entryId={entryId}
      item={item}
      name={`${KINDS[item.kind].label} ${index + 1}`}
      onRemove={onChange && (() => onChange(items.filter((other) => other !== item)))}
    />
  ));
}
