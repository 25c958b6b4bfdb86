import { randomBytes, randomUUID } from 'node:crypto';
import { addDays, format } from 'date-fns';
import { signIn } from '../../dev/stack/signIn';
import type { Stack } from '../../dev/stack/startStack';
import { createIdempotencyHeaders } from '../../dev/worker/createIdempotencyHeaders';
import type { FormContent } from '../../dev/worker/sampleForm';
import { WorkerSimulator } from '../../dev/worker/WorkerSimulator';
import * as api from '../../src/shared/api';

type ProductFields = Partial<api.ProductCreate>;

/** Returns the calendar date `dayCount` days from today. */
export function getRelativeDate(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

function buildWriteOptions(client: api.ApiClient) {
  return { client, headers: createIdempotencyHeaders() };
}

/** One test's department. Its methods call the real API as the admin. */
export class Workshop {
  private sequenceNumber = 0;
  private readonly workersByEmployeeId = new Map<
    string,
    Promise<WorkerSimulator>
  >();

  private constructor(
    private readonly stack: Stack,
    private readonly client: api.ApiClient,
    /** Unique to this workshop; makes IDs and names unique in a shared database. */
    readonly suffix: string,
    readonly department: api.Department,
    readonly supervisor: api.User,
    readonly order: api.Order,
  ) {}

  static async create(stack: Stack, client: api.ApiClient): Promise<Workshop> {
    const suffix = randomBytes(3).toString('hex').toUpperCase();
    const department = await api.createDepartment({
      ...buildWriteOptions(client),
      body: { name: `Department ${suffix}` },
    });
    const supervisor = await api.createUser({
      ...buildWriteOptions(client),
      body: {
        displayName: `Supervisor ${suffix}`,
        email: `supervisor-${suffix}@workshop.example`,
        role: 'supervisor',
        departmentId: department.data.id,
      },
    });
    const order = await api.createOrder({
      ...buildWriteOptions(client),
      body: {
        orderNumber: `ORD-${suffix}`,
        customerRef: `Customer ${suffix}`,
        dueDate: getRelativeDate(14),
      },
    });
    return new Workshop(
      stack,
      client,
      suffix,
      department.data,
      supervisor.data,
      order.data,
    );
  }

  /** Returns a product ID that is unique to this workshop. */
  buildProductId(ending: string): string {
    return `P${this.suffix}-${ending}`.toUpperCase();
  }

  async createUser(
    role: api.Role | null,
    fields: Partial<api.UserCreate> = {},
  ): Promise<api.User> {
    const label = this.createLabel();
    const { data } = await api.createUser({
      ...buildWriteOptions(this.client),
      body: {
        displayName: `User ${label}`,
        email: `user-${label}@workshop.example`,
        role,
        departmentId: role === 'supervisor' ? this.department.id : null,
        ...fields,
      },
    });
    return data;
  }

  async createEmployee(
    fields: Partial<api.EmployeeCreate> = {},
  ): Promise<api.Employee> {
    const { data } = await api.createEmployee({
      ...buildWriteOptions(this.client),
      body: {
        name: `Tailor ${this.createLabel()}`,
        departmentId: this.department.id,
        skills: ['Shirts'],
        ...fields,
      },
    });
    return data;
  }

  async createTeam(
    members: api.Employee[],
    name = `Team ${this.createLabel()}`,
  ): Promise<api.Team> {
    const { data } = await api.createTeam({
      ...buildWriteOptions(this.client),
      body: {
        name,
        departmentId: this.department.id,
        memberIds: members.map(({ id }) => id),
      },
    });
    return data;
  }

  async createProducts(
    count: number,
    fields: ProductFields = {},
  ): Promise<api.ProductRow[]> {
    const { data } = await api.createProducts({
      ...buildWriteOptions(this.client),
      body: {
        ids: Array.from({ length: count }, () => `SH-${this.createLabel()}`),
        orderId: fields.newOrder ? null : this.order.id,
        departmentId: this.department.id,
        garmentType: 'Shirt',
        instructions: 'Semi-spread collar, single cuffs.',
        priority: 'normal',
        dueDate: getRelativeDate(7),
        targets: [],
        ...fields,
      },
    });
    return data.rows;
  }

  async createProduct(fields: ProductFields = {}): Promise<api.ProductRow> {
    const [row] = await this.createProducts(1, fields);
    return row as api.ProductRow;
  }

  /** Resolves with the server's current row. */
  async getRow(productId: string): Promise<api.ProductRow> {
    const { data } = await api.getProduct({
      client: this.client,
      query: { id: productId },
    });
    return data.row;
  }

  async assignJob(
    row: api.ProductRow,
    assignee: api.Employee | api.Team,
  ): Promise<api.ProductRow> {
    const { data } = await api.assignJob({
      ...buildWriteOptions(this.client),
      body: {
        jobId: randomUUID(),
        productId: row.id,
        previousJobId: row.job?.id ?? null,
        assigneeType: 'memberIds' in assignee ? 'team' : 'employee',
        assigneeId: assignee.id,
      },
    });
    return data.row;
  }

  /** Creates a product that is in progress with `assignee`. */
  async createJob(
    assignee: api.Employee | api.Team,
    fields: ProductFields = {},
  ): Promise<api.ProductRow> {
    return this.assignJob(await this.createProduct(fields), assignee);
  }

  /** Creates a product whose form, submitted by `employee`, awaits review. */
  async createCompletedJob(
    employee: api.Employee,
    fields: ProductFields = {},
    form: Partial<FormContent> = {},
  ): Promise<api.ProductRow> {
    const row = await this.createJob(employee, fields);
    const worker = await this.getWorker(employee);
    await worker.submitForm(row.id, form);
    return this.getRow(row.id);
  }

  async approveJob(productId: string): Promise<api.ProductRow> {
    return (await api.approveJob(await this.buildReviewOptions(productId))).data
      .row;
  }

  async rejectJob(
    productId: string,
    comment = 'The side seam puckers.',
    reasons: api.RejectionReason[] = ['stitching'],
  ): Promise<api.ProductRow> {
    const options = await this.buildReviewOptions(productId);
    const { data } = await api.rejectJob({
      ...options,
      body: { ...options.body, comment, reasons },
    });
    return data.row;
  }

  /** Resolves with the employee's worker app, paired and listening on its WebSocket. */
  getWorker({ id }: api.Employee): Promise<WorkerSimulator> {
    const worker = this.workersByEmployeeId.get(id) ?? this.connectWorker(id);
    this.workersByEmployeeId.set(id, worker);
    return worker;
  }

  /** Resolves with a client for the generated SDK that is signed in as `user`. */
  async createClient(user: api.User): Promise<api.ApiClient> {
    const { token } = await signIn(this.stack, user.email);
    return api.createApiClient({ serverUrl: this.stack.apiUrl, token });
  }

  async disconnectWorkers(): Promise<void> {
    const workers = await Promise.all(this.workersByEmployeeId.values());
    workers.forEach(worker => worker.disconnect());
  }

  private async connectWorker(employeeId: string): Promise<WorkerSimulator> {
    const worker = await WorkerSimulator.pair(
      this.stack.apiUrl,
      this.client,
      employeeId,
    );
    await worker.connect();
    return worker;
  }

  private async buildReviewOptions(productId: string) {
    const { job } = await this.getRow(productId);
    if (!job?.pendingFormId) {
      throw new Error(`Product ${productId} has no form that awaits review`);
    }
    return {
      ...buildWriteOptions(this.client),
      path: { jobId: job.id },
      body: { baseVersion: job.version, formId: job.pendingFormId },
    };
  }

  /** Padded, so that no label is a prefix of another and labels sort in creation order. */
  private createLabel(): string {
    this.sequenceNumber += 1;
    return `${this.suffix}-${String(this.sequenceNumber).padStart(3, '0')}`;
  }
}
