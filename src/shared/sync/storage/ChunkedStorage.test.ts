import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { ChunkedStorage } from './ChunkedStorage';

let device;
let storage;

beforeEach(() => {
  device = new FakeStorage();
  storage = new ChunkedStorage(device);
});

test('every stored value is valid UTF-8 under 1 MB', async () => {
  const text = '🧵'.repeat(400_000) + '縫'.repeat(400_000);

  await storage.setItem('key', text);

  const chunks = [...device.values.values()].map(value => Buffer.from(value));
  expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(
    1_000_000,
  );
  expect(chunks.some(chunk => chunk.includes('\uFFFD'))).toBe(false);
  expect(await storage.getItem('key')).toBe(text);
});

test('an interrupted write leaves the previous value', async () => {
  await storage.setItem('key', 'previous');
  device.failsWrites = key => key === 'key';

  await expect(storage.setItem('key', 'next')).rejects.toThrow();

  expect(await storage.getItem('key')).toBe('previous');
});

test('a write removes the chunks of the previous value', async () => {
  await storage.setItem('key', 'x'.repeat(1_000_000));

  await storage.setItem('key', 'short');

  expect(device.values.size).toBe(2);
});

test('a value with a missing chunk is unreadable rather than absent', async () => {
  await storage.setItem('key', 'value');
  device.values.delete([...device.values.keys()].find(key => key !== 'key'));

  await expect(storage.getItem('key')).rejects.toThrow('missing');
});
