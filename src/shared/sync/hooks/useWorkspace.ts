import { createContext, useContext } from 'react';
import type { ApiClient } from '../../api';
import type { Workspace } from '../openWorkspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace requires a WorkspaceContext provider');
  }
  return workspace;
}

export function useApi(): ApiClient {
  return useWorkspace().api;
}
