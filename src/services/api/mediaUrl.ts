import { getApiUrl } from './http';

/** `thumbnail` is 192 px and `list` is 640 px; without a size the server sends the full image. */
export type ImageSize = 'thumbnail' | 'list';

/** The absolute address of a media path from the API. A local file's URI is returned unchanged. */
export function resolveMediaUrl(url: string, size?: ImageSize): string;
export function resolveMediaUrl(url: string | null | undefined, size?: ImageSize): string | undefined;
export function resolveMediaUrl(url: string | null | undefined, size?: ImageSize): string | undefined {
  if (!url?.startsWith('/')) return url ?? undefined;
  return `${getApiUrl()}${url}${size ? `?size=${size}` : ''}`;
}
