import type { KeyValueStorage } from '../../src/shared/device/types';

/** The size of Android's CursorWindow, which bounds a readable value. */
export const MAX_VALUE_BYTES = 2 * 1024 * 1024;

type FailureRule = boolean | ((key: string) => boolean);

function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    byteCount += codeUnit < 0x80 ? 1 : codeUnit < 0x800 || isSurrogate ? 2 : 3;
  }
  return byteCount;
}

/** In-memory storage. Pass one instance to two devices to simulate a restart. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** True, or a predicate on the key, makes `getItem` reject. */
  failsReads: FailureRule = false;
  /** True, or a predicate on the key, makes `setItem` and `removeItem` reject. */
  failsWrites: FailureRule = false;
  private gate: Promise<void> = Promise.resolve();

  /** Suspends every later call until the returned function is called. */
  suspend(): () => void {
    let resume = () => {};
    this.gate = new Promise(resolve => {
      resume = resolve;
    });
    return resume;
  }

  getItem = async (key: string): Promise<string | null> => {
    await this.beginOperation('read', key, this.failsReads);
    return this.values.get(key) ?? null;
  };

  setItem = async (key: string, value: string): Promise<void> => {
    await this.beginOperation('write', key, this.failsWrites);
    if (countUtf8Bytes(value) > MAX_VALUE_BYTES) {
      throw new Error(`Value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    this.values.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    await this.beginOperation('remove', key, this.failsWrites);
    this.values.delete(key);
  };

  getAllKeys = async (): Promise<string[]> => {
    await this.beginOperation('list', '*', this.failsReads === true);
    return [...this.values.keys()];
  };

  private async beginOperation(
    operation: string,
    key: string,
    failureRule: FailureRule,
  ): Promise<void> {
    await this.gate;
    if (typeof failureRule === 'function' ? failureRule(key) : failureRule) {
      throw new Error(`Simulated failure to ${operation} key ${key}`);
    }
  }
}
