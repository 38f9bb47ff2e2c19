import { startHttpServer } from '@test/support/startHttpServer';
import { axiosHttpClient } from '../http/axiosHttpClient';
import { createMediaFileClient } from './createMediaFileClient';

const FILM_BYTES = 8_000_000_000;

async function fetchFileSize(handlers) {
  const url = await startHttpServer((request, response) =>
    request.headers.authorization === 'Basic dGVzdA=='
      ? handlers[request.method](response, request)
      : response.writeHead(401).end(),
  );
  const file = { url, headers: { Authorization: 'Basic dGVzdA==' } };
  return createMediaFileClient(axiosHttpClient).fetchFileSize(file);
}

function refuseMethod(response) {
  response.writeHead(405, { 'Content-Length': 150 }).end();
}

function sendFirstByte(response, request) {
  const range = request.headers.range.replace('=', ' ');
  response.writeHead(206, { 'Content-Range': `${range}/${FILM_BYTES}` });
  response.end('x');
}

test('reads the length of a HEAD response', async () => {
  const sizeBytes = await fetchFileSize({
    HEAD: response =>
      response.writeHead(200, { 'Content-Length': FILM_BYTES }).end(),
  });

  expect(sizeBytes).toBe(8_000_000_000);
});

test.each([
  ['is refused', refuseMethod],
  ['has no length', response => response.writeHead(200).end()],
  [
    'has the length 0',
    response => response.writeHead(200, { 'Content-Length': 0 }).end(),
  ],
  ['closes the connection', response => response.destroy()],
])('requests a range when HEAD %s', async (_, handleHead) => {
  const sizeBytes = await fetchFileSize({
    HEAD: handleHead,
    GET: sendFirstByte,
  });

  expect(sizeBytes).toBe(8_000_000_000);
});

test('returns undefined when Content-Range states no size', async () => {
  const sizeBytes = await fetchFileSize({
    HEAD: refuseMethod,
    GET: response =>
      response.writeHead(206, { 'Content-Range': 'bytes 0-0/*' }).end('x'),
  });

  expect(sizeBytes).toBeUndefined();
});

test('does not wait for the film when the server ignores Range', async () => {
  const sizeBytes = await fetchFileSize({
    HEAD: refuseMethod,
    GET: response =>
      response.writeHead(200, { 'Content-Length': FILM_BYTES }).write('x'),
  });

  expect(sizeBytes).toBeUndefined();
});

test('rejects with notFound for a missing file', async () => {
  const sendNotFound = response => response.writeHead(404).end();

  const request = fetchFileSize({ HEAD: sendNotFound, GET: sendNotFound });

  await expect(request).rejects.toHaveProperty('failure.kind', 'notFound');
});
