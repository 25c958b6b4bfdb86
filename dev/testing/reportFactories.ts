import type {
  ApprovalFigures,
  ApprovalReport,
  EmployeeFigures,
  PendingJob,
} from '../../src/shared/api';

const FIGURES: ApprovalFigures = {
  approvedCount: 3,
  teamJobCount: 1,
  reworkedCount: 1,
  averageHours: 1234,
  qualityRate: 66.7,
};

export function buildEmployeeFigures(
  fields: Partial<EmployeeFigures> = {},
): EmployeeFigures {
  return {
    ...FIGURES,
    employeeId: 'employee-1',
    employeeName: 'Amina Diallo',
    ...fields,
  };
}

export function buildApprovalReport(
  fields: Partial<ApprovalReport> = {},
): ApprovalReport {
  return {
    total: FIGURES,
    rows: [buildEmployeeFigures()],
    periods: [],
    reasons: [],
    ...fields,
  };
}

export function buildPendingJob(fields: Partial<PendingJob> = {}): PendingJob {
  return {
    jobId: 'job-1',
    productId: 'SU-01',
    garmentType: 'Jacket',
    orderNumber: '2041',
    departmentName: 'Suits',
    assigneeName: 'Amina Diallo',
    status: 'completed',
    assignedAt: '2026-12-02T08:30:00.250Z',
    dueDate: '2026-12-09',
    isOverdue: true,
    ...fields,
  };
}
