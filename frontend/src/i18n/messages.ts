import { LANGUAGES, TERMS, type Language, type Terms } from '@road-inspect/domain';
import account from './locales/account.json';
import assets from './locales/assets.json';
import auth from './locales/auth.json';
import capture from './locales/capture.json';
import common from './locales/common.json';
import crew from './locales/crew.json';
import coverage from './locales/coverage.json';
import dashboard from './locales/dashboard.json';
import defects from './locales/defects.json';
import devices from './locales/devices.json';
import errors from './locales/errors.json';
import findings from './locales/findings.json';
import fleet from './locales/fleet.json';
import jobs from './locales/jobs.json';
import map from './locales/map.json';
import more from './locales/more.json';
import offline from './locales/offline.json';
import orders from './locales/orders.json';
import outbox from './locales/outbox.json';
import patrol from './locales/patrol.json';
import planning from './locales/planning.json';
import reports from './locales/reports.json';
import review from './locales/review.json';
import scans from './locales/scans.json';
import streets from './locales/streets.json';
import today from './locales/today.json';

/** Each file holds one feature's texts in every language. */
const FEATURES = {
  account,
  assets,
  auth,
  capture,
  common,
  crew,
  coverage,
  dashboard,
  defects,
  devices,
  errors,
  findings,
  fleet,
  jobs,
  map,
  more,
  offline,
  orders,
  outbox,
  patrol,
  planning,
  reports,
  review,
  scans,
  streets,
  today,
};

export type Messages = { [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'] } & {
  terms: Terms;
};

function messagesIn(language: Language): Messages {
  const features = Object.entries(FEATURES).map(([name, texts]) => [name, texts[language]]);
  return { ...Object.fromEntries(features), terms: TERMS[language] };
}

export const MESSAGES = Object.fromEntries(
  LANGUAGES.map((language) => [language, messagesIn(language)]),
) as Record<Language, Messages>;
