import fc from 'fast-check';
import { startContentDirectory } from '@test/support/upnp/startContentDirectory';
import {
  formatBrowseResponse,
  formatContainer,
  formatEnvelope,
  formatItem,
} from '@test/support/upnp/upnpDocuments';
import { getFailure } from '@/domain/failure';

const ITEMS = ['A', 'B', 'C', 'D', 'E'].map(title => formatItem(title));
const FILE_NAMES = ['A.mp4', 'B.mp4', 'C.mp4', 'D.mp4', 'E.mp4'];

afterEach(() => jest.useRealTimers());

/** Resolves with the file names of the root container, or with the failure. */
async function browseRoot(handleBrowse, signal) {
  const { client, server } = await startContentDirectory(handleBrowse);
  return client
    .browseContainer(server, '0', signal)
    .then(({ files }) => files.map(file => file.fileName), getFailure);
}

function formatShortPage(objects, startingIndex, totalMatches) {
  const page = objects.slice(startingIndex, startingIndex + 2);
  return formatBrowseResponse(page, totalMatches);
}

test.each([5, 0, 9])(
  'joins short pages with TotalMatches %i',
  async totalMatches => {
    const fileNames = await browseRoot(({ startingIndex }) =>
      formatShortPage(ITEMS, startingIndex, totalMatches),
    );

    expect(fileNames).toEqual(FILE_NAMES);
  },
);

test('advances by every returned object and stops at TotalMatches', async () => {
  const objects = [formatContainer('1'), formatItem('notes', ''), ...ITEMS];
  const { client, server, browseRequests } = await startContentDirectory(
    ({ startingIndex }) => formatShortPage(objects, startingIndex, 7),
  );

  await client.browseContainer(server, '0');

  expect(browseRequests.map(request => request.startingIndex)).toEqual([
    0, 2, 4, 6,
  ]);
});

test.each([5, 0])(
  'requests everything at once if StartingIndex is ignored and TotalMatches is %i',
  async totalMatches => {
    const fileNames = await browseRoot(({ requestedCount }) =>
      requestedCount === 0
        ? formatBrowseResponse(ITEMS, totalMatches)
        : formatShortPage(ITEMS, 0, totalMatches),
    );

    expect(fileNames).toEqual(FILE_NAMES);
  },
);

test.each([
  ['the first page for ever', formatShortPage(ITEMS, 0, 5)],
  ['HTML', '<!DOCTYPE html><html><body><p>Log in<br></body></html>'],
  ['a truncated envelope', formatBrowseResponse(ITEMS).slice(0, -200)],
  ['no Result', formatEnvelope('<u:BrowseResponse/>')],
  [
    'a truncated Result',
    formatEnvelope(
      '<u:BrowseResponse><Result>&lt;DIDL-Lite&gt;</Result></u:BrowseResponse>',
    ),
  ],
  [
    'an empty Result for 5 objects',
    formatEnvelope(
      '<u:BrowseResponse><Result/><NumberReturned>5</NumberReturned></u:BrowseResponse>',
    ),
  ],
])('rejects a server that sends %s', async (_, body) => {
  expect(await browseRoot(() => body)).toEqual({ kind: 'invalidResponse' });
});

test('rejects when the connection is cut in the second page', async () => {
  const failure = await browseRoot(({ startingIndex }, response) => {
    const body = formatShortPage(ITEMS, startingIndex, 5);
    if (startingIndex === 0) return body;
    response.write(body.slice(0, 300), () => response.destroy());
  });

  expect(failure).toEqual({ kind: 'unreachable' });
});

test('repeats a request whose connection the server had closed', async () => {
  const handleBrowse = jest
    .fn(() => formatBrowseResponse(ITEMS))
    .mockImplementationOnce((_, response) => {
      response.destroy();
    });

  expect(await browseRoot(handleBrowse)).toEqual(FILE_NAMES);
});

test('rejects a response that is unfinished after 30 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  const failure = await browseRoot((_, response) => {
    response.write(' ', () => jest.advanceTimersByTime(30_000));
  });

  expect(failure).toEqual({ kind: 'timeout' });
});

test('rejects when it is cancelled during a request', async () => {
  const controller = new AbortController();

  const failure = await browseRoot(() => controller.abort(), controller.signal);

  expect(failure).toEqual({ kind: 'cancelled' });
});

test('refuses a response over 50 MB before reading it', async () => {
  const failure = await browseRoot((_, response) => {
    response.writeHead(200, { 'Content-Length': 50_000_001 }).write(' ');
  });

  expect(failure).toEqual({ kind: 'limitExceeded', limitName: 'listingBytes' });
});

test.each([
  ['films', 'filmCount', formatItem],
  ['containers', 'directoryCount', formatContainer],
  ['other items', 'filmCount', id => `<item id="${id}"/>`],
])(
  'ends an endless listing of %s at %s',
  async (_, limitName, formatObject) => {
    const failure = await browseRoot(({ startingIndex, requestedCount }) => {
      const objects = Array.from({ length: requestedCount }, (_, index) =>
        formatObject(String(startingIndex + index)),
      );
      return formatBrowseResponse(objects, 0);
    });

    expect(failure).toEqual({ kind: 'limitExceeded', limitName });
  },
);

test('keeps any title or container id as text through SOAP and DIDL', async () => {
  const { client, server } = await startContentDirectory(({ containerId }) =>
    formatBrowseResponse([
      formatContainer(containerId, `A${containerId}`),
      formatItem(`A${containerId}`),
    ]),
  );
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...`<>&"'$ \t\n`, '&amp;', '&#60;', ']]>', '<script>'),
  );

  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1 }), async id => {
      const title = `A${id}`.normalize('NFC');

      expect(await client.browseContainer(server, id)).toMatchObject({
        containers: [{ id, title }],
        files: [{ containerId: id, fileName: `${title}.mp4` }],
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});
