import {
  addDays,
  foldForSearch,
  SEVERITIES,
  type Defect,
  type InputOf,
  type OrdersToday,
  type WorkOrder,
} from '@road-inspect/domain';
import { screen } from '@testing-library/react-native';
import { NO_ORDERS } from '../fake/canned';
import { seedDefect } from '../fake/defect-records';
import { dateOf } from '../fake/work-orders';
import { type, wait } from './open-app';
import { phone } from './test-phone';

export const inDays = (days: number) => addDays(dateOf(phone.backend), days);
export const users = () => phone.backend.users;
export const shown = (testID: string) => screen.getByTestId(testID);

/** The list recycles its cells, so a row's place is its cell's index and not its place in the tree. */
function placeOf(element: ReturnType<typeof shown>): number {
  return element.props.index ?? placeOf(element.parent!);
}

export function listedNumbers() {
  const cards = screen.queryAllByTestId(/^order-card-/).sort((a, b) => placeOf(a) - placeOf(b));
  return cards.map(({ props }) => Number(props.testID.split('-')[2]));
}

export function validated(fields: Partial<Defect> = {}) {
  return seedDefect(phone.backend, { status: 'validated', roadName: 'Egnatia', ...fields });
}

export function issue(fields: Partial<InputOf<'createWorkOrder'>> = {}, issuer = users().engineer) {
  const { backend } = phone;
  const defectId = fields.defectId === undefined ? validated().id : fields.defectId;
  return backend.callAs(issuer, 'createWorkOrder', {
    id: backend.newId(),
    title: 'Patch pothole',
    priority: 'medium',
    ...fields,
    defectId,
  });
}

export function colleagueAdds({ id }: WorkOrder, milestone: Partial<InputOf<'addMilestone'>>) {
  phone.backend.callAs(users().operations, 'addMilestone', {
    id: phone.backend.newId(),
    workOrderId: id,
    ...milestone,
  });
}

export async function search(text: string) {
  await type('orders-search', text);
  await wait(300);
  await wait();
}

export async function reconnect() {
  phone.backend.goOnline();
  await wait(65_000);
}

export function ordersToday(cards: Partial<OrdersToday>) {
  phone.backend.canned.getToday = { orders: { ...NO_ORDERS, ...cards } };
}

/** Planning's replies, with one street for each list of defects. */
export function backlogIs(...roads: (Defect & { volumeL?: number })[][]) {
  const items = roads.map((defects) => ({
    streetId: defects[0]!.streetId,
    name: defects[0]!.roadName!,
    nearName: null,
    defectCount: defects.length,
    worstSeverity: defects[0]!.severity,
    countBySeverity: SEVERITIES.map(
      (level) => defects.filter(({ severity }) => severity === level).length,
    ),
    scannedCount: defects.filter(({ volumeL }) => volumeL).length,
    scannedVolumeL: defects.reduce((sum, { volumeL = 0 }) => sum + volumeL, 0),
  }));
  const totals = {
    roadCount: roads.length,
    streetCount: roads.length,
    defectCount: roads.flat().length,
    severeCount: 0,
  };
  ordersToday({ backlog: totals });
  Object.assign(phone.backend.canned, {
    listBacklogStreets: ({ q = '' }) => ({
      totals,
      items: items.filter(({ name }) => foldForSearch(name).includes(q)),
    }),
    listBacklogDefects: ({ streetId }: { streetId: string }) => ({
      items: roads
        .flat()
        .filter((defect) => defect.streetId === streetId)
        .map((defect) => ({ volumeL: null, ...defect })),
    }),
  });
}
