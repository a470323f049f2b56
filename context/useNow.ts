import { useEffect, useState } from 'react';

import { SECOND } from '@/models/time';

import { useGaugebook } from './GaugebookContext';

/** The time, fresh enough for "2 min ago". */
export function useNow(): number {
  const { clock } = useGaugebook();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(15 * SECOND, () => setNow(clock.now())), [clock, now]);
  return now;
}
