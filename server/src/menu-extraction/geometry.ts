export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getWidth = (box: Box) => box.right - box.left;
export const getHeight = (box: Box) => box.bottom - box.top;
export const getCenterX = (box: Box) => (box.left + box.right) / 2;
export const getCenterY = (box: Box) => (box.top + box.bottom) / 2;

/** Negative values are the distance between the boxes. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Negative values are the distance between the boxes. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function getBoundingBox(boxes: Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}
