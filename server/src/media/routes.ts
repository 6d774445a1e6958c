import { promisify } from 'node:util';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { createValidationError } from '../http/validation.js';
import { IMAGE_MIME_TYPES, MAX_IMAGE_MEGABYTES } from './images.js';
import { createFileSizeError, MEGABYTE_BYTES, receiveFiles } from './receive-files.js';
import { ImageSizeSchema, MediaSchema, UploadSchema, type Media } from './schemas.js';
import { getMediaFileName, storeImage, storeVideo } from './storage.js';

const MAX_VIDEO_MEGABYTES = 50;
const UPLOADED_MEGABYTES: RateLimit = { name: 'uploaded_megabytes', maxCount: 2000, windowSec: 86_400 };
const MEDIA_FILE_PATTERN = /^[0-9a-f-]{36}\.(webp|mp4)$/;

async function storeUpload(context: AppContext, ownerId: string, file: Express.Multer.File): Promise<Media> {
  await consumeRateLimit(context, UPLOADED_MEGABYTES, ownerId, Math.ceil(file.size / MEGABYTE_BYTES));
  const mimeType = (await fileTypeFromFile(file.path))?.mime ?? 'unknown';
  if (mimeType === 'video/mp4') return storeVideo(context, ownerId, file.path);
  if (!IMAGE_MIME_TYPES.includes(mimeType)) {
    throw new ApiError(
      'file_type_unsupported',
      `The content type is ${mimeType}; expected JPEG, PNG, WebP or MP4.`,
    );
  }
  if (file.size > MAX_IMAGE_MEGABYTES * MEGABYTE_BYTES) throw createFileSizeError(MAX_IMAGE_MEGABYTES);
  return storeImage(context, ownerId, file.path);
}

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload an image or an MP4 video',
    access: 'user',
    multipartBody: UploadSchema,
    response: MediaSchema,
    status: 201,
    handle: (input) =>
      receiveFiles(
        input,
        { fieldName: 'file', maxFileCount: 1, maxFileMegabytes: MAX_VIDEO_MEGABYTES },
        ([file]) => {
          if (!file) throw createValidationError([{ field: 'file', code: 'required' }]);
          return storeUpload(input.context, input.user.id, file);
        },
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:fileName',
    summary: 'Download an image in one of its sizes, or a video with range requests',
    access: 'public',
    query: z.object({ size: ImageSizeSchema.default('full') }),
    responseContentType: 'application/octet-stream',
    async handle({ context, params, query, response }) {
      const notFoundError = new ApiError('not_found', `No media is named ${params.fileName}.`);
      if (!MEDIA_FILE_PATTERN.test(params.fileName)) throw notFoundError;

      const sendFile = promisify<string, object>(response.sendFile.bind(response));
      await sendFile(getMediaFileName(params.fileName, query.size), {
        root: context.config.MEDIA_DIRECTORY,
        maxAge: '1y',
        immutable: true,
        headers: { 'Cross-Origin-Resource-Policy': 'cross-origin' },
      }).catch((error: NodeJS.ErrnoException) => {
        // A video player routinely closes the connection once it has buffered enough.
        if (error.code === 'ECONNABORTED' || error.syscall === 'write') return;
        throw error.code === 'ENOENT' ? notFoundError : error;
      });
    },
  }),
];
