import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { encodeImageSizes, queueImageWork } from './images.js';
import { deleteMediaRow, insertMedia } from './queries.js';
import { ImageSizeSchema, type ImageSize, type Media } from './schemas.js';

/** The name of a file in `MEDIA_DIRECTORY`. A video has only the full size. */
export function getMediaFileName(url: string, size: ImageSize): string {
  return size === 'full' ? basename(url) : basename(url).replace('.webp', `.${size}.webp`);
}

export function getMediaPath({ config }: AppContext, url: string, size: ImageSize = 'full'): string {
  return join(config.MEDIA_DIRECTORY, getMediaFileName(url, size));
}

/** Rethrows a failed file system call as `storage_unavailable`, and any other error unchanged. */
export function rethrowStorageError(error: unknown): never {
  const { syscall, code } = error as NodeJS.ErrnoException;
  if (syscall === undefined) throw error;
  throw new ApiError('storage_unavailable', `The ${syscall} call on MEDIA_DIRECTORY failed with ${code}.`);
}

async function removeMediaFiles(context: AppContext, url: string): Promise<void> {
  await Promise.all(
    ImageSizeSchema.options.map((size) => rm(getMediaPath(context, url, size), { force: true })),
  );
}

/** Nobody knows the URL until this returns, so a failed write only has to remove its partial files. */
async function storeMedia(
  context: AppContext,
  url: string,
  ownerId: string,
  writeFiles: () => Promise<void>,
) {
  try {
    await mkdir(context.config.MEDIA_DIRECTORY, { recursive: true });
    await writeFiles();
    await insertMedia(context.pool, url, ownerId, context.clock.getNow());
  } catch (error) {
    await removeMediaFiles(context, url);
    rethrowStorageError(error);
  }
}

/** Stores an image, given as a file path or as bytes, in every size. */
export async function storeImage(
  context: AppContext,
  ownerId: string,
  source: string | Buffer,
): Promise<Media> {
  const url = `/media/${randomUUID()}.webp`;
  const bytesBySize = await queueImageWork(() => encodeImageSizes(source));
  await storeMedia(context, url, ownerId, async () => {
    for (const size of ImageSizeSchema.options) {
      await writeFile(getMediaPath(context, url, size), bytesBySize[size], { flush: true });
    }
  });
  return { url, kind: 'image' };
}

export async function storeVideo(context: AppContext, ownerId: string, sourcePath: string): Promise<Media> {
  const url = `/media/${randomUUID()}.mp4`;
  await storeMedia(context, url, ownerId, async () => {
    await copyFile(sourcePath, getMediaPath(context, url));
    const file = await open(getMediaPath(context, url), 'r+');
    await file.sync().finally(() => file.close());
  });
  return { url, kind: 'video' };
}

/** Removes the files first, so that an interrupted call leaves a row from which it can be repeated. */
export async function deleteMedia(context: AppContext, url: string): Promise<void> {
  await removeMediaFiles(context, url);
  await deleteMediaRow(context.pool, url);
}
