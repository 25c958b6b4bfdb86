import assignment from './assignment';
import auth from './auth';
import common from './common';
import dashboard from './dashboard';
import errors from './errors';
import jobs from './jobs';
import notifications from './notifications';
import orders from './orders';
import products from './products';
import reports from './reports';
import review from './review';
import scan from './scan';
import settings from './settings';
import staff from './staff';
import sync from './sync';

export default {
  assignment,
  auth,
  common,
  dashboard,
  errors,
  jobs,
  notifications,
  orders,
  products,
  reports,
  review,
  scan,
  settings,
  staff,
  sync,
} as const;
