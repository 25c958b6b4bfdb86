import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { waitUntil } from '../../dev/stack/waitUntil';
import { createIdempotencyHeaders } from '../../dev/worker/createIdempotencyHeaders';
import * as api from '../../src/shared/api';
import type { Socket } from '../../src/shared/device/types';
import { getRelativeDate, type Workshop } from '../support/Workshop';
import { createPng } from './images';

const RETRY_DELAY_MS = 500;
const PHOTO = createPng(64, 48);

/** What the database must hold for each garment that `processGarment` has finished. */
export const EXPECTED_HISTORY = {
  statuses:
    'in_progress,paused,in_progress,completed,rejected,in_progress,completed,approved',
  jobVersion: 7,
  formCount: 2,
};

export interface LoadDepartment {
  serverUrl: string;
  workshop: Workshop;
  employeeId: string;
  supervisorToken: string;
  adminClient: api.ApiClient;
  workerClient: api.ApiClient;
}

export interface LoadRecord {
  productIds: string[];
  /** Acknowledged writes. */
  writeCount: number;
  socketCloseCount: number;
  durationsMs: number[];
  /** The `unreachable` and `unavailable` failures, each of which was retried. */
  failures: api.ApiError[];
  isAborted: boolean;
}

/** A supervisor's phone with its WebSocket, and the tailor who works for it. */
export class LoadClient {
  private readonly client: api.ApiClient;
  private readonly approvedIds = new Set<string>();
  private socket?: api.ServerSocket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private isSocketReady = false;

  constructor(
    private readonly department: LoadDepartment,
    private readonly record: LoadRecord,
  ) {
    const { serverUrl, supervisorToken: token } = department;
    this.client = api.createApiClient({ serverUrl, token });
  }

  connect(): void {
    this.socket = new api.ServerSocket({
      serverUrl: this.department.serverUrl,
      token: this.department.supervisorToken,
      // `ws` throws an error event that has no listener. A close event follows each one.
      openSocket: url => new WebSocket(url).on('error', () => {}) as Socket,
      onReady: () => (this.isSocketReady = true),
      onMessage: message => {
        if (message.type === 'rows') {
          message.rows
            .filter(row => row.job?.status === 'approved')
            .forEach(row => this.approvedIds.add(row.id));
        }
      },
      onClose: () => {
        this.isSocketReady = false;
        this.record.socketCloseCount += 1;
        this.reconnectTimer = setTimeout(() => this.connect(), RETRY_DELAY_MS);
      },
    });
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
  }

  /** Processes garments until `isStopping`. The last approval must arrive on the WebSocket. */
  async run(isStopping: () => boolean): Promise<void> {
    let productId: string;
    let wasSubscribed: boolean;
    do {
      const closeCount = this.record.socketCloseCount;
      wasSubscribed = this.isSocketReady;
      productId = await this.processGarment();
      wasSubscribed &&= closeCount === this.record.socketCloseCount;
    } while (!isStopping() || !wasSubscribed);
    await waitUntil(`the live update of product ${productId}`, () =>
      this.approvedIds.has(productId),
    );
  }

  /** Takes a new garment to Approved. Each write names the version that the one before produced. */
  private async processGarment(): Promise<string> {
    const { client } = this;
    const { adminClient, workshop, employeeId } = this.department;
    const productId = randomUUID().replaceAll('-', '').toUpperCase();
    const path = { jobId: randomUUID() };

    await this.write(api.createProducts, {
      client: adminClient,
      body: {
        ids: [productId],
        orderId: workshop.order.id,
        departmentId: workshop.department.id,
        garmentType: 'Shirt',
        instructions: '',
        priority: 'normal' as const,
        dueDate: getRelativeDate(7),
      },
    });
    this.record.productIds.push(productId);
    await this.write(api.assignJob, {
      client,
      body: {
        ...path,
        productId,
        previousJobId: null,
        assigneeType: 'employee' as const,
        assigneeId: employeeId,
      },
    });
    await this.write(api.pauseJob, { client, path, body: { baseVersion: 1 } });
    await this.write(api.resumeJob, { client, path, body: { baseVersion: 2 } });
    const rejection = await this.submitForm(productId, path, 3);
    await this.write(api.rejectJob, {
      client,
      path,
      body: { ...rejection, comment: 'The hem is uneven.', reasons: [] },
    });
    const approval = await this.submitForm(productId, path, 5);
    await this.write(api.approveJob, { client, path, body: approval });
    await this.send(() => api.searchProducts({ client, query: { limit: 10 } }));
    return productId;
  }

  /** Resolves with the fields that a decision on the new form needs. */
  private async submitForm(
    productId: string,
    path: { jobId: string },
    baseVersion: number,
  ) {
    await this.write(api.submitForm, {
      client: this.department.workerClient,
      path,
      body: { form: { baseVersion }, photos: [PHOTO] },
    });
    const { data } = await this.send(() =>
      api.getProduct({ client: this.client, query: { id: productId } }),
    );
    const formId = data.row.job?.pendingFormId;
    if (!formId) {
      throw new Error(`The acknowledged form of ${productId} is missing`);
    }
    return { baseVersion: baseVersion + 1, formId };
  }

  private async write<Options>(
    operation: (
      options: NoInfer<Options> & { headers: { 'Idempotency-Key': string } },
    ) => Promise<unknown>,
    options: Options,
  ): Promise<void> {
    const headers = createIdempotencyHeaders();
    await this.send(() => operation({ ...options, headers }));
    this.record.writeCount += 1;
  }

  /** Retries as the app does. Any other failure, such as a 500 or a 409, ends the test. */
  private async send<Result>(request: () => Promise<Result>): Promise<Result> {
    while (!this.record.isAborted) {
      const startTime = performance.now();
      try {
        return await request();
      } catch (error) {
        if (
          !api.hasErrorCode(error, 'unreachable') &&
          !api.hasErrorCode(error, 'unavailable')
        ) {
          throw error;
        }
        this.record.failures.push(error);
      } finally {
        this.record.durationsMs.push(performance.now() - startTime);
      }
      await delay(RETRY_DELAY_MS);
    }
    throw new Error('The load was aborted');
  }
}
