import { hasDeliberateStroke } from '@/utils/strokes';

it('accepts a line', () => {
  const line = [10, 30, 60].map((x) => ({ x, y: 20 }));

  expect(hasDeliberateStroke([line])).toBe(true);
});

it('rejects separate taps', () => {
  expect(hasDeliberateStroke([[{ x: 10, y: 10 }], [{ x: 200, y: 90 }]])).toBe(false);
});

it('rejects jitter around one point', () => {
  const jitter = Array.from({ length: 200 }, (_value, index) => ({ x: 50 + (index % 3), y: 50 + (index % 2) }));

  expect(hasDeliberateStroke([jitter])).toBe(false);
});
