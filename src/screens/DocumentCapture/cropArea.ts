import type { ImageFile, Rectangle } from '../../services/platform/imageProcessor';

// A crop area is a Rectangle whose edges are fractions of the image's width and height.

export const WHOLE_IMAGE: Rectangle = { left: 0, top: 0, right: 1, bottom: 1 };
/** Where the viewfinder asks the user to place the page. */
export const GUIDE_AREA: Rectangle = { left: 0.05, top: 0.05, right: 0.95, bottom: 0.95 };

const MIN_SIDE_LENGTH = 0.2;
const SHRINK_STEP = 0.025;

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = (typeof CORNERS)[number];

export function getCornerEdges(corner: Corner): ['left' | 'right', 'top' | 'bottom'] {
  return [corner.endsWith('Left') ? 'left' : 'right', corner.startsWith('top') ? 'top' : 'bottom'];
}

function moveEdge(area: Rectangle, edge: keyof Rectangle, delta: number): Rectangle {
  const ranges: Record<keyof Rectangle, [number, number]> = {
    left: [0, area.right - MIN_SIDE_LENGTH],
    top: [0, area.bottom - MIN_SIDE_LENGTH],
    right: [area.left + MIN_SIDE_LENGTH, 1],
    bottom: [area.top + MIN_SIDE_LENGTH, 1],
  };
  const [min, max] = ranges[edge];
  return { ...area, [edge]: Math.min(Math.max(area[edge] + delta, min), max) };
}

export function moveCorner(
  area: Rectangle,
  corner: Corner,
  deltaX: number,
  deltaY: number,
): Rectangle {
  const [horizontalEdge, verticalEdge] = getCornerEdges(corner);
  return moveEdge(moveEdge(area, horizontalEdge, deltaX), verticalEdge, deltaY);
}

export function shrinkArea(area: Rectangle): Rectangle {
  const movedArea = moveCorner(area, 'topLeft', SHRINK_STEP, SHRINK_STEP);
  return moveCorner(movedArea, 'bottomRight', -SHRINK_STEP, -SHRINK_STEP);
}

/** Returns the same part of the image after a clockwise quarter turn. */
export function rotateArea({ left, top, right, bottom }: Rectangle): Rectangle {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function convertToPixels(area: Rectangle, { width, height }: ImageFile): Rectangle {
  return {
    left: Math.round(area.left * width),
    top: Math.round(area.top * height),
    right: Math.round(area.right * width),
    bottom: Math.round(area.bottom * height),
  };
}
