export const FOIL_COLUMN_COUNT = 48;
export const FOIL_ROW_COUNT = 40;
const BRUSH_RADIUS = 4.4;

/** A position in cells. */
export interface FoilPoint {
  x: number;
  y: number;
}

/** One flag per cell, row by row; true while the cell is covered. */
export function createFoil(): boolean[] {
  return new Array<boolean>(FOIL_COLUMN_COUNT * FOIL_ROW_COUNT).fill(true);
}

/** Uncovers every cell within the brush radius of the segment, so a fast stroke leaves no gaps. */
export function scratchFoil(cells: boolean[], from: FoilPoint, to: FoilPoint): boolean[] {
  'worklet';
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  return cells.map((isCovered, index) => {
    if (!isCovered) return false;
    const x = (index % FOIL_COLUMN_COUNT) + 0.5 - from.x;
    const y = Math.floor(index / FOIL_COLUMN_COUNT) + 0.5 - from.y;
    const projection = Math.min(1, Math.max(0, (x * deltaX + y * deltaY) / squaredLength));
    return Math.hypot(x - projection * deltaX, y - projection * deltaY) > BRUSH_RADIUS;
  });
}

export function getScratchedFraction(cells: boolean[]): number {
  'worklet';
  return cells.filter((isCovered) => !isCovered).length / cells.length;
}

/** Returns SVG path data with one horizontal line per run of covered cells. Stroking it needs no mask. */
export function getFoilPath(cells: boolean[]): string {
  'worklet';
  let path = '';
  for (let index = 0; index < cells.length; index++) {
    if (!cells[index]) continue;
    const column = index % FOIL_COLUMN_COUNT;
    if (column === 0 || !cells[index - 1])
      path += `M${column} ${Math.floor(index / FOIL_COLUMN_COUNT) + 0.5}`;
    if (column === FOIL_COLUMN_COUNT - 1 || !cells[index + 1]) path += `H${column + 1}`;
  }
  return path;
}
