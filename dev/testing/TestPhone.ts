import { WebSocket } from 'ws';
import type { ProductRow } from '../../src/shared/api';
import type { JobAction } from '../../src/shared/domain';
import type { Session } from '../../src/shared/session/types';
import type { Workspace } from '../../src/shared/sync/openWorkspace';
import type {
  PendingChange,
  QueueState,
} from '../../src/shared/sync/queue/types';
import { SessionManager } from '../../src/shared/sync/SessionManager';
import { FakeFileCache } from '../fakes/FakeFileCache';
import { FakePush } from '../fakes/FakePush';
import { FakeSignal } from '../fakes/FakeSignal';
import { FakeStorage } from '../fakes/FakeStorage';
import { openFakeSocket } from '../fakes/openFakeSocket';
import { waitUntil } from '../stack/waitUntil';
import { readCacheManifest } from './readCacheManifest';

function copyStorage(source: FakeStorage): FakeStorage {
  const copy = new FakeStorage();
  source.values.forEach((value, key) => copy.values.set(key, value));
  return copy;
}

/** The app's real sync code on a fake device, without screens. It runs in plain Node too. */
export class TestPhone {
  readonly connectivity = new FakeSignal();
  readonly appState = new FakeSignal();
  readonly files = new FakeFileCache();
  readonly push = new FakePush();
  storage = new FakeStorage();
  secureStorage = new FakeStorage();
  manager = this.createManager();

  get workspace(): Workspace {
    const state = this.manager.getState();
    if (state.phase !== 'signedIn') {
      throw new Error(`Expected phase=signedIn, got phase=${state.phase}`);
    }
    return state.workspace;
  }

  get queueState(): QueueState {
    return this.workspace.queue.store.getState();
  }

  async signIn(session: Session): Promise<void> {
    await this.manager.signIn(session);
    await this.waitUntilLive();
  }

  /** Kills the app: only what is on disk at this instant survives. `prepare` may alter that first. */
  async restart(prepare?: (storage: FakeStorage) => void): Promise<void> {
    this.storage = copyStorage(this.storage);
    this.secureStorage = copyStorage(this.secureStorage);
    await this.manager.stop();
    prepare?.(this.storage);
    this.manager = this.createManager();
    await this.manager.start();
  }

  /** Returns the row that the screens would show. */
  getShownRow(productId: string): ProductRow {
    const row = this.workspace.queue.getShownRow(productId);
    if (!row) {
      throw new Error(`productId=${productId} is not in the working set`);
    }
    return row;
  }

  async enqueueAction(
    productId: string,
    action: JobAction,
    undoWindowMs?: number,
  ): Promise<PendingChange | undefined> {
    const row = this.getShownRow(productId);
    const { queue } = this.workspace;
    return (await queue.enqueue([{ row, action }], undoWindowMs))[0];
  }

  /** Passes through the background, which writes the cache. */
  async saveCache(): Promise<void> {
    const previousManifest = await readCacheManifest(this.storage);
    this.appState.set(false);
    await waitUntil(
      'a cache write',
      async () => (await readCacheManifest(this.storage)) !== previousManifest,
    );
    this.appState.set(true);
  }

  async waitUntilLive(): Promise<void> {
    await waitUntil(
      'a live connection',
      () =>
        this.manager.getState().phase === 'signedIn' &&
        this.workspace.connection.getState().isLive,
    );
  }

  async waitUntilQueueIsEmpty(): Promise<void> {
    await waitUntil('an empty queue', () => !this.queueState.changes.length);
  }

  private createManager(): SessionManager {
    return new SessionManager({
      connectivity: this.connectivity,
      appState: this.appState,
      files: this.files,
      keyValueStorage: this.storage,
      secureStorage: this.secureStorage,
      createPushGateway: this.push.createGateway,
      openSocket: url => openFakeSocket(url, this.connectivity, WebSocket),
    });
  }
}
