import sharp from 'sharp';

const SAMPLE_SIDE_PIXELS = 24;
const HUE_BUCKET_DEGREES = 15;
/** Below this total chroma, about 2% of fully saturated pixels, the logo counts as black, white and grey. */
const MIN_TOTAL_CHROMA = 0.02 * 255 * SAMPLE_SIDE_PIXELS ** 2;

function getHueDegrees(red: number, green: number, blue: number): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** The hue that carries most of the logo's colour, or null. The most frequent pixel is usually the background. */
export async function findLogoHue(logoPath: string): Promise<number | null> {
  const pixels = await sharp(logoPath)
    .resize(SAMPLE_SIDE_PIXELS, SAMPLE_SIDE_PIXELS)
    .flatten()
    .raw()
    .toBuffer();
  const chromaByHue = new Map<number, number>();
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const [red = 0, green = 0, blue = 0] = pixels.subarray(offset, offset + 3);
    const hue = (Math.round(getHueDegrees(red, green, blue) / HUE_BUCKET_DEGREES) * HUE_BUCKET_DEGREES) % 360;
    chromaByHue.set(
      hue,
      (chromaByHue.get(hue) ?? 0) + Math.max(red, green, blue) - Math.min(red, green, blue),
    );
  }
  const [strongest] = [...chromaByHue].sort(([, left], [, right]) => right - left);
  return strongest && strongest[1] >= MIN_TOTAL_CHROMA ? strongest[0] : null;
}
