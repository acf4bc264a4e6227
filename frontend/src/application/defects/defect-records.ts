import {
  defectComparator,
  defectMatcher,
  type Defect,
  type DefectDetail,
  type DefectQuery,
} from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { defineRecords } from '../live/live-records';
import { todayKey } from '../today/today';
import { mySitesKey } from '../work-orders/my-sites';

export const defectKey = defineKey<DefectDetail, [id: string]>('defect', 'recent');

export const defectRecords = defineRecords<Defect, DefectQuery, DefectDetail>({
  event: 'defect',
  // A drive leaves many lists around the user behind.
  listKey: defineKey('defects', ({ lat }) => (lat === undefined ? 'essential' : 'recent')),
  list: (api, query, options) => api.listDefects(query, options),
  rules: (query, { organization }, now) => ({
    matches: defectMatcher(query, organization, now),
    compare: defectComparator(query),
    isFixed: !(
      query.status?.length ||
      query.type?.length ||
      query.severity?.length ||
      query.worsened ||
      query.pastResponse ||
      query.withdrawn !== undefined ||
      query.from ||
      query.to
    ),
  }),
  detail: {
    key: defectKey,
    get: (api, id, options) => api.getDefect({ id }, options),
    hasMore: true,
  },
  otherCopies(client) {
    const { waiting, severe, failedRepairs, worsened, pastResponse } =
      client.getQueryData(todayKey())?.findings ?? {};
    const ofMyOrders = client.getQueryData(mySitesKey())?.map(({ defect }) => defect) ?? [];
    return [waiting, severe, failedRepairs, worsened, pastResponse]
      .flatMap((card) => card?.items ?? [])
      .concat(ofMyOrders);
  },
});
