import { accountEndpoints } from './accounts';
import { assetEndpoints } from './assets';
import { coverageEndpoints } from './coverage';
import { dashboardEndpoints } from './dashboard';
import { defectEndpoints } from './defect-endpoints';
import type { EndpointInput, EndpointOutput, ParsedEndpointInput } from './endpoint';
import { fleetEndpoints } from './fleet';
import { inspectionEndpoints } from './inspections';
import { jobEndpoints } from './jobs';
import { mapEndpoints } from './map';
import { networkEndpoints } from './network';
import { planningEndpoints } from './planning';
import { reportEndpoints } from './reports';
import { scanEndpoints } from './scans';
import { streetEndpoints } from './streets';
import { todayEndpoints } from './today';
import { workOrderEndpoints } from './work-orders';

/** The whole JSON API. The backend's routes, its OpenAPI page and the app's client all derive from it. */
export const ENDPOINTS = {
  ...accountEndpoints,
  ...inspectionEndpoints,
  ...networkEndpoints,
  ...assetEndpoints,
  ...streetEndpoints,
  ...mapEndpoints,
  ...fleetEndpoints,
  ...scanEndpoints,
  ...defectEndpoints,
  ...reportEndpoints,
  ...coverageEndpoints,
  ...dashboardEndpoints,
  ...todayEndpoints,
  ...workOrderEndpoints,
  ...planningEndpoints,
  ...jobEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
export type InputOf<Name extends EndpointName> = EndpointInput<Endpoints[Name]>;
export type ParsedInputOf<Name extends EndpointName> = ParsedEndpointInput<Endpoints[Name]>;
export type OutputOf<Name extends EndpointName> = EndpointOutput<Endpoints[Name]>;

/** The calls that the app makes: all but ingest. */
export type AppEndpointName = {
  [Name in EndpointName]: Endpoints[Name]['access'] extends 'api_key' ? never : Name;
}[EndpointName];
