import { z } from 'zod';

/** The `OCR_DATA_DIRECTORY` setting. The default is where Debian's tesseract-ocr-rus package installs its data. */
export const ocrDataDirectorySchema = z.string().default('/usr/share/tesseract-ocr/5/tessdata');
