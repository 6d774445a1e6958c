import sharp, { type Sharp } from 'sharp';

/** One byte per pixel, row by row. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function readBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function resizeBitmap(bitmap: Bitmap, width: number, height: number): Promise<Bitmap> {
  const toPixelCount = (length: number) => Math.max(1, Math.round(length));
  return readBitmap(openBitmap(bitmap).resize(toPixelCount(width), toPixelCount(height), { fit: 'fill' }));
}

/** Rotates clockwise and fills the new corners with black. */
export function rotateBitmap(bitmap: Bitmap, degrees: number): Promise<Bitmap> {
  return readBitmap(openBitmap(bitmap).rotate(degrees));
}
