import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../dev/server/testServer';

const server = await startTestServer();
afterAll(server.stop);
const { accessToken } = await server.addAccount();

async function send(path, body, headers) {
  const answer = await fetch(server.url + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${accessToken}`,
      ...headers,
    },
    body,
  });
  return { status: answer.status, ...(await answer.json()) };
}

test.each([
  ['cut short', '{"serial":', 400, /not valid JSON/],
  ['oversized', JSON.stringify({ serial: 'x'.repeat(2_000_000) }), 413, /over 16384 bytes/],
  ['deeply nested', `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, 400, /nested/],
  ['NUL-bearing', '{"serial":"x","nickname":"a\\u0000b"}', 400, /NUL/],
  ['half an emoji', '{"serial":"x","nickname":"\\ud83d"}', 400, /broken character/],
  ['missing a field', '{"serial":"x"}', 400, /^body\.nickname: /],
  ['of the wrong shape', '[]', 400, /expected object/],
])('a body that is %s is refused with its cause', async (_, body, status, cause) => {
  expect(await send('/devices/bind', body)).toMatchObject({
    status,
    message: expect.stringMatching(cause),
  });
});

test('a form post is told to send JSON', async () => {
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  expect((await send('/devices/bind', 'serial=x', form)).message).toContain('JSON');
});

test.each([
  ['/nowhere', 'not_found'],
  ['/devices/%E0%A4%A/alarms', 'invalid_request'],
  ['/devices/%00/alarms', 'unknown_device'],
  ['/devices/9999999999/alarms', 'unknown_device'],
])('the path %s gets an error of ours', async (path, code) => {
  expect((await send(path)).code).toBe(code);
});

test('an error is worded in the language that the caller asks for', async () => {
  const body = '{"serial":"x","nickname":"y"}';
  const { message } = await send('/devices/bind', body, { 'accept-language': 'da, de-AT;q=0.8' });
  expect(message).toContain('Seriennummer');
});
