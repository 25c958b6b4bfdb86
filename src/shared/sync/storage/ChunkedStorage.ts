import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../../device/types';
import { TaskSequence } from './TaskSequence';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. */
const CHUNK_LENGTH = 300_000;
const CHUNK_KEY_SEPARATOR = '#';

interface Manifest {
  chunkKeys: string[];
}

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Native storage would replace each half of a split surrogate pair.
    if (/[\uD800-\uDBFF]/.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores JSON values of any size. A write adds new chunks and then replaces the
 * manifest, so an interrupted write leaves the previous value whole.
 * Keys must not contain `#`.
 */
export class ChunkedStorage {
  /** One sequence a key: a large cache write must not delay a queue write. */
  private readonly sequences = new Map<string, TaskSequence>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves with null if `key` is absent. Rejects if its value is unreadable. */
  getItem(key: string): Promise<unknown> {
    return this.getSequence(key).run(async () => {
      const manifestText = await this.storage.getItem(key);
      if (manifestText === null) {
        return null;
      }
      const { chunkKeys }: Manifest = JSON.parse(manifestText);
      const chunks = await Promise.all(
        chunkKeys.map(chunkKey => this.storage.getItem(chunkKey)),
      );
      if (chunks.includes(null)) {
        throw new Error(`A chunk of key=${key} is missing`);
      }
      return JSON.parse(chunks.join(''));
    });
  }

  setItem(key: string, value: unknown): Promise<void> {
    const chunks = splitIntoChunks(JSON.stringify(value));
    return this.getSequence(key).run(async () => {
      const chunkKeys: string[] = [];
      try {
        for (const chunk of chunks) {
          const chunkKey = `${key}${CHUNK_KEY_SEPARATOR}${createUuid()}`;
          chunkKeys.push(chunkKey);
          await this.storage.setItem(chunkKey, chunk);
        }
        const manifest: Manifest = { chunkKeys };
        await this.storage.setItem(key, JSON.stringify(manifest));
      } catch (error) {
        await Promise.allSettled(
          chunkKeys.map(chunkKey => this.storage.removeItem(chunkKey)),
        );
        throw error;
      }
      // The value is stored. Chunks that survive this clean-up go with the next write.
      await this.removeChunks(key, chunkKeys).catch(() => {});
    });
  }

  removeItem(key: string): Promise<void> {
    return this.getSequence(key).run(async () => {
      await this.storage.removeItem(key);
      await this.removeChunks(key, []);
    });
  }

  /** Removes every value whose key starts with `prefix`, except `retainedKey`. */
  async removeByPrefix(prefix: string, retainedKey?: string): Promise<void> {
    const storedKeys = await this.storage.getAllKeys();
    const keys = new Set([
      ...storedKeys.map(key => key.split(CHUNK_KEY_SEPARATOR)[0] ?? key),
      ...this.sequences.keys(),
    ]);
    await Promise.all(
      [...keys]
        .filter(key => key.startsWith(prefix) && key !== retainedKey)
        .map(key => this.removeItem(key)),
    );
  }

  private async removeChunks(
    key: string,
    retainedChunkKeys: string[],
  ): Promise<void> {
    const staleKeys = (await this.storage.getAllKeys()).filter(
      storedKey =>
        storedKey.startsWith(key + CHUNK_KEY_SEPARATOR) &&
        !retainedChunkKeys.includes(storedKey),
    );
    await Promise.all(
      staleKeys.map(staleKey => this.storage.removeItem(staleKey)),
    );
  }

  private getSequence(key: string): TaskSequence {
    const sequence = this.sequences.get(key) ?? new TaskSequence();
    this.sequences.set(key, sequence);
    return sequence;
  }
}
