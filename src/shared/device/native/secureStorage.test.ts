import { NativeModules } from 'react-native';
import { FakeStorage } from '../../../../dev/fakes/FakeStorage';

// The library's JavaScript runs on this stand-in for its iOS module.
const keychain = new Map();
NativeModules.RNEncryptedStorage = {
  getItem: async key => keychain.get(key),
  setItem: async (key, value) => keychain.set(key, value),
  clear: async () => keychain.clear(),
  removeItem: jest.fn(async key => {
    if (!keychain.delete(key)) {
      throw Object.assign(new Error('errSecItemNotFound'), { code: '-25300' });
    }
  }),
};
const { createSecureStorage } = require('./secureStorage');

beforeEach(() => keychain.clear());

it('clears a token that an earlier installation left in the Keychain', async () => {
  keychain.set('token', 'old');
  const storage = createSecureStorage(new FakeStorage());
  expect(await storage.getItem('token')).toBeNull();
});

it('keeps a token across restarts of one installation', async () => {
  const markerStorage = new FakeStorage();
  await createSecureStorage(markerStorage).setItem('token', 'new');
  expect(await createSecureStorage(markerStorage).getItem('token')).toBe('new');
});

it('keeps the token and retries after the marker could not be read', async () => {
  const markerStorage = new FakeStorage();
  await createSecureStorage(markerStorage).setItem('token', 'new');
  const storage = createSecureStorage(markerStorage);

  markerStorage.failsReads = true;
  await expect(storage.getItem('token')).rejects.toThrow();
  markerStorage.failsReads = false;

  expect(await storage.getItem('token')).toBe('new');
});

it('resolves the removal of a missing key', async () => {
  const storage = createSecureStorage(new FakeStorage());
  await expect(storage.removeItem('token')).resolves.toBeUndefined();
});

it('rejects a removal that leaves the value stored', async () => {
  const storage = createSecureStorage(new FakeStorage());
  await storage.setItem('token', 'new');
  NativeModules.RNEncryptedStorage.removeItem.mockRejectedValueOnce(
    new Error('errSecIO'),
  );
  await expect(storage.removeItem('token')).rejects.toThrow('errSecIO');
});
