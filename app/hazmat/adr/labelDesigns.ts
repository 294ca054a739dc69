import type { Schemas } from '@/types/api';

export const LABEL_COLORS = {
  black: '#111111',
  white: '#ffffff',
  red: '#d8232a',
  orange: '#f7941d',
  yellow: '#ffd500',
  green: '#00843d',
  blue: '#005eb8',
};

const { black, white, red, orange, yellow, green, blue } = LABEL_COLORS;

// All paths are in a 100 × 100 view box whose edge midpoints are the diamond's corners.
export const DIAMOND_PATH = 'M50 0 100 50 50 100 0 50Z';
const UPPER_HALF = 'M50 0 100 50H0Z';
const LOWER_HALF = 'M50 100 100 50H0Z';

function buildCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

/** Seven vertical stripes, each from the diamond's upper edge down to `getBottom(x)`. */
function buildStripes(getBottom: (x: number) => number): string {
  const stripes = [11, 23, 35, 47, 59, 71, 83].map((left) => {
    const right = left + 6;
    return `M${left} ${Math.abs(left - 50)} ${right} ${Math.abs(right - 50)} ${right} ${getBottom(right)} ${left} ${getBottom(left)}Z`;
  });
  return stripes.join('');
}

const FLAME =
  'M50 14c1 7 6 9 6 16 2-1 3-3 3-5 6 8 3 17-5 18 2-4-1-7-4-11-3 4-6 7-4 11-8-1-11-9-6-17 0 3 1 4 3 5-1-7 5-10 7-17ZM37 45h26v3H37Z';
const OXIDIZER = `M50 13c1 5 5 6 5 11l3-3c3 5 2 9 0 12-4-6-12-6-16 0-2-3-3-7 0-12l3 3c0-5 4-6 5-11Z${buildCircle(50, 38, 8)}${buildCircle(50, 38, 5)}M37 46h26v3H37Z`;
const EXPLOSION = 'M50 16l3 11 9-6-4 10 12 1-10 5 7 8-11-3-6 8-4-8-12 3 7-8-11-5 12-1-4-10 9 6Z';
const CYLINDER = 'M33 36l24-8c4-1 6 0 7 2l5-1 1 4-4 2c0 3-2 4-5 5l-24 8Z';
const SKULL = `M45 37v-4c-8-5-5-17 5-17s13 12 5 17v4Z${buildCircle(46, 26, 2.6)}${buildCircle(54, 26, 2.6)}M35 36l15 5 15-5 1 3-11 4 11 4-1 3-15-5-15 5-1-3 11-4-11-4Z`;
const BIOHAZARD = [
  [50, 27],
  [43, 39],
  [57, 39],
]
  .map(([x = 0, y = 0]) => buildCircle(x, y, 9) + buildCircle(x, y, 6.5))
  .join('');
const TREFOIL = `${buildCircle(50, 34, 2.5)}M46 34H36a14 14 0 0 1 7-12l5 8.5ZM54 34h10a14 14 0 0 0-7-12l-5 8.5ZM48 37.5l-5 8.5a14 14 0 0 0 14 0l-5-8.5Z`;
const CORROSION = `M34 25l13 3-1 4-13-3ZM66 25l-13 3 1 4 13-3Z${buildCircle(43, 37, 2)}${buildCircle(57, 37, 2)}M24 42h15l3 3 3-3h3v5H24ZM52 42h3l3 3 3-3h15v5H52Z`;

interface LabelDesign {
  background: string;
  /** A half or stripes, drawn over the background. */
  pattern?: { path: string; color: string };
  symbol?: string;
  symbolColor?: string;
  numberColor?: string;
}

/** Simplified hazard labels. The symbol and the number are black unless a colour is given. */
export const LABEL_DESIGNS: Record<Schemas['AdrClass'], LabelDesign> = {
  '1': { background: orange, symbol: EXPLOSION },
  '2.1': { background: red, symbol: FLAME, symbolColor: white, numberColor: white },
  '2.2': { background: green, symbol: CYLINDER, symbolColor: white, numberColor: white },
  '2.3': { background: white, symbol: SKULL },
  '3': { background: red, symbol: FLAME, symbolColor: white, numberColor: white },
  '4.1': {
    background: white,
    pattern: { path: buildStripes((x) => 100 - Math.abs(x - 50)), color: red },
    symbol: FLAME,
  },
  '4.2': { background: white, pattern: { path: LOWER_HALF, color: red }, symbol: FLAME },
  '4.3': { background: blue, symbol: FLAME, symbolColor: white, numberColor: white },
  '5.1': { background: yellow, symbol: OXIDIZER },
  '5.2': { background: yellow, pattern: { path: UPPER_HALF, color: red }, symbol: FLAME },
  '6.1': { background: white, symbol: SKULL },
  '6.2': { background: white, symbol: BIOHAZARD },
  '7': { background: white, pattern: { path: UPPER_HALF, color: yellow }, symbol: TREFOIL },
  '8': { background: white, pattern: { path: LOWER_HALF, color: black }, symbol: CORROSION, numberColor: white },
  '9': { background: white, pattern: { path: buildStripes(() => 50), color: black } },
};
