import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { extname, join } from 'node:path';
import { MEGABYTE_BYTES } from '../media/receive-files.js';
import type {
  ExtractedItem,
  ExtractionOptions,
  MenuSource,
  ProgressListener,
} from '../menu-extraction/types.js';
import { MINUTE_MS } from '../time.js';
import { type FailureCode, ImportFailure } from './errors.js';

const CHILD_PATH = join(import.meta.dirname, `extraction-child${extname(import.meta.filename)}`);
/** Enough for a scanned PDF of 30 pages. */
const TIMEOUT_MS = 8 * MINUTE_MS;
const MAX_MEMORY_BYTES = 1200 * MEGABYTE_BYTES;
/** Below the API's, which may share the machine. */
const CHILD_NICENESS = 5;

export interface ExtractionRequest {
  source: MenuSource;
  options: ExtractionOptions;
  maxMemoryBytes: number;
}

export type ChildMessage =
  | { type: 'progress'; progress: number }
  | { type: 'result'; items: ExtractedItem[] }
  | { type: 'failure'; code: FailureCode; detail: string };

interface ProcessControls {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
  timeoutMs?: number;
  maxMemoryBytes?: number;
}

/** Extracts a menu in a new process, which returns OCR's memory on exit and confines a crash of a parser. */
export function runExtractionProcess(
  source: MenuSource,
  options: ExtractionOptions,
  { onProgress, signal, timeoutMs = TIMEOUT_MS, maxMemoryBytes = MAX_MEMORY_BYTES }: ProcessControls = {},
): Promise<ExtractedItem[]> {
  return new Promise((resolve, reject) => {
    // The child parses untrusted files, so it does not inherit the settings and their secrets.
    const child = fork(CHILD_PATH, {
      env: { NODE_OPTIONS: process.env.NODE_OPTIONS },
      signal,
      killSignal: 'SIGKILL',
    });
    const timer = setTimeout(() => {
      reject(new ImportFailure('time_limit_exceeded', `The extraction took more than ${timeoutMs} ms.`));
      child.kill('SIGKILL');
    }, timeoutMs);

    child.on('message', (message: ChildMessage) => {
      if (message.type === 'progress') return onProgress?.(message.progress);
      if (message.type === 'result') resolve(message.items);
      else reject(new ImportFailure(message.code, message.detail));
      child.kill('SIGKILL');
    });
    child.on('error', reject);
    child.on('close', (exitCode, exitSignal) => {
      clearTimeout(timer);
      const code = exitSignal === 'SIGKILL' ? 'memory_limit_exceeded' : 'interrupted';
      reject(new ImportFailure(code, `The extraction process ended with ${exitSignal ?? exitCode}.`));
    });
    if (child.pid !== undefined) setPriority(child.pid, Math.max(getPriority(), CHILD_NICENESS));
    child.send({ source, options, maxMemoryBytes } satisfies ExtractionRequest);
  });
}
