import {
  createApiClient,
  fetchWorkingSet,
  getStaff,
  listNotifications,
  listUsers,
  type ApiClient,
  type JobSummary,
  type ProductRow,
  type Staff,
  type User,
  type WorkerWriteResult,
} from '../../../src/shared/api';
import type { Stack } from '../../stack/startStack';
import { WorkerSimulator } from '../../worker/WorkerSimulator';
import type { PanelJob, PanelState, WorkerAction } from '../protocol';

const VISIBLE_CODE_COUNT = 2;

function describeUser(user: User, staff: Staff): string {
  const department = staff.departments.find(
    ({ id }) => id === user.departmentId,
  );
  const access = user.active ? (user.role ?? 'no role') : 'inactive';
  return [user.displayName, access, department?.name]
    .filter(Boolean)
    .join(' · ');
}

function listActiveJobs(rows: ProductRow[], staff: Staff): PanelJob[] {
  const assignees = [...staff.employees, ...staff.teams];
  return rows
    .flatMap(({ job, ...row }) =>
      job?.status === 'in_progress' || job?.status === 'paused'
        ? [{ row, job }]
        : [],
    )
    .sort((a, b) => Date.parse(b.job.assignedAt) - Date.parse(a.job.assignedAt))
    .map(({ row, job }) => ({
      jobId: job.id,
      productId: row.id,
      garmentType: row.garmentType,
      assigneeName:
        assignees.find(({ id }) => id === job.assigneeId)?.name ?? '',
      isPaused: job.status === 'paused',
    }));
}

/** Returns the assignee, or an active member of the assigned team. */
function findActingEmployeeId(
  { assigneeId }: JobSummary,
  staff: Staff,
): string {
  const candidateIds = staff.teams.find(({ id }) => id === assigneeId)
    ?.memberIds ?? [assigneeId];
  const employee = staff.employees.find(
    ({ id, active }) => active && candidateIds.includes(id),
  );
  if (!employee) {
    throw new Error('The job has no active tailor.');
  }
  return employee.id;
}

/** The data and the actions of the preview's panel. It calls the API as an admin. */
export class PanelService {
  private client: ApiClient;

  constructor(private readonly stack: Stack) {
    this.client = this.createClient(stack.adminToken);
  }

  async loadState(): Promise<PanelState> {
    const { client } = this;
    const [{ rows, staff }, users, notifications] = await Promise.all([
      this.loadWorkshop(),
      listUsers({ client }),
      listNotifications({ client }),
    ]);
    return {
      logins: users.data
        .map(user => ({
          email: user.email,
          description: describeUser(user, staff),
        }))
        .sort((a, b) => a.email.localeCompare(b.email)),
      codes: this.stack.smtp.emails
        .flatMap(({ recipient, code, receivedAt }) =>
          code ? [{ recipient, code, receivedAt }] : [],
        )
        .slice(-VISIBLE_CODE_COUNT)
        .reverse(),
      jobs: listActiveJobs(rows, staff),
      unassignedProductId: rows.find(row => !row.job)?.id ?? null,
      notification: notifications.data.find(({ handled }) => !handled) ?? null,
    };
  }

  async runWorkerAction(
    jobId: string,
    action: WorkerAction,
  ): Promise<WorkerWriteResult> {
    const { rows, staff } = await this.loadWorkshop();
    const row = rows.find(({ job }) => job?.id === jobId);
    if (!row?.job) {
      throw new Error('The job is no longer open.');
    }
    // Pairing each time keeps the simulator working after an admin revokes a pairing.
    const worker = await WorkerSimulator.pair(
      this.stack.apiUrl,
      this.client,
      findActingEmployeeId(row.job, staff),
    );
    switch (action) {
      case 'pause':
        return worker.pauseJob(row.id, 'waiting_for_materials');
      case 'resume':
        return worker.resumeJob(row.id);
      case 'submit':
        return worker.submitForm(row.id);
    }
  }

  /** "Sign out all devices" in the app also revokes the panel's session, so the client renews it. */
  private createClient(token: string): ApiClient {
    let renewal: Promise<void> | undefined;
    return createApiClient({
      serverUrl: this.stack.apiUrl,
      token,
      onError: ({ status }) => {
        if (status === 401 || status === 403) {
          renewal ??= this.stack.createAdminToken().then(newToken => {
            this.client = this.createClient(newToken);
          }, console.error);
        }
      },
    });
  }

  private async loadWorkshop(): Promise<{ rows: ProductRow[]; staff: Staff }> {
    const { client } = this;
    const [workingSet, staff] = await Promise.all([
      fetchWorkingSet(client),
      getStaff({ client }),
    ]);
    return { rows: workingSet.rows, staff: staff.data };
  }
}
