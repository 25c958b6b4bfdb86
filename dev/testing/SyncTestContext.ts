import type { ProductRow } from '../../src/shared/api';
import type { JobAction } from '../../src/shared/domain';
import type { Session } from '../../src/shared/session/types';
import { FAKE_TOKEN, FakeServer, type FakeWorkshop } from '../fakeServer';
import { buildEmployee, buildJob, buildRow } from './factories';
import { TestPhone } from './TestPhone';

export const EMPLOYEE = buildEmployee();
export const OTHER_EMPLOYEE = buildEmployee({ name: 'Yusuf Kaya' });

export const ASSIGN = {
  type: 'assign',
  previousJobId: null,
  assigneeType: 'employee',
  assigneeId: EMPLOYEE.id,
} as const satisfies JobAction;

export const REASSIGN = {
  type: 'reassign',
  assigneeType: 'employee',
  assigneeId: OTHER_EMPLOYEE.id,
} as const satisfies JobAction;

/** A fake server with two employees, and the phones signed in to it. */
export class SyncTestContext {
  readonly workshop: FakeWorkshop;
  private readonly phones: TestPhone[] = [];

  private constructor(readonly server: FakeServer) {
    this.workshop = server.workshop;
    this.workshop.staff.employees = [{ ...EMPLOYEE }, { ...OTHER_EMPLOYEE }];
  }

  static async start(): Promise<SyncTestContext> {
    return new SyncTestContext(await FakeServer.start());
  }

  get session(): Session {
    const { url: serverUrl, workshop } = this.server;
    return { serverUrl, token: FAKE_TOKEN, user: workshop.user };
  }

  addUnassignedProduct(): ProductRow {
    return this.workshop.saveRow(buildRow());
  }

  addProductInProgress(): ProductRow {
    const job = buildJob({ assigneeId: EMPLOYEE.id });
    return this.workshop.saveRow(buildRow({ job }));
  }

  listWrittenActions(): JobAction['type'][] {
    return this.workshop.writes.map(write => write.action.type);
  }

  async startPhone(): Promise<TestPhone> {
    const phone = new TestPhone();
    this.phones.push(phone);
    await phone.signIn(this.session);
    return phone;
  }

  async startOfflinePhone(): Promise<TestPhone> {
    const phone = await this.startPhone();
    phone.connectivity.set(false);
    return phone;
  }

  async stop(): Promise<void> {
    await Promise.all(this.phones.map(phone => phone.manager.stop()));
    this.server.stop();
  }
}
