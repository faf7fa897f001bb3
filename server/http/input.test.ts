import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { readBody } from './input';

const request = (chunks, headers) =>
  Object.assign(Readable.from(chunks), {
    headers: { 'content-type': 'application/json', ...headers },
  });
const bytes = Buffer.from('\uFEFF{"name":"Kühlbox"}');

test('a byte order mark, a named charset and a character split over two packets are all read', async () => {
  const chunks = [...bytes].map((byte) => Buffer.of(byte));
  const headers = { 'content-type': 'Application/JSON; charset=UTF-8' };

  expect(await readBody(request(chunks, headers), bytes.length)).toEqual({ name: 'Kühlbox' });
});

function* brokenOff() {
  yield bytes;
  throw new Error('aborted');
}

test.each([
  ['one byte too long', () => request([bytes, Buffer.from(' ')]), 'body_too_large'],
  ['compressed', () => request([bytes], { 'content-encoding': 'gzip' }), 'unsupported_body'],
  ['a form', () => request([bytes], { 'content-type': 'multipart/form-data' }), 'unsupported_body'],
  ['in Latin-1', () => request([Buffer.from('["Kühlbox"]', 'latin1')]), 'malformed_body'],
  ['broken off', () => request(brokenOff()), 'malformed_body'],
  ['given up before it is read', () => request([bytes]).destroy(), 'malformed_body'],
])('a body that is %s is refused', async (_, make, code) => {
  await expect(readBody(make(), bytes.length)).rejects.toMatchObject({ code });
});
