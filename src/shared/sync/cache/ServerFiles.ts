import { ApiError, getAuthorizationHeaders, type PhotoSize } from '../../api';
import type { FileCache } from '../../device/types';
import type { Session } from '../../session/types';

const PHOTO_DIRECTORY = 'photos';
/** Holds the CSV and PDF files that the user shares. */
export const EXPORT_DIRECTORY = 'exports';
export const MAXIMUM_PHOTO_CACHE_BYTES = 300 * 1024 * 1024;

export async function removeCachedFiles(files: FileCache): Promise<void> {
  await files.remove(PHOTO_DIRECTORY);
  await files.remove(EXPORT_DIRECTORY);
}

/** Files downloaded from the server with the session's token. */
export class ServerFiles {
  private readonly downloads = new Map<string, Promise<string>>();
  private isClosed = false;

  constructor(
    private readonly files: FileCache,
    private readonly session: Session,
  ) {}

  /** Downloads `route` (path and query) to `path` and resolves with its URI. Rejects with `ApiError`. */
  download(path: string, route: string): Promise<string> {
    const download =
      this.downloads.get(path) ??
      this.startDownload(path, route).finally(() =>
        this.downloads.delete(path),
      );
    this.downloads.set(path, download);
    return download;
  }

  /** Resolves with the cached photo's URI, downloading it first if needed. */
  async getPhotoUri(key: string, size: PhotoSize): Promise<string> {
    const encodedKey = encodeURIComponent(key);
    const path = `${PHOTO_DIRECTORY}/${encodedKey}-${size}.jpg`;
    return (
      (await this.files.getUri(path)) ??
      this.download(path, `/photos/${encodedKey}?size=${size}`)
    );
  }

  /** Removes the oldest photos beyond `MAXIMUM_PHOTO_CACHE_BYTES`. */
  async evictPhotos(): Promise<void> {
    const photos = await this.files.list(PHOTO_DIRECTORY);
    let totalBytes = 0;
    for (const photo of photos.sort(
      (a, b) => b.modifiedAtMs - a.modifiedAtMs,
    )) {
      totalBytes += photo.sizeInBytes;
      if (totalBytes > MAXIMUM_PHOTO_CACHE_BYTES) {
        await this.files.remove(photo.path);
      }
    }
  }

  /** Makes the downloads under way drop their files, which would outlive a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async startDownload(path: string, route: string): Promise<string> {
    const { serverUrl, token } = this.session;
    const status = await this.files
      .download(path, serverUrl + route, getAuthorizationHeaders(token))
      .catch(() => null);
    if (this.isClosed) {
      await this.files.remove(path);
    }
    const uri = status === 200 ? await this.files.getUri(path) : null;
    if (uri === null) {
      throw new ApiError(status);
    }
    return uri;
  }
}
