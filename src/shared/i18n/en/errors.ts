import type { FailureCode } from '../../api';

export default {
  unreachable: 'This needs a connection, and the server cannot be reached.',
  unexpected_response:
    'The server did not answer as expected. Try again in a moment.',
  unknown: 'Something went wrong. Try again.',
  invalid_code: 'That code is wrong or has expired.',
  unauthenticated: 'Your session has ended. Sign in again.',
  no_access: 'No access to the manager app',
  forbidden: 'Your role does not allow this.',
  not_found: 'It no longer exists, or it is outside your department.',
  method_not_allowed: 'The server does not support this. Update the app.',
  job_conflict: 'Someone else changed this job first.',
  product_cancelled: 'This product has been cancelled.',
  product_approved: 'This product is already approved.',
  product_id_taken: 'A product with this ID already exists.',
  product_has_jobs: 'This product has had a job, so it cannot be deleted.',
  order_number_taken: 'An order with this number already exists.',
  has_open_jobs: 'The department cannot change while there are open jobs.',
  department_name_taken: 'A department with this name already exists.',
  email_taken: 'A user with this e-mail address already exists.',
  last_admin: 'The workshop needs at least one active administrator.',
  employee_inactive: 'This employee is deactivated.',
  payload_too_large: 'This is too large to send. Shorten it and try again.',
  invalid_input:
    'The server could not accept what was entered. Check it and try again.',
  assignee_unavailable: 'That person or team can no longer take this job.',
  idempotency_key_reused:
    'The server mistook this for an earlier change. Make it again.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
  unavailable: 'The server is unavailable just now. Try again in a moment.',
} as const satisfies Record<FailureCode | 'unknown', string>;
