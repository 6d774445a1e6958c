import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloadPage } from '../../src/menu-import/download-page.js';

/** Treats one loopback address as public. Every other one stays private. */
const OPTIONS = { allowIPAddressList: ['127.0.0.1'] };

async function startSite(handler, host = '127.0.0.1') {
  const server = createServer(handler).listen(0, host);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://${host}:${server.address().port}`;
}

function redirectRepeatedly(request, response) {
  const remainingCount = Number(request.url.slice(1));
  if (remainingCount > 0) response.writeHead(302, { Location: `/${remainingCount - 1}` });
  response.end('menu');
}

test('returns the content and the declared charset', async () => {
  const url = await startSite((_request, response) =>
    response.setHeader('Content-Type', 'text/html; charset=windows-1256').end('menu'),
  );
  expect(await downloadPage(url, OPTIONS)).toEqual({ content: Buffer.from('menu'), charset: 'windows-1256' });
});

test.each(['127.0.0.1', 'localhost'])('does not connect to %s by default', async (hostname) => {
  const handler = vi.fn();
  const url = (await startSite(handler)).replace('127.0.0.1', hostname);
  await expect(downloadPage(url)).rejects.toMatchObject({ code: 'page_not_public' });
  expect(handler).not.toHaveBeenCalled();
});

test('does not follow a redirect to a private address', async () => {
  const privateHandler = vi.fn();
  const privateUrl = await startSite(privateHandler, '127.0.0.2');
  const url = await startSite((_request, response) =>
    response.writeHead(302, { Location: privateUrl }).end(),
  );
  await expect(downloadPage(url, OPTIONS)).rejects.toMatchObject({ code: 'page_not_public' });
  expect(privateHandler).not.toHaveBeenCalled();
});

test('follows 5 redirects', async () => {
  const { content } = await downloadPage(`${await startSite(redirectRepeatedly)}/5`, OPTIONS);
  expect(String(content)).toBe('menu');
});

test('refuses a sixth redirect', async () => {
  const download = downloadPage(`${await startSite(redirectRepeatedly)}/6`, OPTIONS);
  await expect(download).rejects.toMatchObject({ code: 'page_too_many_redirects' });
});

test('refuses a page that exceeds 5 MB once decompressed', async () => {
  const body = gzipSync(Buffer.alloc(5 * 1024 * 1024 + 1));
  const url = await startSite((_request, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(body),
  );
  await expect(downloadPage(url, OPTIONS)).rejects.toMatchObject({ code: 'page_too_large' });
});

test('gives up on a page that never ends', async () => {
  const url = await startSite((_request, response) => response.write('menu'));
  await expect(downloadPage(url, { ...OPTIONS, timeoutMs: 100 })).rejects.toMatchObject({
    code: 'page_unreachable',
  });
});

test('reports an error status as unreachable', async () => {
  const url = await startSite((_request, response) => response.writeHead(404).end());
  await expect(downloadPage(url, OPTIONS)).rejects.toMatchObject({ code: 'page_unreachable' });
});
