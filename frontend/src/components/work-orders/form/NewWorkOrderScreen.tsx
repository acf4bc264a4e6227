import {
  OPEN_ORDER_STATUSES,
  PRIORITY_BY_RESULT,
  proposeAtPriority,
  proposeOrder,
  TERMS,
} from '@road-inspect/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useInspections } from '@/src/hooks/inspections/use-inspections';
import { useStreet } from '@/src/hooks/streets/use-street';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useRecordList } from '@/src/hooks/use-records';
import { streetText } from '@/src/i18n/place-text';
import { Button, Card, Notice, WaitingPage } from '../../ui';
import { openOrder } from '../OrderCard';
import { OrderAssetRow, OrderStreetRow } from '../OrderSubjects';
import { SiteHeadline } from '../SiteHeadline';
import { NewOrderForm } from './NewOrderForm';

function ForDefect({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const today = useOrgDate();
  const { defect, query } = useDefect(id);
  if (!defect) return <WaitingPage query={query} />;
  return (
    <NewOrderForm
      subject={{ defectId: id }}
      proposal={proposeOrder(defect, TERMS[language], today)}
      defect={defect}
    >
      <Card padding="row">
        <SiteHeadline site={defect} hint={t('orders.form.linked')} />
      </Card>
    </NewOrderForm>
  );
}

/** It starts from the fault that the last inspection found, if it found one. */
function ForAsset({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const typeName = useAssetTypeName();
  const query = useAsset(id);
  const inspections = useInspections({ assetId: id });
  const [open] =
    useRecordList(orderRecords, { assetId: id, status: [...OPEN_ORDER_STATUSES] }).items ?? [];
  const asset = query.data;
  if (!asset) return <WaitingPage query={query} />;
  if (!inspections.items) return <WaitingPage query={inspections.query} />;

  const [latest] = inspections.items;
  const name = asset.name || typeName(asset.type);
  const subject =
    asset.roadName && !name.includes(asset.roadName) ? `${name} · ${asset.roadName}` : name;
  const proposal = {
    ...proposeAtPriority(
      t('assets.repairTitle', { subject }),
      PRIORITY_BY_RESULT[latest?.result ?? 'pass'],
      today,
    ),
    description: latest && latest.result !== 'pass' ? latest.notes : '',
  };
  return (
    <NewOrderForm subject={{ assetId: id }} proposal={proposal}>
      <Card padding="none">
        <OrderAssetRow asset={asset} />
      </Card>
      {open && (
        <Notice
          tone="warning"
          message={t('assets.hasOpenOrder', { number: open.number })}
          testID="asset-has-order"
        >
          <Button
            compact
            kind="tinted"
            label={t('orders.view')}
            onPress={() => openOrder(open.id)}
          />
        </Notice>
      )}
    </NewOrderForm>
  );
}

function ForStreet({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const { street, query } = useStreet(id);
  if (!street) return <WaitingPage query={query} />;
  const subject = streetText(t, street);
  return (
    <NewOrderForm
      subject={{ streetId: id }}
      proposal={proposeAtPriority(t('assets.repairTitle', { subject }), 'medium', today)}
    >
      <Card padding="none">
        <OrderStreetRow id={id} name={subject} />
      </Card>
    </NewOrderForm>
  );
}

/** An order starts from a defect, an asset or a street, so a link that names none goes to the backlog. */
export function NewWorkOrderScreen(): ReactNode {
  const { defectId, assetId, streetId } =
    useLocalSearchParams<Partial<Record<'defectId' | 'assetId' | 'streetId', string>>>();
  if (defectId) return <ForDefect id={defectId} />;
  if (assetId) return <ForAsset id={assetId} />;
  return streetId ? <ForStreet id={streetId} /> : <Redirect href="/planning" />;
}
