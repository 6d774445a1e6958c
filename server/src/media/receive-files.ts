import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { rethrowStorageError } from './storage.js';

export const MEGABYTE_BYTES = 1024 * 1024;

interface UploadLimits {
  fieldName: string;
  maxFileCount: number;
  maxFileMegabytes: number;
}

export function createFileSizeError(maxMegabytes: number): ApiError {
  return new ApiError('file_too_large', `A file exceeds ${maxMegabytes} MB.`, { limit: maxMegabytes });
}

export function getIncomingDirectory({ config }: AppContext): string {
  return join(config.MEDIA_DIRECTORY, 'incoming');
}

function rethrowUploadError(error: NodeJS.ErrnoException, limits: UploadLimits): never {
  if (error.code === 'LIMIT_FILE_SIZE') throw createFileSizeError(limits.maxFileMegabytes);
  if (error.syscall) rethrowStorageError(error);
  throw new ApiError(
    'malformed_request',
    `Expected a multipart body with at most ${limits.maxFileCount} files named "${limits.fieldName}": ${error.message}`,
  );
}

/** Streams a multipart body to temporary files, which exist only while `processFiles` runs. */
export async function receiveFiles<Result>(
  { context, request, response }: { context: AppContext; request: Request; response: Response },
  limits: UploadLimits,
  processFiles: (files: Express.Multer.File[]) => Promise<Result>,
): Promise<Result> {
  const maxFileBytes = limits.maxFileMegabytes * MEGABYTE_BYTES;
  if (Number(request.get('Content-Length')) > maxFileBytes * limits.maxFileCount + MEGABYTE_BYTES) {
    throw createFileSizeError(limits.maxFileMegabytes);
  }

  await mkdir(getIncomingDirectory(context), { recursive: true }).catch(rethrowStorageError);
  const directory = await mkdtemp(join(getIncomingDirectory(context), 'upload-')).catch(rethrowStorageError);
  try {
    const parser = multer({
      dest: directory,
      limits: { fileSize: maxFileBytes, fields: 20, fieldSize: 4096 },
    });
    await promisify(parser.array(limits.fieldName, limits.maxFileCount))(request, response).catch((error) =>
      rethrowUploadError(error, limits),
    );
    return await processFiles(Array.isArray(request.files) ? request.files : []);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Removes the temporary files of uploads that a crash interrupted before `cutoff`. */
export async function removeAbandonedUploads(context: AppContext, cutoff: Date): Promise<void> {
  const incomingDirectory = getIncomingDirectory(context);
  await mkdir(incomingDirectory, { recursive: true });
  for (const name of await readdir(incomingDirectory)) {
    const directory = join(incomingDirectory, name);
    if ((await stat(directory)).mtime < cutoff) await rm(directory, { recursive: true, force: true });
  }
}
