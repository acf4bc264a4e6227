import { randomUUID } from 'node:crypto';
import { addDays, dateInZone, type InputOf, type WorkOrder } from '@road-inspect/domain';
import { addTeam } from '../../src/application/accounts/provisioning';
import type { TestClient } from './client';
import { startTestServer } from './test-server';

export function addMilestone(
  client: TestClient,
  order: WorkOrder,
  milestone: Partial<InputOf<'addMilestone'>>,
) {
  return client.call('addMilestone', { id: randomUUID(), workOrderId: order.id, ...milestone });
}

export function orderFor(
  defectId: string | null,
  fields: Partial<InputOf<'createWorkOrder'>> = {},
) {
  return {
    id: randomUUID(),
    defectId,
    title: 'Patch pothole',
    priority: 'medium' as const,
    ...fields,
  };
}

/** An organization in Athens, and short ways to give it defects and orders. */
export async function startDepot() {
  const server = await startTestServer();
  const org = await server.organization();

  async function validatedDefect(defect: Parameters<typeof org.seedDefects>[0] = {}) {
    const [id] = await org.seedDefects({ status: 'validated', ...defect });
    return id!;
  }

  return {
    ...org,
    server,
    validatedDefect,
    inDays: (days: number) => addDays(dateInZone(server.clock.now(), 'Europe/Athens'), days),
    issue: async (
      fields: Partial<InputOf<'createWorkOrder'>> = {},
      issuer: TestClient = org.engineer,
    ) =>
      issuer.call(
        'createWorkOrder',
        orderFor(fields.defectId ?? (await validatedDefect()), fields),
      ),
    async otherTeam() {
      const teamId = await addTeam(server.services, org.id, 'South');
      const join = (role: 'inspector' | 'engineer' | 'operations') =>
        org.member(role, { teamId, email: `south-${role}@roads.test` });
      const [inspector, engineer, operations] = await Promise.all([
        join('inspector'),
        join('engineer'),
        join('operations'),
      ]);
      return { teamId, inspector, engineer, operations };
    },
  };
}
