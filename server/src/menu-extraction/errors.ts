export const EXTRACTION_ERROR_CODES = [
  'no_prices_found',
  'image_unreadable',
  'image_too_many_pixels',
  'pdf_unreadable',
  'pdf_password_protected',
  'pdf_too_many_pages',
  'ocr_language_unavailable',
] as const;

type ExtractionErrorCode = (typeof EXTRACTION_ERROR_CODES)[number];

/** A failure whose cause the user or the operator can correct. */
export class ExtractionError extends Error {
  constructor(
    readonly code: ExtractionErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
