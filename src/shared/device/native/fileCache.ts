import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';
import { TaskSequence } from '../../sync/storage/TaskSequence';
import type { FileCache } from '../types';
import {
  convertPathToUri,
  getParentDirectory,
  removeIfPresent,
} from './fileSystem';

const IDLE_TIMEOUT_MS = 15_000;
const HTTP_OK = 200;

/** react-native-share can share only from the cache directory on Android. */
function resolvePath(path: string): string {
  return `${CachesDirectoryPath}/${path}`;
}

function downloadToFile(
  absolutePath: string,
  url: string,
  headers: Record<string, string>,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // Otherwise iOS keeps a second copy in its HTTP cache, which outlives sign-out.
      cacheable: false,
      // When iOS could resume an interrupted download, the library's promise never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
}

/** Two replacements of one file would remove each other's result if they interleaved. */
const replacements = new TaskSequence();

function replaceFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  return replacements.run(async () => {
    await mkdir(getParentDirectory(destinationPath));
    // iOS does not move onto an existing file.
    await removeIfPresent(destinationPath);
    await moveFile(sourcePath, destinationPath);
  });
}

export const fileCache: FileCache = {
  async download(path, url, headers) {
    const temporaryPath = resolvePath(`${generateUuid()}.download`);
    try {
      const statusCode = await downloadToFile(temporaryPath, url, headers);
      if (statusCode === HTTP_OK) {
        await replaceFile(temporaryPath, resolvePath(path));
      }
      return statusCode;
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },

  async writeText(path, text) {
    const absolutePath = resolvePath(path);
    await mkdir(getParentDirectory(absolutePath));
    await writeFile(absolutePath, text, 'utf8');
  },

  async getUri(path) {
    const absolutePath = resolvePath(path);
    return (await exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },

  async list(directory) {
    const absolutePath = resolvePath(directory);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({
        path: `${directory}/${entry.name}`,
        sizeInBytes: entry.size,
        modifiedAtMs: entry.mtime?.getTime() ?? 0,
      }));
  },

  remove: path => removeIfPresent(resolvePath(path)),
};
