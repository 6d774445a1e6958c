import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { IMAGE_MIME_TYPES, MAX_IMAGE_MEGABYTES } from '../media/images.js';
import { createFileSizeError, getIncomingDirectory, MEGABYTE_BYTES } from '../media/receive-files.js';
import type { ImportSource } from './queries.js';

export const UPLOAD_LIMITS = { fieldName: 'file', maxFileCount: 10, maxFileMegabytes: 20 };

/** Among the temporary uploads, so the job that removes abandoned ones also covers a crashed import. */
function getImportDirectory(context: AppContext, importId: string): string {
  return join(getIncomingDirectory(context), `import-${importId}`);
}

export function getImportFilePath(context: AppContext, importId: string, fileIndex: number): string {
  return join(getImportDirectory(context, importId), String(fileIndex));
}

export async function createImportDirectory(context: AppContext, importId: string): Promise<void> {
  await mkdir(getImportDirectory(context, importId), { recursive: true });
}

export function removeImportFiles(context: AppContext, importId: string): Promise<void> {
  return rm(getImportDirectory(context, importId), { recursive: true, force: true });
}

export async function detectFileKind(path: string): Promise<'pdf' | 'photo' | null> {
  const mimeType = (await fileTypeFromFile(path))?.mime ?? '';
  if (mimeType === 'application/pdf') return 'pdf';
  return IMAGE_MIME_TYPES.includes(mimeType) ? 'photo' : null;
}

/** Checks the uploads by their content and moves them to the import's directory. */
export async function storeUploads(
  context: AppContext,
  importId: string,
  files: Express.Multer.File[],
): Promise<ImportSource> {
  const kinds = await Promise.all(files.map((file) => detectFileKind(file.path)));
  const isPdf = kinds.length === 1 && kinds[0] === 'pdf';
  if (!isPdf && kinds.some((kind) => kind !== 'photo')) {
    throw new ApiError('file_type_unsupported', 'Expected JPEG, PNG or WebP photos, or a single PDF.');
  }
  if (!isPdf && files.some((file) => file.size > MAX_IMAGE_MEGABYTES * MEGABYTE_BYTES)) {
    throw createFileSizeError(MAX_IMAGE_MEGABYTES);
  }
  await createImportDirectory(context, importId);
  await Promise.all(
    files.map((file, index) => rename(file.path, getImportFilePath(context, importId, index))),
  );
  return isPdf ? { kind: 'pdf' } : { kind: 'photos', fileCount: files.length };
}
