/** For `file_too_large` the `limit` is in megabytes, and for `image_too_large` in megapixels. */
export const mediaErrorStatuses = {
  file_too_large: 413,
  image_too_large: 413,
  file_type_unsupported: 415,
  file_damaged: 422,
  storage_unavailable: 507,
} as const;
