export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** In points per millisecond, reached when the pointer is on the edge. */
const MAX_SCROLL_SPEED = 0.9;

export function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
}

/** Returns the index of the column under `point`, in a row of `columnCount` equal columns. */
export function getColumnIndex(row: Frame, point: Point, columnCount: number): number {
  return Math.floor(((point.x - row.x) / row.width) * columnCount);
}

/**
 * Returns the signed scroll speed for a pointer at `position` in a viewport of `length`. It is 0
 * farther than `edgeLength` from both ends.
 */
export function getScrollSpeed(position: number, length: number, edgeLength: number): number {
  const getDepth = (distance: number): number =>
    Math.min(1, Math.max(0, 1 - distance / edgeLength));
  return (getDepth(length - position) - getDepth(position)) * MAX_SCROLL_SPEED;
}
