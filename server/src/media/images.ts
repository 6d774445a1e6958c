import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/api-error.js';
import type { ImageSize } from './schemas.js';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const MAX_IMAGE_MEGABYTES = 15;
const MAX_MEGAPIXELS = 50;

/** The longest side of each stored size, in pixels. */
const SIZE_PIXELS: Record<ImageSize, number> = { thumbnail: 192, list: 640, full: 1600 };

// Each upload is decoded once, so the operation cache would only hold memory and open files.
sharp.cache(false);

/** A decoded image takes tens of megabytes, so a burst of them waits in this queue. */
export const queueImageWork = pLimit(2);

function throwDamagedFileError(error: Error): never {
  throw new ApiError('file_damaged', `The image cannot be decoded: ${error.message.split('\n')[0]}`);
}

async function assertImageWithinPixelLimit(source: string | Buffer): Promise<void> {
  const { width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwDamagedFileError);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'image_too_large',
      `The image is ${width}×${height}; the limit is ${MAX_MEGAPIXELS} megapixels.`,
      {
        limit: MAX_MEGAPIXELS,
      },
    );
  }
}

function resizeImage(image: Sharp, size: ImageSize): Sharp {
  return image.resize(SIZE_PIXELS[size], SIZE_PIXELS[size], { fit: 'inside', withoutEnlargement: true });
}

/** Encodes every size as WebP, rotated by its EXIF orientation. sharp drops all metadata by default. */
export async function encodeImageSizes(source: string | Buffer): Promise<Record<ImageSize, Buffer>> {
  await assertImageWithinPixelLimit(source);
  const { data, info } = await resizeImage(sharp(source, { autoOrient: true, failOn: 'error' }), 'full')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedFileError);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encodeSize = (size: ImageSize) =>
    resizeImage(sharp(data, { raw }), size).webp({ quality: 82, effort: 2 }).toBuffer();

  const [thumbnail, list, full] = await Promise.all([
    encodeSize('thumbnail'),
    encodeSize('list'),
    encodeSize('full'),
  ]);
  return { thumbnail, list, full };
}
