import { TERMS } from '@road-inspect/domain';
import account from './account.json';
import assets from './assets.json';
import auth from './auth.json';
import capture from './capture.json';
import common from './common.json';
import dashboard from './dashboard.json';
import defects from './defects.json';
import devices from './devices.json';
import errors from './errors.json';
import findings from './findings.json';
import fleet from './fleet.json';
import map from './map.json';
import more from './more.json';
import offline from './offline.json';
import orders from './orders.json';
import outbox from './outbox.json';
import planning from './planning.json';
import reports from './reports.json';
import review from './review.json';
import scans from './scans.json';
import today from './today.json';

export const es = {
  account,
  assets,
  auth,
  capture,
  common,
  dashboard,
  defects,
  devices,
  errors,
  findings,
  fleet,
  map,
  more,
  offline,
  orders,
  outbox,
  planning,
  reports,
  review,
  scans,
  today,
  terms: TERMS.es,
};
