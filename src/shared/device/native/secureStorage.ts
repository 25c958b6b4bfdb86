import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStorage, SecureStorage } from '../types';

const INSTALLATION_MARKER_KEY = 'isSecureStorageInitialized';

/**
 * The iOS Keychain outlives an uninstall and is restored from backups; `markerStorage` is neither.
 * A missing marker therefore means that the Keychain's content belongs to another installation.
 */
export function createSecureStorage(
  markerStorage: KeyValueStorage,
): SecureStorage {
  let initialization: Promise<void> | null = null;

  async function clearPreviousInstallation(): Promise<void> {
    if ((await markerStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await EncryptedStorage.clear();
      await markerStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
  }

  function initializeOnce(): Promise<void> {
    initialization ??= clearPreviousInstallation().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  async function getItem(key: string): Promise<string | null> {
    await initializeOnce();
    // iOS resolves a missing key with undefined.
    return (await EncryptedStorage.getItem(key)) ?? null;
  }

  return {
    getItem,
    async setItem(key, value) {
      await initializeOnce();
      await EncryptedStorage.setItem(key, value);
    },
    async removeItem(key) {
      await initializeOnce();
      try {
        await EncryptedStorage.removeItem(key);
      } catch (error) {
        // iOS rejects the removal of a missing key.
        if ((await getItem(key)) !== null) {
          throw error;
        }
      }
    },
  };
}
