import {
  defectNumberText,
  distanceM,
  type AssetAction,
  type AssetChange,
  type Defect,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetEvent } from '@/src/application/assets/asset-history';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { DefectStatusTag } from '../defects/DefectStatusTag';
import { InspectionCard } from '../inspections/InspectionCard';
import { ReportDefectButton } from '../inspections/ReportDefectButton';
import { UnsentBadge } from '../outbox/UnsentBadge';
import { AppText, Card, Column, IconDisc, Row, type IconName } from '../ui';
import { OrderCard } from '../work-orders/OrderCard';
import { SiteHeadline } from '../work-orders/SiteHeadline';

const ACTION_ICONS: Record<AssetAction, IconName> = {
  added: 'plus',
  corrected: 'edit-2',
  retired: 'archive',
  restored: 'rotate-ccw',
};

function ChangeCard({
  change: { action, from, to, note, authorName, createdAt },
}: {
  change: AssetChange;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typeName = useAssetTypeName();
  const lines = [
    to.type && `${typeName(from.type ?? '')} → ${typeName(to.type)}`,
    to.name !== undefined &&
      [from.name, to.name].map((name) => name || t('assets.change.noName')).join(' → '),
    from.position &&
      to.position &&
      t('assets.change.moved', {
        distance: format.distance(distanceM(from.position, to.position)),
      }),
    note,
  ].filter(Boolean);
  return (
    <Card padding="row" testID="asset-change">
      <Row gap={12}>
        <IconDisc name={ACTION_ICONS[action]} />
        <Column fill gap={2}>
          <AppText variant="strong">{t(`assets.change.${action}`)}</AppText>
          {lines.length > 0 && (
            <AppText selectable variant="small" tone="secondary">
              {lines.join('\n')}
            </AppText>
          )}
          <AppText
            variant="small"
            tone="muted"
          >{`${authorName} · ${format.dateTime(createdAt)}`}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

function DefectEventCard({ defect }: { defect: Defect }): ReactNode {
  const format = useFormat();
  return (
    <Card padding="row" onPress={() => router.push(`/defects/${defect.id}`)} testID="asset-defect">
      <SiteHeadline
        site={{ ...defect, roadName: null, nearName: null }}
        hint={[defectNumberText(defect.number), format.dateTime(defect.firstSeenAt)]
          .filter(Boolean)
          .join(' · ')}
      />
      <Row wrap>
        <DefectStatusTag defect={defect} />
        <UnsentBadge id={defect.id} />
      </Row>
    </Card>
  );
}

export function AssetEventCard({
  event: { kind, record },
  offersDefect,
}: {
  event: AssetEvent;
  offersDefect: boolean;
}): ReactNode {
  const today = useOrgDate();
  if (kind === 'order') return <OrderCard order={record} today={today} />;
  if (kind === 'defect') return <DefectEventCard defect={record} />;
  if (kind === 'change') return <ChangeCard change={record} />;
  return (
    <InspectionCard inspection={record}>
      {offersDefect && <ReportDefectButton inspection={record} />}
    </InspectionCard>
  );
}
