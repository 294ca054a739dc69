export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

/** In points. A tap, or a finger that trembles in place, spans less. */
const MIN_STROKE_SPAN = 24;

/** Whether any stroke reaches far enough from its first point to be deliberate. */
export function hasDeliberateStroke(strokes: Stroke[]): boolean {
  return strokes.some(
    ([start, ...points]) => start && points.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) >= MIN_STROKE_SPAN),
  );
}

/** SVG path data. The first point is repeated, so that a single point is drawn as a dot. */
export function formatStrokePath(stroke: Stroke): string {
  const coordinates = stroke.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0]} L${coordinates.join(' L')}`;
}
