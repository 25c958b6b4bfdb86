import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';

// The libraries' JavaScript runs on these stand-ins for their iOS modules, over a real directory.
const cacheDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'seamline-'));
const downloadFile = jest.fn();
const onDownloadResumable = jest.fn(() => ({ remove() {} }));
const openShareSheet = jest.fn();
const copyToNewFile = (source, destination) =>
  fs.promises.copyFile(source, destination, fs.constants.COPYFILE_EXCL);

NativeModules.RNShare = { getConstants: () => ({}), open: openShareSheet };
NativeModules.ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: cacheDirectory,
    FileTypeRegular: 'file',
  }),
  downloadFile,
  onDownloadResumable,
  exists: async filePath => fs.existsSync(filePath),
  mkdir: directory => fs.promises.mkdir(directory, { recursive: true }),
  unlink: filePath => fs.promises.rm(filePath, { recursive: true }),
  writeFile: (filePath, data) =>
    fs.promises.writeFile(filePath, data, 'base64'),
  copyFile: copyToNewFile,
  moveFile: (source, destination) =>
    copyToNewFile(source, destination).then(() => fs.rmSync(source)),
  readDir: async directory =>
    fs.readdirSync(directory).map(name => {
      const stats = fs.statSync(path.join(directory, name));
      const type = stats.isFile() ? 'file' : 'directory';
      return { name, type, size: stats.size, mtime: stats.mtimeMs / 1000 };
    }),
};
const { fileCache } = require('./fileCache');
const { shareSheet } = require('./shareSheet');

const readUri = uri => fs.readFileSync(fileURLToPath(uri), 'utf8');
const listCacheDirectory = () => fs.readdirSync(cacheDirectory);
const downloadPhoto = () =>
  fileCache.download('photos/a.jpg', 'https://server.test/photos/a', {
    Authorization: 'Bearer token',
  });

function respondWith(statusCode, body) {
  downloadFile.mockImplementation(async ({ toFile }) => {
    fs.writeFileSync(toFile, body);
    return { statusCode };
  });
}

beforeEach(() => fs.mkdirSync(cacheDirectory, { recursive: true }));
afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

describe('fileCache.download', () => {
  it('stores the body of a 200 response over an earlier file', async () => {
    await fileCache.writeText('photos/a.jpg', 'old');
    respondWith(200, 'new');
    expect(await downloadPhoto()).toBe(200);
    expect(readUri(await fileCache.getUri('photos/a.jpg'))).toBe('new');
  });

  it('sends the headers and times out after 15 s without progress', async () => {
    respondWith(200, 'photo');
    await downloadPhoto();
    expect(downloadFile.mock.lastCall[0]).toMatchObject({
      headers: { Authorization: 'Bearer token' },
      connectionTimeout: 15_000,
      readTimeout: 15_000,
      cacheable: false,
    });
  });

  it('resolves with an error status and keeps no file', async () => {
    respondWith(401, 'unauthenticated');
    expect(await downloadPhoto()).toBe(401);
    expect(listCacheDirectory()).toEqual([]);
  });

  it('keeps no partial file when the connection fails', async () => {
    downloadFile.mockImplementation(async ({ toFile }) => {
      fs.writeFileSync(toFile, 'partial');
      throw new Error('timeout');
    });
    await expect(downloadPhoto()).rejects.toThrow('timeout');
    expect(listCacheDirectory()).toEqual([]);
  });

  it('rejects when iOS suspends an interrupted download', async () => {
    downloadFile.mockImplementation(({ jobId }) => {
      onDownloadResumable.mock.lastCall[0]({ jobId });
      return new Promise(() => {});
    });
    await expect(downloadPhoto()).rejects.toThrow('interrupted');
  });

  it('completes two concurrent downloads of one file', async () => {
    respondWith(200, 'photo');
    expect(await Promise.all([downloadPhoto(), downloadPhoto()])).toEqual([
      200, 200,
    ]);
  });
});

describe('fileCache', () => {
  it('returns a readable URI for UTF-8 text under a name with URI syntax', async () => {
    await fileCache.writeText('exports/100% #1?.csv', '\uFEFFJosé,فاطمة');
    expect(readUri(await fileCache.getUri('exports/100% #1?.csv'))).toBe(
      '\uFEFFJosé,فاطمة',
    );
  });

  it('lists the files of a directory with relative paths', async () => {
    await fileCache.writeText('photos/a.jpg', 'abc');
    await fileCache.writeText('photos/nested/b.jpg', 'abc');
    fs.utimesSync(path.join(cacheDirectory, 'photos/a.jpg'), 60, 60);
    expect(await fileCache.list('photos')).toEqual([
      { path: 'photos/a.jpg', sizeInBytes: 3, modifiedAtMs: 60_000 },
    ]);
  });

  it('removes a directory with its files', async () => {
    await fileCache.writeText('photos/a.jpg', 'abc');
    await fileCache.remove('photos');
    expect(listCacheDirectory()).toEqual([]);
  });

  it('treats a missing path as empty', async () => {
    expect(await fileCache.getUri('missing')).toBeNull();
    expect(await fileCache.list('missing')).toEqual([]);
    await expect(fileCache.remove('missing')).resolves.toBeUndefined();
  });
});

describe('shareSheet', () => {
  async function shareReport(fileName, result = { success: true }) {
    openShareSheet.mockResolvedValue(result);
    await fileCache.writeText('exports/report.csv', 'a,b');
    const uri = await fileCache.getUri('exports/report.csv');
    await shareSheet.shareFile({ uri, fileName, mimeType: 'text/csv' });
  }

  it.each([
    ['report.csv', 'report.csv'],
    ['Order 12/3 #4.csv', 'Order 12-3 #4.csv'],
  ])('shares "%s" under the name "%s"', async (fileName, expectedName) => {
    await shareReport(fileName);
    const [{ urls, type }] = openShareSheet.mock.lastCall;
    expect(path.basename(fileURLToPath(urls[0]))).toBe(expectedName);
    expect(readUri(urls[0])).toBe('a,b');
    expect(type).toBe('text/csv');
  });

  it('resolves when the user dismisses the sheet', async () => {
    await expect(
      shareReport('report.csv', { success: false }),
    ).resolves.toBeUndefined();
  });
});
