import type { DocumentAdapter } from '../../src/device/types';

function downloadFile(text: string, fileName: string, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A browser has no share sheet and no PDF writer, so each document is downloaded as its source. */
export const documents: DocumentAdapter = {
  printHtml: async (html) => downloadFile(html, 'print.html', 'text/html'),
  shareHtmlAsPdf: async ({ html, fileName }) => downloadFile(html, `${fileName}.html`, 'text/html'),
  shareTextFile: async ({ text, fileName, mimeType }) => downloadFile(text, fileName, mimeType),
};
