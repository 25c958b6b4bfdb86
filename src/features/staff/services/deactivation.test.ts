import {
  buildEmployee,
  buildJob,
  buildRow,
  buildTeam,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { createStaffDirectory } from '../../../shared/domain';
import { countOpenJobs, describeDeactivation } from './deactivation';

const tailor = buildEmployee();
const colleague = buildEmployee();
const formerColleague = buildEmployee({ active: false });
const staffedTeam = buildTeam({ memberIds: [tailor.id, colleague.id] });
const soloTeam = buildTeam({ memberIds: [tailor.id, formerColleague.id] });
const staff = createStaffDirectory({
  departments: [DEPARTMENT],
  employees: [tailor, colleague, formerColleague],
  teams: [staffedTeam, soloTeam],
});
const NO_JOBS = { needsReassigning: 0, awaitingReview: 0, keptByTeam: 0 };

test.each([
  ['a job in progress', {}, { needsReassigning: 1 }],
  ['a paused job', { status: 'paused' }, { needsReassigning: 1 }],
  ['a completed job', { status: 'completed' }, { awaitingReview: 1 }],
  ['an approved job', { status: 'approved' }, {}],
  ["a colleague's job", { assigneeId: colleague.id }, {}],
  [
    'a job of a team with another active member',
    { assigneeType: 'team', assigneeId: staffedTeam.id },
    { keptByTeam: 1 },
  ],
  [
    'a job of a team with no other active member',
    { assigneeType: 'team', assigneeId: soloTeam.id },
    { needsReassigning: 1 },
  ],
])('%s is counted by its outcome', (_description, jobFields, counts) => {
  const job = buildJob({ assigneeId: tailor.id, ...jobFields });

  expect(countOpenJobs([buildRow({ job })], staff, tailor.id)).toEqual({
    ...NO_JOBS,
    ...counts,
  });
});

test('the job of a cancelled product is not counted', () => {
  const row = buildRow({
    job: buildJob({ assigneeId: tailor.id }),
    cancelledAt: new Date().toISOString(),
  });

  expect(countOpenJobs([row], staff, tailor.id)).toEqual(NO_JOBS);
});

test('the description says so when there are no open jobs', () => {
  expect(describeDeactivation(NO_JOBS)).toContain('They have no open jobs.');
});
