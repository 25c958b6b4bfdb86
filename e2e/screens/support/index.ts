export { expect, getButton, LOGINS, openMenuItem } from '../../support';
export * from './actions';
export { test } from './fixtures';
export * from './longText';
