import { AxiosError } from 'axios';
import {
  api,
  ApiError,
  getErrorMessage,
  getFieldErrorMessage,
  resolveMediaUrl,
  uploadFiles,
} from '../../src/services/api';
import { configureHttp } from '../../src/services/api/http';
import { requireHttpsUrl } from '../../src/services/api/productionUrl';
import { createFakeFile, installFakeApi } from '../support';

afterEach(() => jest.useRealTimers());

test('encodes path parameters and sends the idempotency key', async () => {
  const { requests } = installFakeApi({ 'POST /coupons/{couponId}/transfer': {} });
  await api.post('/coupons/{couponId}/transfer', {
    path: { couponId: 'a/b' },
    body: { recipient: 'nour' },
    idempotencyKey: 'key-1',
  });
  expect(requests).toMatchObject([
    { path: '/coupons/a%2Fb/transfer', headers: { 'Idempotency-Key': 'key-1' } },
  ]);
});

test('times out after 15 seconds', async () => {
  configureHttp('https://api.perkade.test', (config) =>
    Promise.reject(new AxiosError(`${config.timeout} ms`, 'ECONNABORTED')),
  );
  await expect(api.get('/me')).rejects.toMatchObject({ problem: { code: 'timeout', detail: '15000 ms' } });
});

test('names the limit and the wait of a rate limit', () => {
  const error = new ApiError({ status: 429, code: 'rate_limited', detail: '', limit: 5, retryAfterSec: 601 });
  expect(getErrorMessage(error)).toBe('You reached the limit of 5 tries. Try again in 11 min.');
});

test('names the unit of a length limit', () => {
  expect(getFieldErrorMessage('too_short', 3)).toBe('Use at least 3 characters');
});

test('never shows the technical detail of an unknown code', () => {
  expect(getErrorMessage(new ApiError({ status: 409, code: 'future_code', detail: 'Row 7.' }))).toBe(
    'Something went wrong. Try again.',
  );
});

test('resolves a media path with its size', () => {
  installFakeApi();
  expect(resolveMediaUrl('/media/a.webp', 'list')).toBe('https://api.perkade.test/media/a.webp?size=list');
});

test.each([undefined, '', 'http://api.example.com', 'https://'])(
  'refuses the production address %j',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https address');
  },
);

describe('an upload', () => {
  /** Uploads over a connection that sends a tenth of the file every `intervalMs`. */
  async function uploadSlowly(intervalMs) {
    jest.useFakeTimers();
    configureHttp('https://api.perkade.test', async (config) => {
      for (let step = 1; step <= 10; step++) {
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        config.onUploadProgress({ progress: step / 10 });
      }
      return { data: 'stored', status: 201, statusText: '', headers: {}, config };
    });
    const outcome = uploadFiles('/media', { files: [createFakeFile('video.mp4', 'video/mp4')] }).catch(
      (error) => error.code,
    );
    await jest.runAllTimersAsync();
    return outcome;
  }

  test('outlasts the request timeout while it progresses', async () => {
    expect(await uploadSlowly(10_000)).toBe('stored');
  });

  test('times out when it stalls', async () => {
    expect(await uploadSlowly(20_000)).toBe('timeout');
  });
});
