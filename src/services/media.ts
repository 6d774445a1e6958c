import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../device/types';
import { ApiError, isApiError, uploadFiles, type Schemas } from './api';

export type MediaKind = Schemas['Media']['kind'];

export const MAX_MEDIA_MEGABYTES: Record<MediaKind, number> = { image: 15, video: 50 };

const MEGABYTE_BYTES = 1024 * 1024;
const uploadKey = ['mediaUpload'] as const;

function assertFileSize({ sizeBytes }: PickedFile, kind: MediaKind): void {
  const limit = MAX_MEDIA_MEGABYTES[kind];
  if (sizeBytes <= limit * MEGABYTE_BYTES) return;
  const detail = `The ${kind} has ${sizeBytes} bytes; the limit is ${limit} MB.`;
  throw new ApiError({ status: 413, code: 'file_too_large', detail, limit });
}

/** The server detects the kind from the content, which a file's name can contradict. */
function assertMediaKind(media: Schemas['Media'], expectedKind: MediaKind): void {
  if (media.kind === expectedKind) return;
  const detail = `The file's kind is ${media.kind}; expected ${expectedKind}.`;
  throw new ApiError({ status: 415, code: 'file_type_unsupported', detail });
}

/** True when the file itself was refused, so that sending it again cannot succeed. */
export function isFileRefusal(error: unknown): boolean {
  return isApiError(error, 'file_too_large', 'image_too_large', 'file_type_unsupported', 'file_damaged');
}

/** Uploads one file and resolves to its media path. Unmounting aborts the upload. */
export function useMediaUpload(kind: MediaKind) {
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    mutationKey: uploadKey,
    mutationFn: async (file: PickedFile) => {
      assertFileSize(file, kind);
      setProgress(0);
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const media = await uploadFiles('/media', { files: [file], onProgress: setProgress, signal });
      assertMediaKind(media, kind);
      return media.url;
    },
  });

  function cancelUpload(): void {
    mutation.reset();
    abortController.current?.abort();
  }

  return { mutation, progress, cancelUpload };
}

/** True while any MediaField is uploading. */
export function useIsUploadingMedia(): boolean {
  return useIsMutating({ mutationKey: uploadKey }) > 0;
}
