import { startHttpServer } from '../startHttpServer';

const BASE_PATH = '/films/';

/** Renders a listing without sizes. A directory's name ends with a slash. */
export function renderListing(entryNames) {
  const links = entryNames.map(name => {
    const href = name.split('/').map(encodeURIComponent).join('/');
    return `<a href="${href}">entry</a>\n`;
  });
  return `<title>Index of /</title><pre>${links.join('')}</pre>`;
}

export function respondWith(status, headers = {}) {
  return (_, response) => response.writeHead(status, headers).end();
}

/**
 * Serves `resources`, whose keys are paths relative to the returned `baseUrl`.
 * A value is a response body or a request handler. Other directories get a
 * generated listing.
 */
export async function startDirectoryServer(resources) {
  const requests = [];
  const origin = await startHttpServer((request, response) => {
    const path = decodeURIComponent(request.url.slice(BASE_PATH.length));
    requests.push({ path, headers: request.headers });
    const resource = resources[path] ?? listDirectory(resources, path);
    if (typeof resource === 'function') resource(request, response);
    else response.end(resource);
  });
  return { baseUrl: origin + BASE_PATH, requests };
}

function listDirectory(resources, directoryPath) {
  const entryNames = Object.keys(resources)
    .filter(path => path.startsWith(directoryPath))
    .map(path => /^[^/]*\/?/.exec(path.slice(directoryPath.length))[0]);
  return renderListing([...new Set(entryNames)]);
}
