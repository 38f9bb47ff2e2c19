import { startContentDirectory } from '@test/support/upnp/startContentDirectory';
import {
  formatBrowseResponse,
  formatFault,
  formatItem,
  formatResource,
} from '@test/support/upnp/upnpDocuments';
import { confirmFile } from './confirmFile';

const CACHED_FILM = {
  relativePath: 'Dune (100 bytes).mp4',
  fileName: 'Dune.mp4',
  sizeBytes: 100,
  streamUrl: 'http://nas.test/1.mp4',
  containerId: '64',
};

async function confirmCachedFilm(handleBrowse) {
  const { client, server } = await startContentDirectory(handleBrowse);
  return confirmFile(client, server, CACHED_FILM);
}

test('returns the current URL of the file with the same name and size', async () => {
  const file = await confirmCachedFilm(() =>
    formatBrowseResponse([
      formatItem('Akira'),
      formatItem('Dune', formatResource({ url: 'http://nas.test/2.mp4' })),
    ]),
  );

  expect(file.streamUrl).toBe('http://nas.test/2.mp4');
});

test.each([
  ['name', formatItem('Akira')],
  ['size', formatItem('Dune', formatResource({ attributes: 'size="200"' }))],
])(
  'does not confirm a file with another %s at the cached URL',
  async (_, item) => {
    expect(
      await confirmCachedFilm(() => formatBrowseResponse([item])),
    ).toBeUndefined();
  },
);

test.each([701, 501, 402])(
  'returns undefined for fault %i',
  async errorCode => {
    expect(
      await confirmCachedFilm(() => formatFault(errorCode)),
    ).toBeUndefined();
  },
);

test('rejects when the connection fails', async () => {
  const confirmation = confirmCachedFilm((_, response) => {
    response.destroy();
  });

  await expect(confirmation).rejects.toMatchObject({
    failure: { kind: 'unreachable' },
  });
});
