import type { EndpointName, OutputOf, ParsedInputOf, User } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import { assetHandlers } from './assets';
import { cannedHandlers } from './canned';
import { defectHandlers } from './defects';
import type { FakeBackend } from './fake-backend';
import { fleetHandlers } from './fleet';
import { inspectionHandlers } from './inspections';
import { jobHandlers } from './jobs';
import { mapHandlers } from './map';
import { networkHandlers } from './network';
import { reportHandlers } from './reports';
import { scanHandlers } from './scans';
import { streetHandlers } from './streets';
import { workOrderHandlers } from './work-orders';

/** They run after the fake has enforced the endpoint's access rule and schemas. */
export type FakeHandlers = {
  [Name in EndpointName]?: (
    backend: FakeBackend,
    user: User,
    input: ParsedInputOf<Name>,
  ) => OutputOf<Name>;
};

export const FAKE_HANDLERS: FakeHandlers = {
  ...cannedHandlers,
  ...accountHandlers,
  ...defectHandlers,
  ...networkHandlers,
  ...assetHandlers,
  ...streetHandlers,
  ...mapHandlers,
  ...inspectionHandlers,
  ...fleetHandlers,
  ...reportHandlers,
  ...scanHandlers,
  ...workOrderHandlers,
  ...jobHandlers,
};
