import { useEffect, useState } from 'react';

import { SECOND, systemClock as clock } from '@/models/time';

/** The time, fresh enough for "2 min ago". */
export function useNow(): number {
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(15 * SECOND, () => setNow(clock.now())), [now]);
  return now;
}
