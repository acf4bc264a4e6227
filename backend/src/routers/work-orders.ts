import type { planningEndpoints, workOrderEndpoints } from '@road-inspect/domain';
import {
  listBacklogDefects,
  listBacklogRoads,
  listBacklogStreets,
} from '../application/planning/backlog';
import { editWorkOrder, reassignWorkOrders } from '../application/work-orders/editing';
import { createWorkOrder, issueWorkOrders } from '../application/work-orders/issuing';
import { addMilestone, listMilestones } from '../application/work-orders/milestones';
import { todayFor } from '../application/work-orders/order-counts';
import { loadWorkOrder } from '../application/work-orders/order-records';
import { listWorkOrders } from '../application/work-orders/order-search';
import { listTeamLoads } from '../application/work-orders/team-load';
import type { Handlers } from './handler';

export const workOrderHandlers: Handlers<typeof workOrderEndpoints & typeof planningEndpoints> = {
  async listTeam(services, { orgId, user, organization }, { teamId = user.teamId }) {
    const teams = await listTeamLoads(services, orgId, todayFor(services, organization));
    return { items: teams.find(({ id }) => id === teamId)?.members ?? [], nextCursor: null };
  },
  listTeams: async (services, { orgId, organization }) => ({
    items: await listTeamLoads(services, orgId, todayFor(services, organization)),
    nextCursor: null,
  }),
  listWorkOrders: (services, { user }, query) => listWorkOrders(services, user, query),
  createWorkOrder: (services, { user }, order) => createWorkOrder(services, user, order),
  getWorkOrder: (services, { orgId }, { id }) => loadWorkOrder(services, orgId, id),
  updateWorkOrder: (services, { user }, edit) => editWorkOrder(services, user, edit),
  reassignWorkOrders: async (services, { user }, handover) => ({
    count: await reassignWorkOrders(services, user, handover),
  }),
  listMilestones: (services, { orgId }, query) => listMilestones(services, orgId, query),
  addMilestone: (services, { user }, milestone) => addMilestone(services, user, milestone),
  listBacklogStreets: (services, { orgId }, query) => listBacklogStreets(services, orgId, query),
  listBacklogRoads: (services, { orgId }, query) => listBacklogRoads(services, orgId, query),
  listBacklogDefects: (services, { orgId }, query) => listBacklogDefects(services, orgId, query),
  issueWorkOrders: async (services, { user }, { items }) => ({
    results: await issueWorkOrders(services, user, items),
  }),
};
