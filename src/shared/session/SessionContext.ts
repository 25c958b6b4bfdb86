import { createContext, useContext } from 'react';
import type { User } from '../api';
import type { Session } from './types';

interface SessionContextValue extends Session {
  signOut(): Promise<void>;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return value;
}

export function useCurrentUser(): User {
  return useSession().user;
}
