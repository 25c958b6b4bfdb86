import type { KeyValueStorage } from '../../src/shared/device/types';

/** Resolves with a value that changes whenever a cache write completes. */
export async function readCacheManifest(
  storage: KeyValueStorage,
): Promise<string | null> {
  const keys = await storage.getAllKeys();
  const manifestKey = keys.find(key => /^cache:[^#]*$/.test(key));
  return manifestKey ? storage.getItem(manifestKey) : null;
}
