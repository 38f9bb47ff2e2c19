// Stands in for expo-file-system's native module below the library's own
// JavaScript. It follows the Kotlin source, the stricter of the two platforms.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { registerCleanup } from '../cleanup';

function parseJavaUri(uri) {
  if (/[ "<>[\\\]^`{|}]/.test(uri))
    throw new Error(`Illegal character: ${uri}`);
  return uri;
}

class FileSystemPath {
  constructor(uri) {
    this.path = path.resolve(fileURLToPath(parseJavaUri(uri)));
  }
  validatePath() {}
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  write(text) {
    fs.writeFileSync(this.path, text);
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  rename(newName) {
    const newPath = path.join(this.path, '..', newName);
    if (fs.existsSync(newPath)) throw new Error(`File exists: ${newPath}`);
    fs.renameSync(this.path, newPath);
    this.path = newPath;
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  create({ idempotent }) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
  info() {
    return { files: fs.readdirSync(this.path) };
  }
}

/** A test plays the server through `receiveChunk`, `finishResponse` and `failRequest`. */
class FileSystemDownloadTask {
  listeners = new Set();
  // As on Android, a cancelled task may never settle.
  cancel = jest.fn();
  release = jest.fn();

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  start(url, file, options) {
    fakeNativeFileSystem.lastTask = this;
    this.request = { url: parseJavaUri(url), ...options };
    this.file = file;
    return new Promise((resolve, reject) => {
      this.finishResponse = () => resolve(file.uri);
      this.failRequest = reason =>
        reject(new Error(`Unable to download a file: ${reason}`));
    });
  }
  receiveChunk(text, totalBytes = -1) {
    fs.appendFileSync(this.file.path, text);
    for (const listener of this.listeners) {
      listener({ bytesWritten: this.file.size, totalBytes });
    }
  }
}

export const fakeNativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemDownloadTask,
  availableDiskSpace: 5_000_000_000,
  cacheDirectory: undefined,
  lastTask: undefined,
};

/** Points `Paths.cache` at an empty directory until the test ends. */
export function createCacheDirectory() {
  const directoryPath = fs.mkdtempSync(path.join(tmpdir(), 'reelbeam-'));
  fakeNativeFileSystem.cacheDirectory = pathToFileURL(directoryPath).href;
  fakeNativeFileSystem.lastTask = undefined;
  registerCleanup(() => fs.rmSync(directoryPath, { recursive: true }));
}
