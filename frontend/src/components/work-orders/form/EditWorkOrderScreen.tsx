import { zodResolver } from '@hookform/resolvers/zod';
import { orderFieldsSchema, type OrderFields, type WorkOrder } from '@road-inspect/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveQuestion } from '@/src/hooks/use-leave-question';
import { useEditOrder } from '@/src/hooks/work-orders/use-order-changes';
import { Button, ErrorNotice, Page } from '../../ui';
import { OrderRoute, returnToOrder } from '../OrderRoute';
import { OrderFormFields } from './OrderFormFields';

function EditOrderForm({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const [initial] = useState(() => orderFieldsSchema.parse(order));
  const form = useForm<OrderFields>({
    resolver: zodResolver(orderFieldsSchema),
    defaultValues: initial,
  });
  const edit = useEditOrder();
  useLeaveQuestion(form.formState.isDirty && !edit.isSuccess);
  useEffect(() => {
    if (edit.isSuccess) returnToOrder(order.id);
  }, [edit.isSuccess, order.id]);

  const submit = form.handleSubmit((fields) => {
    // Only what was changed here is sent, so that a colleague's edit of another field stands.
    const changed = Object.entries(fields).filter(
      ([name, value]) => value !== initial[name as keyof OrderFields],
    );
    if (changed.length > 0) edit.mutate({ id: order.id, ...Object.fromEntries(changed) });
    else form.reset(initial);
  });
  const footer = (
    <>
      <ErrorNotice error={edit.error} />
      <Button
        label={t('common.save')}
        icon="check"
        status={edit.status}
        disabled={!form.formState.isDirty}
        onPress={() => void submit()}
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
