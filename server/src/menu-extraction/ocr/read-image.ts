import sharp from 'sharp';
import { ExtractionError } from '../errors.js';
import { getCenterY, getHeight, getWidth } from '../geometry.js';
import { computeMedian, computeQuantile, computeShare, computeSum } from '../statistics.js';
import type { ProgressListener, TextPage } from '../types.js';
import { createArabicReader } from './arabic-regions.js';
import { type Bitmap, readBitmap } from './bitmap.js';
import type { OcrEngine } from './engine.js';
import { separateInk } from './ink.js';
import { findUprightRegions } from './orientation.js';
import { readRegion, type RegionReader, type RegionReading } from './read-region.js';
import { estimatePerspective } from './skew.js';
import { getGlyphHeight, type TextRegion } from './text-regions.js';

/** The longer side in pixels. The size thresholds of text detection assume it. */
export const OCR_IMAGE_SIZE = 2400;
const MAX_PIXEL_COUNT = 50_000_000;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const CAP_HEIGHT_PER_EM = 0.75;
const X_HEIGHT_PER_EM = 0.54;
const SHORT_LETTER_PATTERN = /[acemnorsuvwxzàâäéèêñóôöúüвгежзиклмнопстхчшъыьэюяа]/u;

async function decodeImage(input: string | Buffer): Promise<Bitmap> {
  const image = sharp(input, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata();
  if (!SUPPORTED_FORMATS.includes(format)) throw new Error(`Format ${format} is not JPEG, PNG or WebP.`);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ExtractionError('image_too_many_pixels', `The image has more than ${MAX_PIXEL_COUNT} pixels.`);
  }
  return readBitmap(
    image
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(OCR_IMAGE_SIZE, OCR_IMAGE_SIZE, { fit: 'inside' }),
  );
}

function rethrowDecodingError(cause: unknown): never {
  if (cause instanceof ExtractionError) throw cause;
  throw new ExtractionError('image_unreadable', 'The file is not a valid JPEG, PNG or WebP image.', {
    cause,
  });
}

/** Removes fragments of pictures and ornaments: one or two shapes, much smaller or larger than the text. */
function removeFragments(regions: TextRegion[]): TextRegion[] {
  const textHeight = computeMedian(regions.filter(({ glyphs }) => glyphs.length >= 6).map(getGlyphHeight));
  return regions.filter((region) => {
    const relativeHeight = getGlyphHeight(region) / textHeight;
    return textHeight === 0 || region.glyphs.length > 2 || (relativeHeight > 0.55 && relativeHeight < 3);
  });
}

function isLegible({ region, reading: { text, confidence } }: RegionReading): boolean {
  const characterCount = text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
  if (characterCount === 0) return /[$€£¥₽]/.test(text) && confidence > 0.6;
  const characterAspectRatio = getWidth(region) / getHeight(region) / text.length;
  if (characterAspectRatio < 0.12 || characterAspectRatio > 1.7) return false;
  // One dense character lowers the confidence of a whole Chinese name; a doubtful row is better than none.
  if (/^(?:\p{Script=Han} ?){3,}$/u.test(text)) return confidence >= 0.2;
  const isShort = characterCount <= 3 && !/\p{Script=Han}{2}|\d{2}/u.test(text);
  return confidence >= (isShort ? 0.6 : 0.35);
}

/** The recognized text tells which share of the glyphs is as tall as a capital. */
function estimateFontSize({ glyphs }: TextRegion, text: string): number {
  const heights = glyphs.map(getHeight);
  if (/\p{Script=Arabic}/u.test(text)) return Math.max(...heights) / CAP_HEIGHT_PER_EM;
  const tallShare = computeShare(
    text.match(/[\p{L}\p{N}]/gu) ?? [],
    (letter) => !SHORT_LETTER_PATTERN.test(letter),
  );
  if (tallShare < 0.3) return computeMedian(heights) / X_HEIGHT_PER_EM;
  return computeQuantile(heights, Math.max(1 - tallShare / 2, 0.75)) / CAP_HEIGHT_PER_EM;
}

function getStrokeWidth({ glyphs }: TextRegion): number {
  return (
    (2 * computeSum(glyphs.map(({ area }) => area))) / computeSum(glyphs.map(({ perimeter }) => perimeter))
  );
}

/** Finds the text lines of an image file or buffer and reads each one. */
export async function readImage(
  engine: OcrEngine,
  input: string | Buffer,
  onProgress: ProgressListener,
): Promise<TextPage> {
  const inks = await separateInk(await decodeImage(input).catch(rethrowDecodingError));
  const regions = removeFragments(await findUprightRegions(engine, inks));
  const readParts: RegionReader =
    engine.options.language === 'ar'
      ? createArabicReader(engine, regions)
      : async (region) => [{ region, reading: await readRegion(engine, region) }];
  const lines: RegionReading[] = [];
  for (const [index, region] of regions.entries()) {
    lines.push(...(await readParts(region)).filter(isLegible));
    onProgress((index + 1) / regions.length);
  }
  const getOffset = estimatePerspective(lines.map(({ region }) => region));
  return lines.map(({ region, reading }) => {
    const fontSize = estimateFontSize(region, reading.text);
    const centerY = computeMedian(region.glyphs.map(getCenterY)) - getOffset(region);
    return {
      ...reading,
      left: region.left,
      right: region.right,
      top: centerY - fontSize / 2,
      bottom: centerY + fontSize / 2,
      fontSize,
      fontWeight: getStrokeWidth(region) / fontSize,
      fontId: null,
    };
  });
}
