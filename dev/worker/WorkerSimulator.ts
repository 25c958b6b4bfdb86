import { WebSocket } from 'ws';
import {
  createApiClient,
  createPairingCode,
  listWorkerJobs,
  pairWorker,
  pauseWorkerJob,
  resumeWorkerJob,
  submitForm,
  type ApiClient,
  type PauseReason,
  type WorkerJob,
  type WorkerMessage,
  type WorkerWriteResult,
} from '../../src/shared/api';
import { waitUntil } from '../stack/waitUntil';
import { createIdempotencyHeaders } from './createIdempotencyHeaders';
import { buildSampleForm, type FormContent } from './sampleForm';

/** Stands in for one employee's worker app. It uses only the worker API. */
export class WorkerSimulator {
  readonly client: ApiClient;
  /** The latest job list that arrived on the WebSocket, after `connect`. */
  pushedJobs: WorkerJob[] = [];
  private socket: WebSocket | null = null;

  private constructor(
    private readonly serverUrl: string,
    readonly token: string,
  ) {
    this.client = createApiClient({ serverUrl, token });
  }

  /** Has `adminClient` issue a pairing code for the employee, and redeems it. */
  static async pair(
    serverUrl: string,
    adminClient: ApiClient,
    employeeId: string,
  ): Promise<WorkerSimulator> {
    const { data: pairingCode } = await createPairingCode({
      client: adminClient,
      path: { employeeId },
    });
    return WorkerSimulator.redeemCode(serverUrl, pairingCode.code);
  }

  static async redeemCode(
    serverUrl: string,
    code: string,
  ): Promise<WorkerSimulator> {
    const { data } = await pairWorker({
      client: createApiClient({ serverUrl }),
      body: { code },
    });
    return new WorkerSimulator(serverUrl, data.token);
  }

  async listJobs(): Promise<WorkerJob[]> {
    return (await listWorkerJobs({ client: this.client })).data;
  }

  async pauseJob(
    productId: string,
    reason?: PauseReason,
  ): Promise<WorkerWriteResult> {
    const job = await this.findJob(productId);
    const { data } = await pauseWorkerJob({
      ...this.buildWriteOptions(job),
      body: { baseVersion: job.version, reason },
    });
    return data;
  }

  async resumeJob(productId: string): Promise<WorkerWriteResult> {
    const job = await this.findJob(productId);
    const { data } = await resumeWorkerJob({
      ...this.buildWriteOptions(job),
      body: { baseVersion: job.version },
    });
    return data;
  }

  async submitForm(
    productId: string,
    overrides: Partial<FormContent> = {},
  ): Promise<WorkerWriteResult> {
    const job = await this.findJob(productId);
    const { photos, ...form } = { ...buildSampleForm(job), ...overrides };
    const { data } = await submitForm({
      ...this.buildWriteOptions(job),
      body: { form: { ...form, baseVersion: job.version }, photos },
    });
    return data;
  }

  /** Opens the worker WebSocket and resolves once its subscription is live. */
  connect(): Promise<void> {
    const socket = new WebSocket(
      `${this.serverUrl.replace(/^http/, 'ws')}/worker/ws`,
    );
    this.socket = socket;
    return new Promise((resolve, reject) => {
      socket.on('open', () =>
        socket.send(
          JSON.stringify({ type: 'authenticate', token: this.token }),
        ),
      );
      socket.on('message', data => {
        const message: WorkerMessage = JSON.parse(String(data));
        if (message.type === 'ready') {
          resolve();
        } else if (message.type === 'jobs') {
          this.pushedJobs = message.jobs;
        }
      });
      socket.on('error', reject);
      socket.on('close', code =>
        reject(new Error(`The worker WebSocket closed with code ${code}`)),
      );
    });
  }

  waitForPushedJob(productId: string): Promise<WorkerJob> {
    return waitUntil(`a push of the job of product ${productId}`, () =>
      this.pushedJobs.find(job => job.productId === productId),
    );
  }

  disconnect(): void {
    this.socket?.close();
  }

  private async findJob(productId: string): Promise<WorkerJob> {
    const jobs = await this.listJobs();
    const job = jobs.find(candidate => candidate.productId === productId);
    if (!job) {
      throw new Error(`The employee has no open job for product ${productId}`);
    }
    return job;
  }

  private buildWriteOptions(job: WorkerJob) {
    return {
      client: this.client,
      path: { jobId: job.id },
      headers: createIdempotencyHeaders(),
    };
  }
}
