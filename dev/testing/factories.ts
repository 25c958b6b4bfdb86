import { randomUUID } from 'node:crypto';
import type {
  Department,
  Employee,
  JobSummary,
  ProductRow,
  TailoringForm,
  Team,
  User,
} from '../../src/shared/api';

export const DEPARTMENT: Department = {
  id: randomUUID(),
  name: 'Suits',
  version: 1,
};

let productCount = 0;

/** Returns the UTC calendar date `dayCount` days from now; the fake server's time zone is UTC. */
export function getDateInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000)
    .toISOString()
    .slice(0, 10);
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    displayName: 'Nadia Haddad',
    email: 'nadia@workshop.example',
    role: 'manager',
    departmentId: null,
    active: true,
    version: 1,
    ...overrides,
  };
}

export function buildEmployee(overrides: Partial<Employee> = {}): Employee {
  return {
    id: randomUUID(),
    name: 'Amina Diallo',
    departmentId: DEPARTMENT.id,
    skills: [],
    active: true,
    version: 1,
    isPaired: false,
    ...overrides,
  };
}

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: randomUUID(),
    name: 'Trouser team',
    departmentId: DEPARTMENT.id,
    memberIds: [],
    version: 1,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<JobSummary> = {}): JobSummary {
  const now = new Date().toISOString();
  const { status = 'in_progress' } = overrides;
  return {
    id: randomUUID(),
    assigneeType: 'employee',
    assigneeId: randomUUID(),
    status,
    assignedAt: now,
    completedAt: status === 'completed' || status === 'approved' ? now : null,
    approvedAt: status === 'approved' ? now : null,
    reworkCount: 0,
    version: 1,
    statusVersion: 1,
    pendingFormId: status === 'completed' ? randomUUID() : null,
    pauseReason: null,
    ...overrides,
  };
}

export function buildRow(overrides: Partial<ProductRow> = {}): ProductRow {
  productCount += 1;
  return {
    id: `SU-2041-${String(productCount).padStart(2, '0')}`,
    rowVersion: 1,
    version: 1,
    orderId: '00000000-0000-4000-8000-000000002041',
    orderNumber: '2041',
    customerRef: 'Hotel Marlow',
    garmentType: 'Jacket',
    instructions: 'Navy twill, half canvas.',
    priority: 'normal',
    dueDate: getDateInDays(7),
    departmentId: DEPARTMENT.id,
    targets: [],
    cancelledAt: null,
    cancellationReason: null,
    job: null,
    ...overrides,
  };
}

export function buildForm(
  overrides: Partial<TailoringForm> = {},
): TailoringForm {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    productId: 'SU-2041-01',
    attempt: 1,
    submittedAt: new Date().toISOString(),
    submittedByName: 'Amina Diallo',
    measurements: [{ name: 'Chest', value: 106.5, unit: 'cm' }],
    alterations: [],
    photoKeys: [],
    notes: '',
    review: null,
    ...overrides,
  };
}
