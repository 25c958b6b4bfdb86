import { useCallback, useEffect, useState } from 'react';
import { PANEL_PATH, type PanelState } from '../protocol';

const REFRESH_INTERVAL_MS = 1_500;

export async function requestPanelApi(
  path: string,
  method = 'GET',
): Promise<Response> {
  const response = await fetch(PANEL_PATH + path, { method });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response;
}

export function usePanelState() {
  const [state, setState] = useState<PanelState>();
  const [error, setError] = useState('');

  const refresh = useCallback(async () => {
    try {
      setState(await (await requestPanelApi('/state')).json());
      setError('');
    } catch (failure) {
      setError(`The panel cannot load its data: ${(failure as Error).message}`);
    }
  }, []);

  useEffect(() => {
    void refresh();
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return { state, error, refresh };
}
