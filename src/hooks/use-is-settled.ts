import { useEffect, useState } from 'react';

/** Longer than the gap between the two taps of a double tap. */
const SETTLE_DELAY_MS = 400;

/** False for SETTLE_DELAY_MS after `value` changes, so that a second tap cannot answer an unseen question. */
export function useIsSettled(value: number): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (value === settledValue) return undefined;
    const timer = setTimeout(() => setSettledValue(value), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue]);
  return value === settledValue;
}
