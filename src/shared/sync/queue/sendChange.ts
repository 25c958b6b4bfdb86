import {
  approveJob,
  assignJob,
  pauseJob,
  reassignJob,
  rejectJob,
  resumeJob,
  type ApiClient,
  type JobWriteResult,
} from '../../api';
import type { PendingChange } from './types';

function omitType<Patch extends { type: string }>({
  type: _type,
  ...fields
}: Patch): Omit<Patch, 'type'> {
  return fields;
}

export function sendChange(
  client: ApiClient,
  { id, docId: jobId, productId, baseVersion, patch }: PendingChange,
): Promise<{ data: JobWriteResult }> {
  const request = { client, headers: { 'Idempotency-Key': id } };
  const jobRequest = { ...request, path: { jobId } };
  switch (patch.type) {
    case 'assign':
      return assignJob({
        ...request,
        body: { jobId, productId, ...omitType(patch) },
      });
    case 'reassign':
      return reassignJob({
        ...jobRequest,
        body: { baseVersion, ...omitType(patch) },
      });
    case 'pause':
      return pauseJob({
        ...jobRequest,
        body: { baseVersion, ...omitType(patch) },
      });
    case 'resume':
      return resumeJob({ ...jobRequest, body: { baseVersion } });
    case 'approve':
      return approveJob({
        ...jobRequest,
        body: { baseVersion, ...omitType(patch) },
      });
    case 'reject':
      return rejectJob({
        ...jobRequest,
        body: { baseVersion, ...omitType(patch) },
      });
  }
}
