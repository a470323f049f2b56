import type { IconName } from '@/components/ui/Icon';
import type { MediaKind } from '@/models/values';

export const KINDS: Record<MediaKind, { label: string; icon: IconName }> = {
  photo: { label: 'Photo', icon: 'camera' },
  video: { label: 'Video', icon: 'video' },
};

/** Three fit across the narrowest phone. */
export const TILE_SIZE = 90;
