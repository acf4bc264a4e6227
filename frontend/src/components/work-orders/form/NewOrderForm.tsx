import { isProblem, type Defect, type NewWorkOrder, type OrderFields } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveQuestion } from '@/src/hooks/use-leave-question';
import { useAccount, useOnline } from '@/src/hooks/use-session';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { newId } from '@/src/services/new-id';
import { Button, ErrorNotice, Notice, Page } from '../../ui';
import { OrderFormFields, useOrderForm } from './OrderFormFields';

/** The order that a refusal points to: another person's, or this form's own when its first reply was lost. */
function orderNamedBy(error: unknown, ownId: string): string | null {
  if (isProblem(error, 'id_conflict')) return ownId;
  return isProblem(error, 'open_order_exists') ? String(error.details?.workOrderId) : null;
}

interface NewOrderFormProps {
  subject: Partial<Pick<NewWorkOrder, 'defectId' | 'assetId' | 'streetId'>>;
  proposal: OrderFields;
  /** The order's defect as it is now, which may come to refuse it. */
  defect?: Defect;
  /** Shows what the order is for. */
  children: ReactNode;
}

export function NewOrderForm({
  subject,
  proposal,
  defect,
  children,
}: NewOrderFormProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const online = useOnline();
  const [id] = useState(newId);
  const form = useOrderForm(proposal);
  const create = useOrderChange('createWorkOrder');

  const hasTyped = 'title' in form.changes || 'description' in form.changes;
  const isValidated = !defect || (defect.status === 'validated' && !defect.withdrawn);
  // Someone else's order takes this form's place at once, unless that would lose typed text.
  const rivalId = defect && defect.openWorkOrderId !== id ? defect.openWorkOrderId : null;
  const landingId =
    create.data?.id ?? orderNamedBy(create.error, id) ?? (hasTyped ? null : rivalId);
  useLeaveQuestion(hasTyped && landingId === null);
  useEffect(() => {
    if (landingId !== null)
      router.replace(
        `/work-orders/${landingId}?arrival=${landingId === id ? 'issued' : 'existing'}`,
      );
  }, [landingId, id]);

  const submit = (): void => form.submit((fields) => create.mutate({ id, ...subject, ...fields }));
  const footer = (
    <>
      {online ? (
        <ErrorNotice error={landingId === null && create.error} />
      ) : (
        <Notice tone="warning" icon="wifi-off" message={t('orders.needsConnection')} />
      )}
      {rivalId !== null && <Notice tone="warning" message={t('errors.open_order_exists')} />}
      {!isValidated && <Notice tone="warning" message={t('errors.defect_not_validated')} />}
      <Button
        label={t(rivalId === null ? 'orders.form.create' : 'orders.view')}
        icon="send"
        status={create.status}
        disabled={!isValidated}
        onPress={submit}
        testID="order-save"
      />
    </>
  );
  return (
    <Page heading={{ title: t('orders.form.newTitle') }} footer={footer} testID="order-new">
      {children}
      <OrderFormFields form={form} teamId={user.teamId} isDateProposed />
    </Page>
  );
}
