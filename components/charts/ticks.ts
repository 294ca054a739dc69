const MAX_INTERVAL_COUNT = 4;

/** At least two ascending round values that cover `min` to `max`. */
export function calculateTicks(min: number, max: number): number[] {
  const minStep = (max - min || Math.abs(max) || 1) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.max(2, Math.ceil(max / step) - firstMultiple + 1);
  return Array.from({ length: tickCount }, (_item, index) => (firstMultiple + index) * step);
}
