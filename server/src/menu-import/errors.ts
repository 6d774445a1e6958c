import { EXTRACTION_ERROR_CODES } from '../menu-extraction/errors.js';

export const menuImportErrorStatuses = {
  import_too_many_rows: 422,
} as const;

/** Why an import has the status `failed`. */
export const FAILURE_CODES = [
  ...EXTRACTION_ERROR_CODES,
  'page_unreachable',
  'page_not_public',
  'page_too_large',
  'page_too_many_redirects',
  'time_limit_exceeded',
  'memory_limit_exceeded',
  'too_many_items',
  'interrupted',
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

export class ImportFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
  }
}
