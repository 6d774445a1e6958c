import { writeFile } from 'node:fs/promises';
import { MAX_ITEM_COUNT } from '../catalogue/schemas.js';
import type { AppContext } from '../context.js';
import type { MenuSource } from '../menu-extraction/types.js';
import { CURRENCY_EXPONENTS } from '../money/currencies.js';
import { downloadPage } from './download-page.js';
import { ImportFailure } from './errors.js';
import { runExtractionProcess } from './extraction-process.js';
import { createImportDirectory, detectFileKind, getImportFilePath, removeImportFiles } from './files.js';
import {
  claimImport,
  finishImport,
  type ImportResult,
  type ImportSource,
  updateProgress,
} from './queries.js';

const HEARTBEAT_INTERVAL_MS = 500;

/** An address may lead to a PDF or a picture of the menu as well as to a page. */
async function prepareSource(
  context: AppContext,
  importId: string,
  source: ImportSource,
): Promise<MenuSource> {
  const getPath = (fileIndex: number) => getImportFilePath(context, importId, fileIndex);
  if (source.kind === 'photos') {
    return { kind: 'photos', paths: Array.from({ length: source.fileCount }, (_, index) => getPath(index)) };
  }
  const path = getPath(0);
  if (source.kind === 'pdf') return { kind: 'pdf', path };

  const { content, charset } = await downloadPage(source.url);
  await createImportDirectory(context, importId);
  await writeFile(path, content);
  const fileKind = await detectFileKind(path);
  if (fileKind === 'photo') return { kind: 'photos', paths: [path] };
  return fileKind === 'pdf' ? { kind: 'pdf', path } : { kind: 'html', path, charset };
}

/** Stores the progress at intervals, and aborts `signal` once the import's row is gone. */
function startHeartbeat(context: AppContext, importId: string) {
  const controller = new AbortController();
  let progress = 0;
  const timer = setInterval(() => {
    updateProgress(context.pool, importId, progress, context.clock.getNow()).then(
      (isActive) => isActive || controller.abort(),
      (error) => context.logger.warn({ err: error, importId }, 'The import heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);
  return {
    signal: controller.signal,
    onProgress: (fraction: number) => void (progress = fraction),
    stop: () => clearInterval(timer),
  };
}

async function extractImport(context: AppContext, importId: string): Promise<ImportResult | null> {
  const claimedImport = await claimImport(context.pool, importId, context.clock.getNow());
  if (!claimedImport) return null;
  const heartbeat = startHeartbeat(context, importId);
  try {
    const options = {
      language: claimedImport.language,
      currencyExponent: CURRENCY_EXPONENTS[claimedImport.currency],
      ocrDataDirectory: context.config.OCR_DATA_DIRECTORY,
    };
    const source = await prepareSource(context, importId, claimedImport.source);
    const items = await runExtractionProcess(source, options, heartbeat);
    return items.length > MAX_ITEM_COUNT ? { failureCode: 'too_many_items' } : { items };
  } catch (error) {
    if (heartbeat.signal.aborted) return null;
    const failureCode = error instanceof ImportFailure ? error.code : 'interrupted';
    const needsOperator = failureCode === 'interrupted' || failureCode === 'ocr_language_unavailable';
    context.logger[needsOperator ? 'error' : 'info']({ err: error, importId }, 'The menu import failed');
    return { failureCode };
  } finally {
    heartbeat.stop();
  }
}

/** Runs a queued import to its end, and removes its files whatever the outcome. */
export async function runImport(context: AppContext, importId: string): Promise<void> {
  try {
    const result = await extractImport(context, importId);
    if (result) await finishImport(context.pool, importId, result, context.clock.getNow());
  } finally {
    await removeImportFiles(context, importId);
  }
}
