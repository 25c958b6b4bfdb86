import { createStore, delMany, entries, get, set } from 'idb-keyval';
import type { FileCache } from '../../../src/shared/device/types';
import { isWithinPath } from '../../fakes/FakeFileCache';

/** Keeps files in IndexedDB, so they survive a reload and show offline. */
export function createBrowserFileCache(): FileCache {
  const store = createStore('files', 'values');
  const urisByPath = new Map<string, string>();

  function revokeUri(path: string): void {
    URL.revokeObjectURL(urisByPath.get(path) ?? '');
    urisByPath.delete(path);
  }

  async function writeFile(path: string, content: Blob): Promise<void> {
    await set(path, new File([content], path, { type: content.type }), store);
    revokeUri(path);
  }

  async function listFiles(target: string): Promise<[string, File][]> {
    const files = await entries<string, File>(store);
    return files.filter(([path]) => isWithinPath(path, target));
  }

  return {
    async download(path, url, headers) {
      const response = await fetch(url, { headers, cache: 'no-store' });
      if (response.status === 200) {
        await writeFile(path, await response.blob());
      }
      return response.status;
    },
    writeText: (path, text) => writeFile(path, new Blob([text])),
    async getUri(path) {
      const file = await get<File>(path, store);
      if (file && !urisByPath.has(path)) {
        urisByPath.set(path, URL.createObjectURL(file));
      }
      return urisByPath.get(path) ?? null;
    },
    async list(directory) {
      return (await listFiles(directory)).map(([path, file]) => ({
        path,
        sizeInBytes: file.size,
        modifiedAtMs: file.lastModified,
      }));
    },
    async remove(target) {
      const paths = (await listFiles(target)).map(([path]) => path);
      await delMany(paths, store);
      paths.forEach(revokeUri);
    },
  };
}
