import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { registerCleanup } from '@test/support/cleanup';
import { startHttpServer } from '@test/support/startHttpServer';
import { rejectOnAbort } from '../cancellation';
import { axiosHttpClient } from '../http/axiosHttpClient';
import { createMediaFileClient } from './createMediaFileClient';

const client = createMediaFileClient(axiosHttpClient);

function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

async function serveRanges(content) {
  const traffic = { sentBytes: 0 };
  const url = await startHttpServer((request, response) => {
    const [start, last] = request.headers.range.match(/\d+/g).map(Number);
    const body = content.subarray(start, last + 1);
    const range = `bytes ${start}-${start + body.length - 1}/${content.length}`;
    traffic.sentBytes += body.length;
    response.writeHead(206, { 'Content-Range': range }).end(body);
  });
  return { file: { url, headers: {} }, traffic };
}

async function probeContent(content) {
  const { file } = await serveRanges(content);
  return client.fetchMediaFormat(file);
}

/** Appends `paddingBytes` to the last box of `boxPath`, and updates the size of each box on that path. */
function enlargeBox(content, boxPath, paddingBytes) {
  let start = 0;
  let end = 0;
  for (const boxType of boxPath.split('/')) {
    start = content.indexOf(boxType, start) - 4;
    end = start + content.readUInt32BE(start);
    content.writeUInt32BE(end - start + paddingBytes, start);
  }
  const padding = Buffer.alloc(paddingBytes);
  return Buffer.concat([
    content.subarray(0, end),
    padding,
    content.subarray(end),
  ]);
}

describe.each(['mp4', 'mkv'])('in an .%s file', extension => {
  test.each([
    ['aac', 'AAC'],
    ['ac3', 'AC-3'],
    ['eac3', 'E-AC-3'],
    ['dts', 'DTS'],
    ['truehd', 'TrueHD'],
  ])('names %s audio %s', async (baseName, audioCodec) => {
    const format = await probeContent(readFixture(`${baseName}.${extension}`));

    expect(format).toEqual({
      width: 64,
      height: 48,
      videoCodec: 'H.264',
      audioCodec,
    });
  });

  test('reports the first audio track, not the default one', async () => {
    const content = readFixture(`dts-then-default-aac.${extension}`);

    expect(await probeContent(content)).toHaveProperty('audioCodec', 'DTS');
  });

  test('reports only the video when there is no audio', async () => {
    const content = readFixture(`hevc-no-audio.${extension}`);

    expect(await probeContent(content)).toEqual({
      width: 64,
      height: 48,
      videoCodec: 'HEVC',
    });
  });

  test('rejects a file that ends before its tracks', async () => {
    const probe = probeContent(
      readFixture(`aac.${extension}`).subarray(0, 200),
    );

    await expect(probe).rejects.toHaveProperty(
      'failure.kind',
      'invalidResponse',
    );
  });
});

test.each([
  ['faststart.mp4', 'H.264', 'AAC'],
  ['fragmented.mp4', 'H.264', 'AAC'],
  ['quicktime.mp4', 'H.264', 'PCM'],
  ['mpeg2.mkv', 'MPEG-2', 'MP2'],
])('reads %s as %s and %s', async (fileName, videoCodec, audioCodec) => {
  const format = await probeContent(readFixture(fileName));

  expect(format).toMatchObject({ videoCodec, audioCodec });
});

test.each(['mdat', 'moov/trak/mdia/minf/stbl/stsz', 'moov/udta'])(
  'skips 8 MB of %s',
  async boxPath => {
    const content = enlargeBox(readFixture('dts.mp4'), boxPath, 8_000_000);
    const { file, traffic } = await serveRanges(content);

    const { audioCodec } = await client.fetchMediaFormat(file);

    expect(audioCodec).toBe('DTS');
    expect(traffic.sentBytes).toBeLessThan(200_000);
  },
);

test('skips an mdat box with a 64-bit size', async () => {
  // ffmpeg reserves an 8-byte free box before mdat for the longer header.
  const content = readFixture('dts.mp4');
  const start = content.indexOf('free') - 4;
  const sizeBytes = content.readUInt32BE(start + 8) + 8;
  content.write('\x00\x00\x00\x01mdat', start);
  content.writeBigUInt64BE(BigInt(sizeBytes), start + 8);

  expect(await probeContent(content)).toHaveProperty('audioCodec', 'DTS');
});

test('rejects a web page with invalidResponse', async () => {
  const url = await startHttpServer((_, response) =>
    response.end('<html><body>Log in</body></html>'),
  );

  const probe = client.fetchMediaFormat({ url, headers: {} });

  await expect(probe).rejects.toHaveProperty('failure.kind', 'invalidResponse');
});

test('reads a small file from a server that ignores Range', async () => {
  const url = await startHttpServer((_, response) =>
    response.end(readFixture('ac3.mkv')),
  );

  const { audioCodec } = await client.fetchMediaFormat({ url, headers: {} });

  expect(audioCodec).toBe('AC-3');
});

test('refuses a whole film from a server that ignores Range', async () => {
  const url = await startHttpServer((_, response) =>
    response.writeHead(200, { 'Content-Length': 8_000_000_000 }).write('x'),
  );

  const probe = client.fetchMediaFormat({ url, headers: {} });

  await expect(probe).rejects.toHaveProperty('failure.kind', 'limitExceeded');
});

test('rejects with cancelled when the signal aborts', async () => {
  const controller = new AbortController();
  const url = await startHttpServer(() => controller.abort());

  const probe = client.fetchMediaFormat(
    { url, headers: {} },
    controller.signal,
  );

  await expect(probe).rejects.toHaveProperty('failure.kind', 'cancelled');
});

test('times out after 8 s', async () => {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
  const stalledClient = createMediaFileClient({
    requestBytes: ({ signal }) => rejectOnAbort(new Promise(() => {}), signal),
  });

  const probe = stalledClient.fetchMediaFormat({ url: '', headers: {} });
  jest.advanceTimersByTime(8000);

  await expect(probe).rejects.toHaveProperty('failure.kind', 'timeout');
});
