import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentAdapter } from '../types';

/** A4 at 72 points per inch. */
const PAGE_SIZE = { width: 595, height: 842 };

/** `fileName` may hold a store's name, so characters that are special in a path are replaced. */
function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
}

export const documents: DocumentAdapter = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_SIZE });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async shareHtmlAsPdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZE });
    const namedFile = getCacheFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
