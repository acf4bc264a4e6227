import { isProblem, proposeOrder, TERMS, type Defect } from '@road-inspect/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useFormat } from '@/src/hooks/use-format';
import { useLeaveQuestion } from '@/src/hooks/use-leave-question';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useAccount, useOnline } from '@/src/hooks/use-session';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { newId } from '@/src/services/new-id';
import { Button, Card, ErrorNotice, Notice, Page, WaitingPage } from '../../ui';
import { SiteHeadline } from '../SiteHeadline';
import { OrderFormFields, useOrderForm } from './OrderFormFields';

/** The order that a refusal points to: another person's, or this form's own when its first reply was lost. */
function orderNamedBy(error: unknown, ownId: string): string | null {
  if (isProblem(error, 'id_conflict')) return ownId;
  return isProblem(error, 'open_order_exists') ? String(error.details?.workOrderId) : null;
}

function NewOrderForm({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const online = useOnline();
  const [id] = useState(newId);
  const form = useOrderForm(proposeOrder(defect, TERMS[useFormat().language], useOrgDate()));
  const create = useOrderChange('createWorkOrder');

  const hasTyped = 'title' in form.changes || 'description' in form.changes;
  const isValidated = defect.status === 'validated';
  // Someone else's order takes this form's place at once, unless that would lose typed text.
  const rivalId = defect.openWorkOrderId === id ? null : defect.openWorkOrderId;
  const landingId =
    create.data?.id ?? orderNamedBy(create.error, id) ?? (hasTyped ? null : rivalId);
  useLeaveQuestion(hasTyped && landingId === null);
  useEffect(() => {
    if (landingId !== null)
      router.replace(
        `/work-orders/${landingId}?arrival=${landingId === id ? 'issued' : 'existing'}`,
      );
  }, [landingId, id]);

  const submit = (): void =>
    form.submit((fields) => create.mutate({ id, defectId: defect.id, ...fields }));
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
      <Card padding="row">
        <SiteHeadline site={defect} hint={t('orders.form.linked')} />
      </Card>
      <OrderFormFields form={form} teamId={user.teamId} isDateProposed />
    </Page>
  );
}

function FromDefect({ defectId }: { defectId: string }): ReactNode {
  const { defect, query } = useDefect(defectId);
  if (defect) return <NewOrderForm defect={defect} />;
  return <WaitingPage query={query} />;
}

/** An order starts from a defect, so a link that names none goes to the backlog. */
export function NewWorkOrderScreen(): ReactNode {
  const { defectId } = useLocalSearchParams<{ defectId?: string }>();
  return defectId ? <FromDefect defectId={defectId} /> : <Redirect href="/planning" />;
}
