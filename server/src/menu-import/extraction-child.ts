/** The entry point of the child process that `runExtractionProcess` starts. It handles one request. */
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { ExtractionError } from '../menu-extraction/errors.js';
import { extractMenu } from '../menu-extraction/extract-menu.js';
import type { ChildMessage, ExtractionRequest } from './extraction-process.js';

/** V8's heap limit does not cover WebAssembly or native memory. A thread can measure while this one computes. */
const MEMORY_MONITOR_SOURCE = `
  const { workerData: maxMemoryBytes } = require('node:worker_threads');
  setInterval(() => process.memoryUsage.rss() > maxMemoryBytes && process.kill(process.pid, 'SIGKILL'), 50);
`;

function sendMessage(message: ChildMessage): void {
  process.send?.(message);
}

async function handleRequest({ source, options, maxMemoryBytes }: ExtractionRequest): Promise<void> {
  new Worker(MEMORY_MONITOR_SOURCE, { eval: true, workerData: maxMemoryBytes, execArgv: [] }).unref();
  sharp.concurrency(1);
  sharp.cache(false);
  try {
    const items = await extractMenu(source, options, (progress) =>
      sendMessage({ type: 'progress', progress }),
    );
    sendMessage({ type: 'result', items });
  } catch (error) {
    if (!(error instanceof ExtractionError)) throw error;
    sendMessage({ type: 'failure', code: error.code, detail: error.message });
  }
}

process.once('message', handleRequest);
process.once('disconnect', () => process.exit());
