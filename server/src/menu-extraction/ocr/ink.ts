import type { Box } from '../geometry.js';
import { type Bitmap, openBitmap, readBitmap, resizeBitmap } from './bitmap.js';

const BACKGROUND_SCALE = 1 / 8;
const BACKGROUND_WINDOW_SIZE = 13;
const MIN_INK_CONTRAST = 28;
const PEAK_BLOCK_SIZE = 8;
/** A pixel is ink from this fraction of the strongest contrast nearby, which drops watermarks behind text. */
const MIN_PEAK_FRACTION = 0.5;
const MIN_COMPONENT_AREA = 4;

/** A connected region of ink: a glyph, a part of one, or a part of a picture. */
export interface Component extends Box {
  area: number;
  perimeter: number;
  peakContrast: number;
  /** A dot at half height whose box was enlarged to that of a digit. */
  isDot?: boolean;
}

/**
 * Returns two maps of each pixel's contrast with its local background: one for dark ink and one for light
 * ink. Shadows, gradients and coloured panels cancel out, and one page can hold both polarities.
 */
export async function separateInk(image: Bitmap): Promise<Bitmap[]> {
  const { width, height } = image;
  const thumbnail = await resizeBitmap(
    image,
    Math.max(width * BACKGROUND_SCALE, BACKGROUND_WINDOW_SIZE),
    Math.max(height * BACKGROUND_SCALE, BACKGROUND_WINDOW_SIZE),
  );
  const smoothed = await readBitmap(openBitmap(thumbnail).median(BACKGROUND_WINDOW_SIZE));
  const background = await resizeBitmap(smoothed, width, height);
  const darkInk = new Uint8Array(width * height);
  const lightInk = new Uint8Array(width * height);
  for (let index = 0; index < darkInk.length; index++) {
    const difference = (image.pixels[index] ?? 0) - (background.pixels[index] ?? 0);
    if (difference < 0) darkInk[index] = -difference;
    else lightInk[index] = difference;
  }
  return [darkInk, lightInk].map((pixels) => ({ pixels, width, height }));
}

function createInkMask({ pixels, width, height }: Bitmap): Uint8Array {
  // A border of one block lets every block read its eight neighbours.
  const stride = Math.ceil(width / PEAK_BLOCK_SIZE) + 2;
  const getBlockIndex = (x: number, y: number) =>
    (Math.floor(y / PEAK_BLOCK_SIZE) + 1) * stride + Math.floor(x / PEAK_BLOCK_SIZE) + 1;
  const peaks = new Uint8Array(stride * (Math.ceil(height / PEAK_BLOCK_SIZE) + 2));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const blockIndex = getBlockIndex(x, y);
      peaks[blockIndex] = Math.max(peaks[blockIndex] ?? 0, pixels[y * width + x] ?? 0);
    }
  }
  const offsets = [-stride, 0, stride].flatMap((offset) => [offset - 1, offset, offset + 1]);
  const thresholds = peaks.map((_, index) =>
    Math.max(MIN_INK_CONTRAST, ...offsets.map((offset) => (peaks[index + offset] ?? 0) * MIN_PEAK_FRACTION)),
  );
  const mask = new Uint8Array(pixels.length);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      if ((pixels[y * width + x] ?? 0) >= (thresholds[getBlockIndex(x, y)] ?? 0)) mask[y * width + x] = 1;
    }
  }
  return mask;
}

/** Flood-fills the mask. Its outermost pixels are never ink, so neighbours need no bounds check. */
export function findComponents(ink: Bitmap): Component[] {
  const [UNVISITED, VISITED] = [1, 2];
  const { width } = ink;
  const mask = createInkMask(ink);
  const offsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const components: Component[] = [];
  for (let seed = mask.indexOf(UNVISITED); seed >= 0; seed = mask.indexOf(UNVISITED, seed)) {
    const component = {
      left: width,
      top: ink.height,
      right: 0,
      bottom: 0,
      area: 0,
      perimeter: 0,
      peakContrast: 0,
    };
    const stack = [seed];
    mask[seed] = VISITED;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      const x = index % width;
      const y = (index - x) / width;
      component.left = Math.min(component.left, x);
      component.right = Math.max(component.right, x + 1);
      component.top = Math.min(component.top, y);
      component.bottom = Math.max(component.bottom, y + 1);
      component.area++;
      component.peakContrast = Math.max(component.peakContrast, ink.pixels[index] ?? 0);
      if (!mask[index - 1] || !mask[index + 1] || !mask[index - width] || !mask[index + width]) {
        component.perimeter++;
      }
      for (const offset of offsets) {
        if (mask[index + offset] !== UNVISITED) continue;
        mask[index + offset] = VISITED;
        stack.push(index + offset);
      }
    }
    if (component.area >= MIN_COMPONENT_AREA) components.push(component);
  }
  return components;
}
