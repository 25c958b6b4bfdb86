import { randomUUID } from 'node:crypto';
import type {
  ErrorCode,
  FormDetail,
  JobSummary,
  JobWriteResult,
  Notification,
  ProductRow,
  ServerMessage,
  Staff,
  TailoringForm,
} from '../../src/shared/api';
import {
  applyWrite,
  canApplyWrite,
  createStaffDirectory,
  isAssigneeAvailable,
  type JobAction,
} from '../../src/shared/domain';
import { buildForm, buildUser, DEPARTMENT } from '../testing/factories';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: { field?: string; current?: ProductRow } = {},
  ) {
    super(`status=${status} code=${code}`);
  }
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new HttpError(404, 'not_found');
  }
  return value;
}

export interface JobRequest {
  idempotencyKey: string;
  productId: string;
  jobId: string;
  baseVersion: number;
  action: JobAction;
}

/** The fake server's records. Status moves use the app's own rules. */
export class FakeWorkshop {
  user = buildUser();
  staff: Staff = { departments: [DEPARTMENT], employees: [], teams: [] };
  notifications: Notification[] = [];
  readonly rows = new Map<string, ProductRow>();
  readonly forms = new Map<string, FormDetail>();
  /** Every committed job write, in order. A repeated request adds none. */
  readonly writes: (JobRequest & { jobVersion: number })[] = [];

  constructor(private readonly broadcast: (message: ServerMessage) => void) {}

  getRow(productId: string): ProductRow {
    return requireFound(this.rows.get(productId));
  }

  /** Adds or replaces a row, raises its `rowVersion` and sends it to the sockets. */
  saveRow(row: ProductRow): ProductRow {
    const rowVersion = (this.rows.get(row.id)?.rowVersion ?? 0) + 1;
    const saved = { ...row, rowVersion };
    this.rows.set(row.id, saved);
    this.broadcast({ type: 'rows', rows: [saved], removedIds: [] });
    return saved;
  }

  writeJob(request: JobRequest): JobWriteResult {
    const { idempotencyKey, productId, jobId, baseVersion, action } = request;
    const current = this.getRow(productId);
    const earlier = this.writes.find(
      write => write.idempotencyKey === idempotencyKey,
    );
    if (earlier) {
      return { row: current, jobVersion: earlier.jobVersion };
    }
    const write = { jobId, action, at: new Date().toISOString() };
    const previousJob = current.job?.id === jobId ? current.job : null;
    const hasMoved = (previousJob?.statusVersion ?? 0) > baseVersion;
    if (hasMoved || !canApplyWrite(current, write)) {
      throw new HttpError(409, 'job_conflict', { current });
    }
    const staff = createStaffDirectory(this.staff);
    if ('assigneeId' in action && !isAssigneeAvailable(staff, action)) {
      throw new HttpError(422, 'assignee_unavailable');
    }
    const row = applyWrite(current, write);
    const job = requireFound(row.job);
    const version = (previousJob?.version ?? 0) + 1;
    const statusVersion =
      action.type === 'reassign' ? job.statusVersion : version;
    this.writes.push({ ...request, jobVersion: version });
    return {
      row: this.saveRow({ ...row, job: { ...job, version, statusVersion } }),
      jobVersion: version,
    };
  }

  /** Acts on the product's job as another phone that is up to date. */
  writeFromOtherPhone(productId: string, action: JobAction): ProductRow {
    const job = action.type === 'assign' ? null : this.getRow(productId).job;
    return this.writeJob({
      idempotencyKey: randomUUID(),
      productId,
      jobId: job?.id ?? randomUUID(),
      baseVersion: job?.version ?? 0,
      action,
    }).row;
  }

  /** Completes the product's job as its worker, and notifies the user. */
  submitForm(
    productId: string,
    overrides: Partial<TailoringForm> = {},
    previousForm: TailoringForm | null = null,
  ): TailoringForm {
    const row = this.getRow(productId);
    const job: JobSummary = requireFound(row.job);
    const attempt = job.reworkCount + 1;
    const form = buildForm({ jobId: job.id, productId, attempt, ...overrides });
    this.forms.set(form.id, { form, previousForm });
    this.saveRow({
      ...row,
      job: {
        ...job,
        status: 'completed',
        completedAt: form.submittedAt,
        pendingFormId: form.id,
        version: job.version + 1,
        statusVersion: job.version + 1,
      },
    });
    const notification: Notification = {
      id: randomUUID(),
      type: 'job_completed',
      jobId: job.id,
      productId,
      formId: form.id,
      garmentType: row.garmentType,
      employeeName: form.submittedByName,
      read: false,
      handled: false,
      at: form.submittedAt,
    };
    this.notifications = [notification, ...this.notifications];
    this.broadcast({ type: 'notification', notification });
    return form;
  }
}
