import {
  isOpenOrderStatus,
  mayMoveOrder,
  placeOfOrder,
  type WorkOrder,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useMay } from '@/src/hooks/use-session';
import { useUnsentMilestones } from '@/src/hooks/work-orders/use-unsent-milestones';
import { useTimeline } from '@/src/hooks/work-orders/use-work-order';
import { NearestVehicles } from '../../fleet/NearestVehicles';
import { UnsentNotice } from '../../outbox/UnsentNotice';
import { DataAge, IconButton, Notice, Page, type ListQuery } from '../../ui';
import { AssignSheet } from '../form/AssignSheet';
import { OrderRoute } from '../OrderRoute';
import { OrderJobCard, OrderSubjectCard } from '../OrderSubjects';
import { WorseningCard } from '../WorseningCard';
import { ArrivalNotice } from './ArrivalNotice';
import { BeforeAndAfter } from './BeforeAndAfter';
import { CancelOrReopen } from './CancelOrReopen';
import { CrewActions } from './CrewActions';
import { OrderDirections } from './OrderDirections';
import { OrderFacts } from './OrderFacts';
import { OrderSiteCard } from './OrderSiteCard';
import { OrderTimeline } from './OrderTimeline';

function OrderDetail({ order, query }: { order: WorkOrder; query: ListQuery }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const mayManage = useMay('manage_work_order');
  const timeline = useTimeline(order);
  const { unsent, status } = useUnsentMilestones(order);
  const place = placeOfOrder(order);
  const [shownTeamId, assignWithin] = useState<string | null>(null);
  const isCrew = mayMoveOrder(user, order, 'note');
  const waiting = unsent.find(({ failure }) => failure !== null) ?? unsent[0];

  return (
    <Page
      testID="order-detail"
      heading={{ eyebrow: t('orders.numbered', { number: order.number }), title: order.title }}
      barTrailing={
        mayManage && (
          <IconButton
            icon="edit-2"
            label={t('orders.edit')}
            onPress={() => router.push(`/work-orders/${order.id}/edit`)}
            testID="order-edit"
          />
        )
      }
      footer={isCrew && <CrewActions orderId={order.id} status={status} />}
      onRefresh={() => Promise.all([query.refetch(), timeline.query.refetch()])}
    >
      <DataAge query={query} />
      <ArrivalNotice order={order} />
      {waiting && <UnsentNotice id={waiting.id} />}
      {!isCrew && !mayManage && (
        <Notice icon="users" message={t('orders.otherTeam', { team: order.teamName })} />
      )}
      {status === 'done' && (
        <BeforeAndAfter order={order} milestones={timeline.milestones} unsent={unsent} />
      )}
      <OrderDirections order={order} />
      {order.defect && isOpenOrderStatus(status) && <WorseningCard defectId={order.defect.id} />}
      <OrderFacts
        order={order}
        status={status}
        milestones={timeline.milestones}
        onAssign={() => assignWithin(order.teamId)}
      />
      {order.job && <OrderJobCard job={order.job} />}
      <OrderSubjectCard order={order} />
      {order.defect && <OrderSiteCard site={order.defect} isRepaired={status === 'done'} />}
      {place && isOpenOrderStatus(status) && (
        <NearestVehicles place={place} onAssignTo={assignWithin} />
      )}
      <OrderTimeline order={order} timeline={timeline} unsent={unsent} />
      {mayManage && status === order.status && <CancelOrReopen order={order} />}
      {shownTeamId && (
        <AssignSheet order={order} firstTeamId={shownTeamId} onClose={() => assignWithin(null)} />
      )}
    </Page>
  );
}

export function WorkOrderScreen(): ReactNode {
  return <OrderRoute>{(order, query) => <OrderDetail order={order} query={query} />}</OrderRoute>;
}
