import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient, PhotoSize, ProductRow } from '../../api';
import { listAwaitingReview } from '../../domain';
import { getFormQuery } from './queries';
import type { ServerFiles } from './ServerFiles';

/** Keeps one pass well inside the photo cache's size, so that it does not evict its own photos. */
const MAXIMUM_FULL_PHOTO_COUNT = 300;

export function listPendingFormIds(rows: readonly ProductRow[]): string[] {
  return listAwaitingReview(rows).flatMap(row => row.job?.pendingFormId ?? []);
}

interface Options {
  queryClient: QueryClient;
  api: ApiClient;
  files: ServerFiles;
  getRows(): readonly ProductRow[];
  canFetch(): boolean;
}

/** Fetches the forms that await review, then their thumbnails and photos, so that reviews work offline. */
export class ReviewPrefetcher {
  private isRunning = false;
  private isRequested = false;

  constructor(private readonly options: Options) {}

  /** A request made during a pass starts one more pass after it. */
  async prefetch(): Promise<void> {
    this.isRequested = true;
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    while (this.isRequested) {
      this.isRequested = false;
      await this.runPass();
    }
    this.isRunning = false;
  }

  private async runPass(): Promise<void> {
    const { queryClient, api, files, getRows } = this.options;
    const photoKeys: string[] = [];
    await this.fetchEach(listPendingFormIds(getRows()), async formId => {
      const query = getFormQuery(api, formId);
      const { form } = await queryClient.ensureQueryData(query);
      photoKeys.push(...form.photoKeys);
    });
    const fetchPhotos = (keys: string[], size: PhotoSize): Promise<void> =>
      this.fetchEach(keys, key => files.getPhotoUri(key, size));
    await fetchPhotos(photoKeys, 'thumbnail');
    await fetchPhotos(photoKeys.slice(0, MAXIMUM_FULL_PHOTO_COUNT), 'full');
    await Promise.allSettled([files.evictPhotos()]);
  }

  /** One request at a time leaves the connection to the user's own work. Review refetches what fails. */
  private async fetchEach(
    ids: string[],
    fetchOne: (id: string) => Promise<unknown>,
  ): Promise<void> {
    for (const id of ids) {
      if (this.options.canFetch()) {
        await Promise.allSettled([fetchOne(id)]);
      }
    }
  }
}
