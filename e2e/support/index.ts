export { expect } from '@playwright/test';
export { createIdempotencyHeaders } from '../../dev/worker/createIdempotencyHeaders';
export { test } from './fixtures';
export * from './locators';
export { LOGINS, type Phone } from './Phone';
export * from './staffSteps';
export * from './steps';
export { getRelativeDate, type Workshop } from './Workshop';
