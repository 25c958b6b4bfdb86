import { signOut, type User } from '../api';
import type { DeviceServices } from '../device/types';
import type {
  PreviousSignIn,
  Session,
  SessionEndReason,
} from '../session/types';
import { removeCachedFiles } from './cache/ServerFiles';
import { ObservableState } from './ObservableState';
import {
  openWorkspace,
  type Workspace,
  type WorkspaceOptions,
} from './openWorkspace';
import type { QueueState } from './queue/types';
import { ChunkedStorage } from './storage/ChunkedStorage';
import {
  CACHE_KEY_PREFIX,
  getCacheKey,
  getQueueKey,
  QUEUE_KEY_PREFIX,
} from './storage/storageKeys';
import { TaskSequence } from './storage/TaskSequence';

const SESSION_KEY = 'session';
const PREVIOUS_SIGN_IN_KEY = 'previousSignIn';

type StoredSignIn = Omit<PreviousSignIn, 'unsentChangeCount'> & {
  queueKey: string;
};

export type SessionState =
  | { phase: 'starting' }
  | {
      phase: 'signedOut';
      previousSignIn: PreviousSignIn | null;
      /** Null if no session ended since the app started. */
      endReason: SessionEndReason | null;
    }
  | { phase: 'signedIn'; session: Session; workspace: Workspace }
  /** The stored queue could not be opened. Nothing was overwritten. */
  | { phase: 'storageFailed'; session: Session };

export type SessionDevice = WorkspaceOptions['device'] &
  Pick<DeviceServices, 'secureStorage' | 'keyValueStorage'>;

/** Stores the session, and opens and closes its workspace. Transitions run one at a time. */
export class SessionManager extends ObservableState<SessionState> {
  private readonly transitions = new TaskSequence();
  private readonly storage: ChunkedStorage;

  constructor(private readonly device: SessionDevice) {
    super({ phase: 'starting' });
    this.storage = new ChunkedStorage(device.keyValueStorage);
  }

  /** Resumes the stored session, without the network. An unreadable one leads to sign-in. */
  start(): Promise<void> {
    return this.transitions.run(async () => {
      const session = await this.readSession().catch(() => null);
      if (session) {
        await this.open(session);
        return;
      }
      const previousSignIn = await this.readPreviousSignIn().catch(() => null);
      this.setState({ phase: 'signedOut', previousSignIn, endReason: null });
    });
  }

  stop(): Promise<void> {
    return this.transitions.run(async () => this.closeWorkspace());
  }

  /** Keeps the queue of the same user and server, and removes any other. */
  signIn(session: Session): Promise<void> {
    return this.transitions.run(async () => {
      await this.writeSession(session);
      await this.open(session);
    });
  }

  /** Works offline too: the token then stays valid on the server, but no copy of it remains. */
  signOut(): Promise<void> {
    if (this.state.phase === 'signedIn') {
      signOut({ client: this.state.workspace.api }).catch(() => {});
    }
    return this.end('signedOut');
  }

  /** Removes stored records and files while no one is signed in. The queue stays. */
  async removeCachedData(): Promise<void> {
    await Promise.allSettled([
      this.storage.removeByPrefix(CACHE_KEY_PREFIX),
      removeCachedFiles(this.device.files),
    ]);
  }

  async discardUnreadableQueue(): Promise<void> {
    // If the removal fails, `start` reports the unreadable queue again.
    await this.storage.removeByPrefix(QUEUE_KEY_PREFIX).catch(() => {});
    await this.start();
  }

  private async open(session: Session): Promise<void> {
    this.closeWorkspace();
    try {
      const workspace = await openWorkspace({
        session,
        storage: this.storage,
        device: this.device,
        onUser: user => this.updateUser(user),
        onSessionEnd: reason => this.end(reason),
      });
      this.setState({ phase: 'signedIn', session, workspace });
      // Written now, because a session can also be lost without passing through `end`.
      await this.writePreviousSignIn(session).catch(() => {});
    } catch {
      this.setState({ phase: 'storageFailed', session });
    }
  }

  private updateUser(user: User): Promise<void> {
    return this.transitions.run(async () => {
      const { state } = this;
      if (
        state.phase !== 'signedIn' ||
        state.session.user.id !== user.id ||
        state.session.user.version === user.version
      ) {
        return;
      }
      const session = { ...state.session, user };
      // If this write fails, the next connection reports the user again.
      await this.writeSession(session).catch(() => {});
      if (getCacheKey(session) === getCacheKey(state.session)) {
        this.setState({ ...state, session });
      } else {
        await this.open(session);
      }
    });
  }

  private end(endReason: SessionEndReason): Promise<void> {
    return this.transitions.run(async () => {
      if (this.state.phase !== 'signedIn') {
        return;
      }
      const { session, workspace } = this.state;
      const previousSignIn: PreviousSignIn = {
        serverUrl: session.serverUrl,
        email: session.user.email,
        unsentChangeCount: workspace.queue.store.getState().changes.length,
      };
      this.closeWorkspace();
      await Promise.allSettled([
        this.device.secureStorage.removeItem(SESSION_KEY),
        endReason !== 'expired' && this.removeCachedData(),
      ]);
      this.setState({ phase: 'signedOut', previousSignIn, endReason });
    });
  }

  private closeWorkspace(): void {
    if (this.state.phase === 'signedIn') {
      const { workspace } = this.state;
      this.setState({ phase: 'starting' });
      workspace.close();
    }
  }

  private async readPreviousSignIn(): Promise<PreviousSignIn | null> {
    const stored = await this.storage.getItem(PREVIOUS_SIGN_IN_KEY);
    if (stored === null) {
      return null;
    }
    const { queueKey, ...signIn } = stored as StoredSignIn;
    const queue = (await this.storage
      .getItem(queueKey)
      .catch(() => null)) as QueueState | null;
    return { ...signIn, unsentChangeCount: queue?.changes.length ?? 0 };
  }

  private async writePreviousSignIn(session: Session): Promise<void> {
    await this.storage.setItem(PREVIOUS_SIGN_IN_KEY, {
      serverUrl: session.serverUrl,
      email: session.user.email,
      queueKey: getQueueKey(session),
    } satisfies StoredSignIn);
  }

  private async readSession(): Promise<Session | null> {
    const text = await this.device.secureStorage.getItem(SESSION_KEY);
    return text === null ? null : JSON.parse(text);
  }

  private writeSession(session: Session): Promise<void> {
    return this.device.secureStorage.setItem(
      SESSION_KEY,
      JSON.stringify(session),
    );
  }
}
