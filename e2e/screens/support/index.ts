export {
  expect,
  getButton,
  LOGINS,
  openMenuItem,
  openProduct,
  signInAndSync,
} from '../../support';
export * from './actions';
export { test } from './fixtures';
export * from './longText';
