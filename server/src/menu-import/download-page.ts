import axios, { isAxiosError } from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { MEGABYTE_BYTES } from '../media/receive-files.js';
import { SECOND_MS } from '../time.js';
import { type FailureCode, ImportFailure } from './errors.js';

const MAX_PAGE_BYTES = 5 * MEGABYTE_BYTES;
const MAX_REDIRECT_COUNT = 5;
const TIMEOUT_MS = 10 * SECOND_MS;

interface DownloadOptions extends Pick<RequestFilteringAgentOptions, 'allowIPAddressList'> {
  timeoutMs?: number;
}

function getFailureCode(error: Error & { code?: string }): FailureCode {
  if (error.code === 'ERR_FR_TOO_MANY_REDIRECTS') return 'page_too_many_redirects';
  // Neither library gives these two errors a code of their own.
  if (error.message.includes('maxContentLength')) return 'page_too_large';
  return error.message.includes('is not allowed') ? 'page_not_public' : 'page_unreachable';
}

/**
 * Downloads an http(s) address. The agents check the resolved address of every connection, which covers
 * redirects and DNS rebinding. The size limit applies after decompression.
 */
export async function downloadPage(
  url: string,
  { timeoutMs = TIMEOUT_MS, ...agentOptions }: DownloadOptions = {},
) {
  try {
    const response = await axios.get<Buffer>(url, {
      responseType: 'arraybuffer',
      httpAgent: new RequestFilteringHttpAgent(agentOptions),
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      // A proxy would connect on the agents' behalf, unchecked.
      proxy: false,
      maxRedirects: MAX_REDIRECT_COUNT,
      maxContentLength: MAX_PAGE_BYTES,
      signal: AbortSignal.timeout(timeoutMs),
      headers: { Accept: 'text/html, application/pdf, image/*', 'User-Agent': 'Perkade menu import' },
    });
    const charset = /charset="?([\w-]+)/i.exec(String(response.headers['content-type']))?.[1];
    return { content: response.data, charset };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    throw new ImportFailure(getFailureCode(error), `The download failed: ${error.message}`);
  }
}
