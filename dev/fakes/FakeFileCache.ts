import axios from 'axios';
import type { CachedFile, FileCache } from '../../src/shared/device/types';

const URI_PREFIX = 'file:///cache/';

export interface FakeFile {
  content: string | ArrayBuffer;
  modifiedAtMs: number;
}

/** True if `path` is `target` or lies under the directory `target`. */
export function isWithinPath(path: string, target: string): boolean {
  return path === target || path.startsWith(`${target}/`);
}

/** In-memory files. Downloads are real HTTP requests. */
export class FakeFileCache implements FileCache {
  readonly filesByPath = new Map<string, FakeFile>();
  /** Makes `download` and `writeText` reject, like a full disk. */
  failsWrites = false;

  download = async (
    path: string,
    url: string,
    headers: Record<string, string>,
  ): Promise<number> => {
    const response = await axios.get<ArrayBuffer>(url, {
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (response.status === 200) {
      this.writeFile(path, response.data);
    }
    return response.status;
  };

  writeText = async (path: string, text: string): Promise<void> =>
    this.writeFile(path, text);

  getUri = async (path: string): Promise<string | null> =>
    this.filesByPath.has(path) ? URI_PREFIX + path : null;

  list = async (directory: string): Promise<CachedFile[]> =>
    [...this.filesByPath]
      .filter(([path]) => isWithinPath(path, directory))
      .map(([path, { content, modifiedAtMs }]) => ({
        path,
        sizeInBytes:
          typeof content === 'string' ? content.length : content.byteLength,
        modifiedAtMs,
      }));

  remove = async (target: string): Promise<void> => {
    [...this.filesByPath.keys()]
      .filter(path => isWithinPath(path, target))
      .forEach(path => this.filesByPath.delete(path));
  };

  /** Returns the content behind a URI from `getUri`, such as a shared file's. */
  readContent(uri: string): FakeFile['content'] | undefined {
    return this.filesByPath.get(uri.slice(URI_PREFIX.length))?.content;
  }

  private writeFile(path: string, content: FakeFile['content']): void {
    if (this.failsWrites) {
      throw new Error(`Simulated failure to write path ${path}`);
    }
    this.filesByPath.set(path, { content, modifiedAtMs: Date.now() });
  }
}
