import type { IncomingMessage } from 'node:http';
import type { Connect } from 'vite';
import type { Stack } from '../../stack/startStack';
import type { WorkerAction } from '../protocol';
import { PanelService } from './PanelService';

const WORKER_ACTION_PATTERN = /^\/jobs\/([\w-]+)\/(pause|resume|submit)$/;

export function createPanelHandler(stack: Stack): Connect.SimpleHandleFunction {
  const service = new PanelService(stack);

  async function routeRequest({ method, url = '' }: IncomingMessage) {
    if (method === 'GET' && url === '/state') {
      return service.loadState();
    }
    const [, jobId, action] = url.match(WORKER_ACTION_PATTERN) ?? [];
    if (method === 'POST' && jobId) {
      return service.runWorkerAction(jobId, action as WorkerAction);
    }
    throw new Error(`No panel route matches ${method} ${url}`);
  }

  return (request, response) => {
    routeRequest(request).then(
      result => response.end(JSON.stringify(result)),
      (error: Error) => response.writeHead(400).end(error.message),
    );
  };
}
