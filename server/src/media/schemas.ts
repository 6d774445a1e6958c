import { z } from 'zod';

export const ImageUrlSchema = z.string().regex(/^\/media\/[0-9a-f-]{36}\.webp$/);

export const VideoUrlSchema = z.string().regex(/^\/media\/[0-9a-f-]{36}\.mp4$/);

export const UploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

export const MediaSchema = z
  .object({
    url: z.string().describe('A path relative to the API address'),
    kind: z.enum(['image', 'video']),
  })
  .meta({ id: 'Media' });

export type Media = z.output<typeof MediaSchema>;

export const ImageSizeSchema = z.enum(['thumbnail', 'list', 'full']);

export type ImageSize = z.output<typeof ImageSizeSchema>;
