import { useEffect, useState } from 'react';

/** Follows `value`, with at most one change per `intervalMs`. The last change of an interval applies at its end. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttled, setThrottled] = useState({ value, changedAtMs: 0 });

  useEffect(() => {
    if (value === throttled.value) return;
    // The upper bound applies after the clock was set back.
    const delayMs = Math.max(0, Math.min(intervalMs, throttled.changedAtMs + intervalMs - Date.now()));
    const timer = setTimeout(() => setThrottled({ value, changedAtMs: Date.now() }), delayMs);
    return () => clearTimeout(timer);
  }, [value, intervalMs, throttled]);

  return throttled.value;
}
