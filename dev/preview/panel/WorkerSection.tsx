import { useState } from 'react';
import type { PanelJob, WorkerAction } from '../protocol';
import { requestPanelApi } from './usePanelState';

const VISIBLE_JOB_COUNT = 8;

interface Props {
  jobs: PanelJob[];
  onChange(): Promise<void>;
}

export default function WorkerSection({ jobs, onChange }: Props) {
  const [query, setQuery] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState('');
  const visibleJobs = jobs
    .filter(({ productId, assigneeName }) =>
      `${productId} ${assigneeName}`
        .toLowerCase()
        .includes(query.trim().toLowerCase()),
    )
    .slice(0, VISIBLE_JOB_COUNT);

  async function runAction(job: PanelJob, action: WorkerAction) {
    setIsBusy(true);
    setError('');
    await requestPanelApi(`/jobs/${job.jobId}/${action}`, 'POST').catch(
      (failure: Error) => setError(failure.message),
    );
    await onChange();
    setIsBusy(false);
  }

  return (
    <section>
      <h2>Worker simulator</h2>
      <p>Acts as a job's tailor. Newest assignment first.</p>
      <input
        type="search"
        aria-label="Filter jobs"
        placeholder="Product ID or tailor"
        value={query}
        onChange={event => setQuery(event.target.value)}
      />
      {error && <p role="alert">{error}</p>}
      {visibleJobs.length === 0 && <p>No job is in progress or paused.</p>}
      <ul>
        {visibleJobs.map(job => (
          <li key={job.jobId}>
            <div>
              <strong>{job.productId}</strong>
              <small>
                {job.garmentType} · {job.assigneeName}
              </small>
            </div>
            <button
              type="button"
              disabled={isBusy}
              onClick={() => runAction(job, job.isPaused ? 'resume' : 'pause')}
            >
              {job.isPaused ? 'Resume' : 'Pause'}
            </button>
            <button
              type="button"
              className="primary"
              disabled={isBusy || job.isPaused}
              onClick={() => runAction(job, 'submit')}
            >
              Submit form
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
}
