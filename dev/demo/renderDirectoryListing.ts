const NAME_COLUMN_WIDTH = 50;
const SIZE_COLUMN_WIDTH = 20;
const MODIFICATION_TIME = '01-Mar-2025 20:15';

/** Renders nginx's autoindex page. A name that ends in a slash is a subdirectory. */
export function renderDirectoryListing(
  directoryPath: string,
  entryNames: string[],
  getSizeBytes: (fileName: string) => number,
): string {
  const title = `Index of ${escapeHtml(directoryPath)}`;
  const sortedNames = [...entryNames].sort();
  return [
    '<html>',
    `<head><title>${title}</title></head>`,
    '<body>',
    `<h1>${title}</h1><hr><pre><a href="../">../</a>`,
    ...sortedNames
      .filter(name => name.endsWith('/'))
      .map(name => renderRow(name, '-')),
    ...sortedNames
      .filter(name => !name.endsWith('/'))
      .map(name => renderRow(name, String(getSizeBytes(name)))),
    '</pre><hr></body>',
    '</html>',
  ].join('\r\n');
}

function renderRow(name: string, size: string): string {
  const href = name.split('/').map(encodeURIComponent).join('/');
  const link = `<a href="${href}">${escapeHtml(name)}</a>`;
  const padding = ''.padEnd(NAME_COLUMN_WIDTH - name.length);
  return `${link}${padding} ${MODIFICATION_TIME}${size.padStart(SIZE_COLUMN_WIDTH)}`;
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
