import { setTimeout as delay } from 'node:timers/promises';
import seedrandom from 'seedrandom';
import { waitUntil } from '../../dev/stack/waitUntil';
import { TestPhone } from '../../dev/testing/TestPhone';
import type { WorkerSimulator } from '../../dev/worker/WorkerSimulator';
import type { Employee, ProductRow, SignInResult } from '../../src/shared/api';
import {
  createAssignmentAction,
  isActionAllowed,
  type JobAction,
} from '../../src/shared/domain';
import {
  hasFailed,
  type PendingChange,
} from '../../src/shared/sync/queue/types';
import { FaultProxy, WRITE_FAULTS } from './FaultProxy';

const STEP_COUNT = 60;
const MAXIMUM_STEP_DELAY_MS = 40;
const UNDO_WINDOW_MS = 60;

/** A supervisor with a phone, and every change that the phone accepted and did not undo. */
export interface Participant {
  name: string;
  phone: TestPhone;
  proxy: FaultProxy;
  changes: PendingChange[];
}

interface ScenarioStaff {
  supervisors: SignInResult[];
  /** The first one uses `worker`. */
  employees: [Employee, Employee];
  worker: WorkerSimulator;
}

/** One seed's random actions and faults. The seed fixes the choices, not their timing. */
export class Scenario {
  readonly participants: Participant[] = [];
  private readonly random: seedrandom.PRNG;

  constructor(
    readonly seed: number,
    readonly productIds: string[],
    private readonly staff: ScenarioStaff,
  ) {
    this.random = seedrandom(String(seed));
  }

  async start(apiUrl: string): Promise<void> {
    for (const { token, user } of this.staff.supervisors) {
      const proxy = await FaultProxy.start(apiUrl);
      const phone = new TestPhone();
      await phone.signIn({ serverUrl: proxy.url, token, user });
      await phone.saveCache();
      this.participants.push({
        name: user.displayName,
        phone,
        proxy,
        changes: [],
      });
    }
  }

  async runSteps(): Promise<void> {
    for (let index = 0; index < STEP_COUNT; index += 1) {
      await this.runStep(this.pickRandom(this.participants));
      await delay(this.random() * MAXIMUM_STEP_DELAY_MS);
    }
  }

  /** Ends the faults and waits until every phone is live with an empty queue. */
  async waitUntilSynced(): Promise<void> {
    for (const { phone, proxy } of this.participants) {
      proxy.writeFaults = [];
      phone.connectivity.set(true);
      phone.appState.set(true);
      await waitUntil(`seed=${this.seed} to sync`, () => {
        const { connection, queue } = phone.workspace;
        const { isLive, isSyncing } = connection.getState();
        // These calls skip backoff delays, as pull-to-refresh and Retry do.
        if (!isLive && !isSyncing) {
          connection.reconnect();
        }
        const { changes } = phone.queueState;
        queue.retry(changes.filter(hasFailed).map(({ id }) => id));
        queue.sendNow();
        return isLive && changes.length === 0;
      });
    }
  }

  async stop(): Promise<void> {
    for (const { phone, proxy } of this.participants) {
      await phone.manager.stop();
      proxy.stop();
    }
  }

  private runStep(participant: Participant): unknown {
    const { phone, proxy } = participant;
    const weightedSteps: [weight: number, step: () => unknown][] = [
      [10, () => this.actAsSupervisor(participant)],
      [4, () => this.actAsWorker()],
      [2, () => proxy.writeFaults.push(this.pickRandom(WRITE_FAULTS))],
      [1, () => proxy.dropConnections()],
      [1, () => phone.connectivity.set(false)],
      [2, () => phone.connectivity.set(true)],
      [1, () => phone.appState.set(false)],
      [2, () => phone.appState.set(true)],
      [1, () => phone.workspace.connection.reconnect()],
      [1, () => phone.restart()],
    ];
    const steps = weightedSteps.flatMap(([weight, step]) =>
      Array.from({ length: weight }, () => step),
    );
    return this.pickRandom(steps)();
  }

  private async actAsSupervisor({
    phone,
    changes,
  }: Participant): Promise<void> {
    const productId = this.pickRandom(this.productIds);
    const action = this.pickAction(phone.getShownRow(productId));
    const undoWindowMs = this.pickRandom([0, 0, 0, UNDO_WINDOW_MS]);
    const triesUndo = this.pickRandom([true, false]) && undoWindowMs > 0;
    const change = await phone.enqueueAction(productId, action, undoWindowMs);
    if (
      change &&
      !(triesUndo && (await phone.workspace.queue.undo(change.id)))
    ) {
      changes.push(change);
    }
  }

  private pickAction(row: ProductRow): JobAction {
    const [pairedEmployee] = this.staff.employees;
    const assignee = this.pickRandom([pairedEmployee, ...this.staff.employees]);
    const formId = row.job?.pendingFormId ?? '';
    const actions: JobAction[] = [
      createAssignmentAction(row, {
        assigneeType: 'employee',
        assigneeId: assignee.id,
      }),
      { type: 'pause' },
      { type: 'resume' },
      { type: 'approve', formId },
      { type: 'reject', formId, comment: 'Uneven hem', reasons: [] },
    ];
    return this.pickRandom(
      actions.filter(({ type }) => isActionAllowed(row, type)),
    );
  }

  private async actAsWorker(): Promise<void> {
    const { worker } = this.staff;
    const productId = this.pickRandom(this.productIds);
    const submitForm = () => worker.submitForm(productId, { photos: [] });
    const runAction = this.pickRandom([
      submitForm,
      submitForm,
      () => worker.pauseJob(productId),
      () => worker.resumeJob(productId),
    ]);
    // The action ignores the job's status, so refusals are expected.
    await Promise.allSettled([runAction()]);
  }

  private pickRandom<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)] as Item;
  }
}
