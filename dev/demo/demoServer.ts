import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createServer, STATUS_CODES } from 'node:http';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import path from 'node:path';
import querystring from 'node:querystring';
import send from 'send';
import {
  DEMO_CREDENTIALS,
  DEMO_DIRECTORY_PATH,
  PRIVATE_DIRECTORY_PATH,
} from './demoAddress';
import { DEMO_FILE_PATHS } from './demoFilms';
import { renderDirectoryListing } from './renderDirectoryListing';

const ASSET_DIRECTORY = path.join(__dirname, 'assets');
const CLIP_FILE_NAME = 'clip.mp4';
const ARTWORK_PATH_PATTERN = /^\/artwork\/[\w-]+\.jpg$/;
/** The prefix of the fake DLNA server's stream URLs. */
const DLNA_MEDIA_PATH = '/media/';
const PRIVATE_FILM_COUNT = 6;

const FILM_PATHS = [
  ...DEMO_FILE_PATHS.map(filePath => DEMO_DIRECTORY_PATH + filePath),
  ...DEMO_FILE_PATHS.slice(0, PRIVATE_FILM_COUNT).map(
    filePath => PRIVATE_DIRECTORY_PATH + filePath,
  ),
];

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Range, Cache-Control'],
  ['Access-Control-Expose-Headers', 'Content-Length, Content-Range'],
]);

/** Resolves once the server listens, and rejects if `port` is in use. */
export async function startDemoServer(
  port: number,
  host: string,
): Promise<Server> {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return server;
}

function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const [encodedPath = ''] = (request.url ?? '').split('?');
  // Unlike decodeURIComponent, this does not throw on a malformed escape.
  const requestPath = querystring.unescape(encodedPath);
  response.setHeaders(CORS_HEADERS);

  if (request.method === 'OPTIONS') {
    sendStatus(response, 204);
  } else if (!isAuthorized(request, requestPath)) {
    // A WWW-Authenticate challenge would open the browser's own login prompt.
    sendStatus(response, 401);
  } else if (isFilm(requestPath)) {
    sendAsset(response, CLIP_FILE_NAME);
  } else if (ARTWORK_PATH_PATTERN.test(requestPath)) {
    sendAsset(response, path.posix.basename(requestPath));
  } else if (isDirectory(requestPath)) {
    sendDirectoryListing(response, requestPath);
  } else if (isDirectory(`${requestPath}/`)) {
    response.setHeader('Location', `${encodedPath}/`);
    sendStatus(response, 301);
  } else {
    sendStatus(response, 404);
  }
}

function isAuthorized(request: IncomingMessage, requestPath: string): boolean {
  if (!requestPath.startsWith(PRIVATE_DIRECTORY_PATH)) return true;
  const { username, password } = DEMO_CREDENTIALS;
  const token = btoa(`${username}:${password}`);
  return request.headers.authorization === `Basic ${token}`;
}

function isFilm(requestPath: string): boolean {
  return (
    FILM_PATHS.includes(requestPath) || requestPath.startsWith(DLNA_MEDIA_PATH)
  );
}

function isDirectory(requestPath: string): boolean {
  return requestPath.endsWith('/') && listEntryNames(requestPath).length > 0;
}

function listEntryNames(directoryPath: string): string[] {
  const entryNames = FILM_PATHS.filter(filmPath =>
    filmPath.startsWith(directoryPath),
  ).map(filmPath => filmPath.slice(directoryPath.length).replace(/\/.*/, '/'));
  return [...new Set(entryNames)];
}

function sendDirectoryListing(
  response: ServerResponse,
  directoryPath: string,
): void {
  const { size } = statSync(path.join(ASSET_DIRECTORY, CLIP_FILE_NAME));
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(
    renderDirectoryListing(
      directoryPath,
      listEntryNames(directoryPath),
      () => size,
    ),
  );
}

function sendAsset(response: ServerResponse, fileName: string): void {
  send(response.req, fileName, { root: ASSET_DIRECTORY })
    // The default error handler removes the CORS headers.
    .on('error', (error: { status: number }) =>
      sendStatus(response, error.status),
    )
    .pipe(response);
}

function sendStatus(response: ServerResponse, statusCode: number): void {
  response.statusCode = statusCode;
  response.end(STATUS_CODES[statusCode]);
}
