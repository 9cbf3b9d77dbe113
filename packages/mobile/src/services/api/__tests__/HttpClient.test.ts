import { z } from 'zod';

import { installFakeTimers } from '../../../../test/fakeApi/testPhone';
import { UserFacingError } from '../../../helpers/errors';
import { isTransientError } from '../ApiError';
import { HttpClient } from '../HttpClient';

installFakeTimers();

function fetchCount(fetch, credentials) {
  const client = new HttpClient(
    { apiBaseUrl: 'https://api.wavetrail.test', fetch },
    credentials
  );
  return client.fetchJson(
    { method: 'GET', path: '/count' },
    z.object({ count: z.number() })
  );
}

test('sends the session token as a bearer header', async () => {
  const fetch = jest.fn(async () => Response.json({ count: 1 }));
  await fetchCount(fetch, { sessionToken: 'abc' });
  expect(fetch.mock.calls[0][1].headers.Authorization).toBe('Bearer abc');
});

test('reports the status, code, message and Retry-After of an error response', async () => {
  const error = await fetchCount(async () =>
    Response.json(
      { error: { code: 'joinLocked', message: 'Locked.' } },
      { status: 429, headers: { 'Retry-After': '900' } }
    )
  ).catch(reason => reason);

  expect(error).toBeInstanceOf(UserFacingError);
  expect(error).toMatchObject({
    status: 429,
    code: 'joinLocked',
    message: 'Locked.',
    retryAfterSec: 900,
  });
});

test('times out after 15 s when the body stalls after the headers', async () => {
  const onError = jest.fn();
  fetchCount(async (_url, { signal }) => ({
    ok: true,
    text: () =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  })).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0].code).toBe('timeout');
});

test('reports a failed connection as offline', async () => {
  await expect(
    fetchCount(() => Promise.reject(new TypeError('Failed')))
  ).rejects.toMatchObject({ code: 'offline', status: null });
});

test('rejects a success body that does not match the schema', async () => {
  await expect(
    fetchCount(async () => Response.json({ count: 'one' }))
  ).rejects.toMatchObject({ code: 'unexpectedResponse' });
});

test('rejects a 200 page from a proxy where the API answers 204', async () => {
  const client = new HttpClient({
    apiBaseUrl: 'https://api.wavetrail.test',
    fetch: async () => new Response('<html>Back soon</html>'),
  });
  await expect(
    client.sendRequest({ method: 'DELETE', path: '/account' })
  ).rejects.toMatchObject({ code: 'unexpectedResponse' });
});

test('treats a 401 page from a proxy as transient and keeps the session', async () => {
  const onSessionRejected = jest.fn();
  const error = await fetchCount(
    async () => new Response('<html>Log in</html>', { status: 401 }),
    { sessionToken: 'abc', onSessionRejected }
  ).catch(reason => reason);

  expect(isTransientError(error)).toBe(true);
  expect(onSessionRejected).not.toHaveBeenCalled();
});
