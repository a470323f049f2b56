import { useEffect, useState } from 'react';

import { useGaugebook } from '@/context/GaugebookContext';

/** Longer than the gap within a double tap, or between the digits of one number. */
const SETTLE_MS = 500;

/** The value once it has stayed the same for a moment, and `initial` until then. */
export function useSettled<Value>(value: Value, initial: Value): Value {
  const { clock } = useGaugebook();
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    if (value !== settled) return clock.after(SETTLE_MS, () => setSettled(value));
  }, [clock, settled, value]);
  return settled;
}
