import type { PickedFile } from '../../device/types';
import { ApiError } from './errors';
import { expandPath, REQUEST_TIMEOUT_MS, sendRequest } from './http';
import type { ApiPath, ResponseBody } from './types';

interface UploadOptions {
  files: PickedFile[];
  /** The multipart field of the files; default "file". */
  fileField?: string;
  fields?: Record<string, string>;
  path?: Record<string, string>;
  query?: Record<string, string>;
  /** Receives the sent fraction, 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** How long the server may take after the last byte; default 60 s. */
  responseTimeoutMs?: number;
}

/** Posts multipart form data. A slow upload continues for as long as it progresses; a stalled one times out. */
export async function uploadFiles<P extends ApiPath<'post'>>(
  path: P,
  options: UploadOptions,
): Promise<ResponseBody<'post', P>> {
  const { files, fileField = 'file', fields = {}, onProgress, signal, responseTimeoutMs = 60_000 } = options;
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  // React Native's FormData accepts a { uri, name, type } object where the DOM typings require a Blob.
  for (const file of files) formData.append(fileField, file.formPart as Blob);

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal?.addEventListener('abort', abortUpload);
  let stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);

  try {
    return await sendRequest({
      method: 'post',
      url: expandPath(path, options.path),
      params: options.query,
      data: formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, progress < 1 ? REQUEST_TIMEOUT_MS : responseTimeoutMs);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    if (!controller.signal.aborted || signal?.aborted) throw error;
    throw new ApiError({ status: 0, code: 'timeout', detail: `The upload to ${path} stalled.` });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
