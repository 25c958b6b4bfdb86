export { expect } from '@playwright/test';
export { createIdempotencyHeaders } from '../../dev/worker/createIdempotencyHeaders';
export { test } from './fixtures';
export { LOGINS, type Phone } from './Phone';
export { getRelativeDate, type Workshop } from './Workshop';
