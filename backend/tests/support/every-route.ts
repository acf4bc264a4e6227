import { randomUUID } from 'node:crypto';
import { ENDPOINTS, tileAt, toHttpCall, toTimestamp, type Endpoint } from '@road-inspect/domain';
import { z } from 'zod';
import { addDevice, addVehicle } from '../../src/application/fleet/provisioning';
import { testGlb } from './meshes';
import { networkOf } from './network';
import { testJpeg } from './photos';
import { PASSWORD, TOWN_CENTRE, type TestServer } from './test-server';

export const ROUTES = Object.entries<Endpoint>(ENDPOINTS);
/** In every name and note of a furnished organization, so that a leak is easy to see. */
export const MARK = 'Confidential';

type Shape = { properties?: Record<string, Shape>; items?: Shape; required?: string[] };

function shapeOf(schema: z.ZodType | undefined): Shape {
  return schema ? (z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) as Shape) : {};
}

function readFields({ params, query, body }: Endpoint) {
  const row = shapeOf(body).properties?.items?.items;
  const shapes = [shapeOf(params), shapeOf(query), row ?? shapeOf(body)];
  return {
    isBatch: row !== undefined,
    all: shapes.flatMap(({ properties = {} }) => Object.keys(properties)),
    required: shapes.flatMap(({ required = [] }) => required),
  };
}

const FIELDS = new Map(ROUTES.map(([, endpoint]) => [endpoint, readFields(endpoint)]));

/** Every field that a route takes, and for a batch, that its rows take. */
export const fieldsOf = (endpoint: Endpoint) => FIELDS.get(endpoint)!;

export async function send(
  { url }: TestServer,
  endpoint: Endpoint,
  token: string | undefined,
  fields: object,
  rawBody?: string,
) {
  const { path, body } = toHttpCall(
    endpoint,
    fieldsOf(endpoint).isBatch ? { items: [fields] } : fields,
  );
  const response = await fetch(`${url}/api${path}`, {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && (rawBody ?? JSON.stringify(body)),
  });
  return { status: response.status, text: await response.text() };
}

/** An organization with one record of every kind, and a well-formed request about them for any route. */
export async function furnishedOrganization(server: TestServer) {
  const org = await server.organization();
  const network = networkOf(server, org);
  const [roadId] = await network.saveRoads({ name: MARK });
  const { streetId } = await org.inspector.call('getRoad', { id: roadId! });
  const [assetId] = await network.saveAssets({ name: MARK });
  const [pending, validated, ordered] = await org.seedDefects(
    { note: MARK, roadId },
    ...[1, 2].map(() => ({ note: MARK, roadId, status: 'validated' as const })),
  );
  const photoKey = await org.inspector.upload(await testJpeg());
  const deviceId = await addDevice(server.services, org.id, { name: MARK });
  const vehicleId = await addVehicle(server.services, org.id, { name: MARK, deviceId });
  const upload = await fetch(`${server.url}/api/ingest/meshes`, {
    method: 'POST',
    headers: { 'x-api-key': org.ingest.token!, 'content-type': 'model/gltf-binary' },
    body: await testGlb(),
  });
  const meshKey = (await upload.json()).key;
  const recordIds = {
    roads: roadId,
    streets: streetId,
    assets: assetId,
    defects: pending,
    vehicles: vehicleId,
    scans: randomUUID(),
    reports: randomUUID(),
    'work-orders': randomUUID(),
    jobs: randomUUID(),
  };

  const references = {
    roadId,
    streetId,
    assetId,
    vehicleId,
    deviceId,
    defectId: validated,
    workOrderId: recordIds['work-orders'],
    jobId: recordIds.jobs,
    teamId: org.teamId,
    assigneeId: org.inspector.id,
    fromTeamId: org.teamId,
    fromAssigneeId: org.engineer.id,
    createdBy: org.inspector.id,
  };
  const orderInJob = { id: randomUUID(), title: MARK, priority: 'low' };
  const usual: Record<string, unknown> = {
    ...references,
    ...TOWN_CENTRE,
    ...{
      email: org.inspector.email,
      password: PASSWORD,
      refreshToken: 'none',
      current: PASSWORD,
      new: 'another-one-7',
      language: 'en',
    },
    ...{
      kind: 'confirm',
      type: 'crack',
      severity: 2,
      confidence: 0.5,
      result: 'pass',
      reason: 'shadow',
      title: 'Patch',
      priority: 'low',
      note: 'Seen',
    },
    ...{
      template: 'defects_summary',
      periodFrom: '2027-01-01',
      periodTo: '2027-01-31',
      width: 390,
      height: 844,
      health: 'ok',
      fixes: [],
    },
    ...{ photoKey, photoKeys: [photoKey], meshKey, recordedAt: toTimestamp(Date.now()) },
  };

  function requestFor(endpoint: Endpoint, changes: object = {}): Record<string, unknown> {
    const { all, required } = fieldsOf(endpoint);
    const recordId = endpoint.path.includes(':id')
      ? recordIds[endpoint.path.split('/')[1] as keyof typeof recordIds]
      : undefined;
    const tile = tileAt(TOWN_CENTRE, endpoint.path.includes('assets') ? 15 : 14);
    const values: Record<string, unknown> = {
      ...usual,
      ...tile,
      name: 'Repairs',
      orders: [{ ...orderInJob, id: randomUUID(), title: 'Patch' }],
      milestones: [{ id: randomUUID(), workOrderId: orderInJob.id }],
      id: recordId ?? randomUUID(),
      ...changes,
    };
    const isWanted = (field: string) =>
      required.includes(field) ||
      field in changes ||
      (endpoint.method !== 'GET' &&
        (field in references || ['note', 'photoKey', 'name'].includes(field)));
    return Object.fromEntries(all.filter(isWanted).map((field) => [field, values[field]]));
  }

  const create = (name: keyof typeof ENDPOINTS, changes: object = {}) => {
    const endpoint: Endpoint = ENDPOINTS[name];
    return send(
      server,
      endpoint,
      (endpoint.access === 'api_key' ? org.ingest : org.engineer).token,
      requestFor(endpoint, changes),
    );
  };
  await create('createWorkOrder', { id: recordIds['work-orders'], defectId: ordered, title: MARK });
  await create('createJob', { id: recordIds.jobs, name: MARK, orders: [orderInJob] });
  await create('createInspection', { notes: MARK });
  await create('createReport', { id: recordIds.reports });
  await create('ingestScans', { id: recordIds.scans });
  await create('ingestPings');
  return {
    org,
    requestFor,
    references,
    ids: [...Object.values(recordIds), ...Object.values(references), ordered] as string[],
  };
}
