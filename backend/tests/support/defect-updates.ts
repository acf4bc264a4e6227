import { randomUUID } from 'node:crypto';
import { DAY_MS, offsetByMetres, toTimestamp, type InputOf } from '@road-inspect/domain';
import type { TestClient } from './client';
import { testJpeg } from './photos';
import { TOWN_CENTRE } from './test-server';
import { startDepot } from './work-orders';

export const east = (metres: number) => offsetByMetres(TOWN_CENTRE, metres, 0);

export function addUpdate(
  client: TestClient,
  defectId: string,
  update: Omit<InputOf<'addDefectUpdate'>, 'id' | 'defectId'> & { id?: string },
) {
  return client.call('addDefectUpdate', { id: randomUUID(), defectId, ...update });
}

/** An organization with a survey camera and a stock of photos. */
export async function startSurvey(photoCount = 4) {
  const depot = await startDepot();
  const start = Date.now();
  const daysAgo = (days: number) => toTimestamp(start - days * DAY_MS);
  const photos = await Promise.all(
    Array.from({ length: photoCount }, async (_, seed) =>
      depot.ingest.upload(await testJpeg(seed)),
    ),
  );
  const detection = (fields: object = {}) => ({
    type: 'pothole',
    severity: 2,
    confidence: 0.8,
    ...TOWN_CENTRE,
    photoKey: photos[0],
    ...fields,
  });
  const send = async (...items: object[]) =>
    (await depot.ingest.call('ingestDetections', { items: items.map(detection) })).results;
  return {
    ...depot,
    photos,
    daysAgo,
    send,
    /** Returns the id of the defect that the sighting went to. */
    see: async (days: number, fields: object = {}) =>
      (await send({ seenAt: daysAgo(days), ...fields }))[0]!.id!,
    defect: (id: string) => depot.engineer.call('getDefect', { id }),
    /** An order that was issued long ago, so that its Done may be dated in the past. */
    async oldOrder(defectId: string) {
      const order = await depot.issue({ defectId });
      await depot.server.services.database.write(({ db }) =>
        db
          .updateTable('workOrders')
          .set({ createdAt: start - 99 * DAY_MS })
          .where('id', '=', order.id)
          .execute(),
      );
      return order;
    },
  };
}
