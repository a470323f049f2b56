import type { ReactNode } from 'react';

import { countOf, formatCount } from './format';
import { Tag } from './Tag';

interface Props {
  count: number;
  /** What is counted, where that is not readings. */
  noun?: string;
}

export function OutOfRangeTag({ count, noun }: Props): ReactNode {
  if (count === 0) return null;
  const counted = noun ? countOf(count, noun) : formatCount(count);
  return <Tag tone="warning" icon="alert-triangle" label={`${counted} out of range`} />;
}
