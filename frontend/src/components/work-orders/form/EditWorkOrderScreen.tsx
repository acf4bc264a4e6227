import { orderFieldsSchema, type WorkOrder } from '@road-inspect/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveQuestion } from '@/src/hooks/use-leave-question';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { Button, ErrorNotice, Page } from '../../ui';
import { OrderRoute, returnToOrder } from '../OrderRoute';
import { OrderFormFields, useOrderForm } from './OrderFormFields';

function EditOrderForm({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const form = useOrderForm(orderFieldsSchema.parse(order));
  const isDirty = Object.keys(form.changes).length > 0;
  const edit = useOrderChange('updateWorkOrder');
  useLeaveQuestion(isDirty && !edit.isSuccess);
  useEffect(() => {
    if (edit.isSuccess) returnToOrder(order.id);
  }, [edit.isSuccess, order.id]);

  // Only what was changed here is sent, so that a colleague's edit of another field stands.
  const submit = (): void => form.submit(() => edit.mutate({ id: order.id, ...form.changes }));

  const footer = (
    <>
      <ErrorNotice error={edit.error} />
      <Button
        label={t('common.save')}
        icon="check"
        status={edit.status}
        disabled={!isDirty}
        onPress={submit}
        testID="order-save"
      />
    </>
  );
  return (
    <Page
      heading={{ eyebrow: t('orders.numbered', { number: order.number }), title: t('orders.edit') }}
      footer={footer}
      testID="order-edit-form"
    >
      <OrderFormFields form={form} teamId={order.teamId} />
    </Page>
  );
}

export function EditWorkOrderScreen(): ReactNode {
  return <OrderRoute>{(order) => <EditOrderForm order={order} />}</OrderRoute>;
}
