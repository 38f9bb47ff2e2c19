import { Directory, File, Paths } from 'expo-file-system';
import { transferFile } from '@/services/files/transferFile';
import {
  createCacheDirectory,
  fakeNativeFileSystem,
} from '@test/support/platform/fakeNativeFileSystem';
import { createFileDirectory } from './createFileDirectory';

jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () =>
    jest.requireActual('@test/support/platform/fakeNativeFileSystem')
      .fakeNativeFileSystem,
);
jest.useFakeTimers();

const FILM = { url: 'http://nas/a.mp4', headers: {} };

let files;

beforeEach(() => {
  createCacheDirectory();
  files = createFileDirectory(new Directory(Paths.cache, 'a'), 'foreground');
});

function startDownload(localPath = 'a.part', remoteFile = FILM) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const download = files.downloadFile(remoteFile, localPath, {
    signal: controller.signal,
    onProgress,
  });
  const task = fakeNativeFileSystem.lastTask;
  return { download, task, controller, onProgress };
}

async function downloadText(localPath, text) {
  const { download, task } = startDownload(localPath);
  task.receiveChunk(text);
  task.finishResponse();
  await download;
}

async function cancelDownload() {
  const { download, task, controller } = startDownload();
  task.receiveChunk('old');
  controller.abort();
  const error = await download.catch(rejection => rejection);
  return { task, error };
}

test('requests the escaped URL with the headers and the session type', () => {
  const headers = { Authorization: 'Basic YTpi' };

  const { task } = startDownload('a.part', { url: 'http://nas/[a]', headers });

  expect(task.request).toEqual({
    url: 'http://nas/%5Ba%5D',
    headers,
    sessionType: 'foreground',
  });
});

test.each([
  'Léon (1994).mp4',
  'Alien [1080p].mkv',
  "Bill & Ted's.mp4",
  '100% #1?.mp4',
  '七人の侍.mkv',
])('renames, lists and reads "%s"', async fileName => {
  await downloadText('a.part', 'film');

  files.renameFile('a.part', fileName);

  expect(files.listFileNames()).toEqual([fileName]);
  expect(new File(files.getFileUri(fileName)).textSync()).toBe('film');
});

test('replaces an existing file', async () => {
  await downloadText('a.jpg', 'old');

  await downloadText('a.jpg', 'newer');

  expect(files.getFileSize('a.jpg')).toBe(5);
});

test('treats a missing directory as empty', () => {
  files.deleteFile('a.jpg');
  files.deleteAllFiles();

  expect(files.listFileNames()).toEqual([]);
  expect(files.getFileSize('a.jpg')).toBeUndefined();
});

test('downloads again after all files were deleted', async () => {
  await downloadText('a.jpg', 'cover');

  files.deleteAllFiles();
  await downloadText('b.jpg', 'cover');

  expect(files.listFileNames()).toEqual(['b.jpg']);
});

test.each([
  ['a complete body', 4, 4],
  ['a truncated body', 10, 10],
  ['a body of unknown length', -1, undefined],
  ['a decompressed body', 2, undefined],
])('ends %s with the right total', async (_, contentLength, totalBytes) => {
  const { download, task, onProgress } = startDownload();

  task.receiveChunk('fi', contentLength);
  task.receiveChunk('lm', contentLength);
  task.finishResponse();
  await download;

  expect(onProgress).toHaveBeenLastCalledWith({ doneBytes: 4, totalBytes });
});

test('lets transferFile detect a truncated body', async () => {
  const transfer = transferFile(files, FILM, 'a.part', {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  fakeNativeFileSystem.lastTask.receiveChunk('film', 10);
  fakeNativeFileSystem.lastTask.finishResponse();

  await expect(transfer).rejects.toHaveProperty(
    'failure.kind',
    'transferInterrupted',
  );
});

test.each([
  ['HTTP 404', 'notFound'],
  ['server returned HTTP 401', 'unauthorized'],
  ['HTTP 503', 'serverError'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['“a” couldn’t be saved because there isn’t enough space.', 'diskFull'],
  ['Could not connect to the server.', 'unreachable'],
])('reports "%s" as %s', async (reason, expectedKind) => {
  const { download, task } = startDownload();

  task.failRequest(reason);

  await expect(download).rejects.toHaveProperty('failure.kind', expectedKind);
});

test('reports a cut connection as interrupted and leaves no file', async () => {
  const { download, task } = startDownload();

  task.receiveChunk('fi', 4);
  task.failRequest('unexpected end of stream');

  await expect(download).rejects.toHaveProperty(
    'failure.kind',
    'transferInterrupted',
  );
  expect(files.listFileNames()).toEqual([]);
});

test('cancels at once although the native task never settles', async () => {
  const { task, error } = await cancelDownload();

  expect(error.failure).toEqual({ kind: 'cancelled' });
  expect(task.cancel).toHaveBeenCalledTimes(1);
  expect(files.listFileNames()).toEqual([]);
});

test('sends no request if the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const download = files.downloadFile(FILM, 'a.part', {
    signal: controller.signal,
  });

  await expect(download).rejects.toHaveProperty('failure.kind', 'cancelled');
  expect(fakeNativeFileSystem.lastTask).toBeUndefined();
});

test('discards a task that keeps writing after the cancel', async () => {
  const { task } = await cancelDownload();

  task.receiveChunk('late');
  jest.runAllTimers();

  expect(task.release).toHaveBeenCalledTimes(1);
  expect(files.listFileNames()).toEqual([]);
});

test('keeps a retry apart from the cancelled task', async () => {
  const { task } = await cancelDownload();

  await downloadText('a.part', 'film');
  task.receiveChunk('late');
  jest.runAllTimers();

  expect(files.getFileSize('a.part')).toBe(4);
});

test('reports the free space of the device', () => {
  expect(files.getFreeBytes()).toBe(5_000_000_000);
});
