import type { User } from '../api';

export interface Session {
  /** Without a trailing slash. */
  serverUrl: string;
  token: string;
  user: User;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'noAccess';

/** What the sign-in screen remembers. */
export interface PreviousSignIn {
  serverUrl: string;
  email: string;
  /** The changes that this user left in the queue. */
  unsentChangeCount: number;
}

export interface AppConfig {
  /** Offered at the first sign-in. */
  defaultServerUrl: string | null;
  /** False in release builds, which accept HTTPS only. */
  allowsHttp: boolean;
}
