import { defectNumberText, type Defect } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useUnsentUpdateId, useUpdatedDefect } from '@/src/hooks/defects/use-defect-updates';
import { reasonText, roadText } from '@/src/hooks/defects/use-defect-words';
import { useMay } from '@/src/hooks/use-session';
import { UnsentNotice } from '../../outbox/UnsentNotice';
import { PhotoCarousel } from '../../photos/PhotoCarousel';
import { ScanFiguresCard } from '../../scans/ScanFiguresCard';
import {
  AppText,
  Button,
  DataAge,
  Notice,
  Page,
  PageHeading,
  QueryFallback,
  Section,
  SeverityBadge,
} from '../../ui';
import { DefectOrders } from '../../work-orders/DefectOrders';
import { WorseningCard } from '../../work-orders/WorseningCard';
import { DefectStatusTag } from '../DefectStatusTag';
import { DefectFacts } from './DefectFacts';
import { DefectHistory } from './DefectHistory';
import { DefectPlace } from './DefectPlace';
import { DefectSightings } from './DefectSightings';
import { NearbyHistory } from './NearbyHistory';
import { RecordButton } from './RecordButton';
import { useDefectActions } from './use-defect-actions';
import { WithdrawnNotice } from './WithdrawnNotice';

function Remarks({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const { failedRepairOf, rejectReason, note } = defect;
  return (
    <>
      <UnsentNotice id={useUnsentUpdateId(defect.id) ?? defect.id} />
      {defect.withdrawn && <WithdrawnNotice withdrawal={defect.withdrawn} />}
      {rejectReason !== null && (
        <Notice
          tone="muted"
          icon="x-circle"
          message={t('defects.rejectedBecause', {
            name: defect.decidedByName ?? t('defects.someone'),
            reason: reasonText(t, rejectReason),
          })}
          testID="defect-reject-reason"
        />
      )}
      {defect.notSeenLately && !defect.withdrawn && (
        <Notice
          icon="eye-off"
          message={`${t('coverage.notSeen.title')}. ${t('coverage.notSeen.hint')}`}
          testID="defect-not-seen"
        />
      )}
      {failedRepairOf !== null && (
        <Notice
          tone="danger"
          icon="repeat"
          message={t('defects.failedRepair.hint')}
          testID="defect-failed-repair"
        >
          <Button
            compact
            kind="tinted"
            label={t('defects.failedRepair.open')}
            onPress={() => router.push(`/defects/${failedRepairOf}`)}
            testID="defect-open-repair"
          />
        </Notice>
      )}
      {note !== '' && (
        <Section title={t('defects.note')}>
          <AppText selectable>{note}</AppText>
        </Section>
      )}
    </>
  );
}

export function DefectScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { defect: stored, query, isUnsent } = useDefect(id);
  const { defect, entries: unsentEntries = [] } = useUpdatedDefect(stored) ?? {};
  const mayPrint = useMay('use_reports');
  const actions = useDefectActions(id, isUnsent ? undefined : defect);
  if (!defect) {
    return (
      <Page testID="defect">
        <QueryFallback query={query} />
      </Page>
    );
  }

  const detail = query.data;
  const history = [...(detail?.history ?? []), ...unsentEntries];
  return (
    <Page
      testID="defect"
      footer={actions}
      barTrailing={<DefectStatusTag defect={defect} testID="defect-status" />}
      {...(!isUnsent && { onRefresh: query.refetch })}
    >
      <PageHeading
        eyebrow={[defectNumberText(defect.number), t(`defects.origin.${defect.source}`)]
          .filter(Boolean)
          .join(' · ')}
        title={t(`terms.defectType.${defect.type}`)}
        subtitle={isUnsent ? undefined : roadText(t, defect)}
        trailing={<SeverityBadge severity={defect.severity} size={40} />}
      />
      <DataAge query={query} />
      {defect.worsenedTo !== null && <WorseningCard defectId={id} />}
      <PhotoCarousel photos={defect.photos} />
      <Remarks defect={defect} />
      <DefectFacts defect={defect} />
      {defect.scanId !== null && <ScanFiguresCard scanId={defect.scanId} />}
      {detail?.history.some(({ workOrderId }) => workOrderId) && <DefectOrders defectId={id} />}
      <DefectPlace defect={defect} />
      {detail && <DefectSightings detail={detail} />}
      {history.length > 0 && <DefectHistory history={history} />}
      {!detail && !isUnsent && <QueryFallback query={query} />}
      {mayPrint && !isUnsent && <RecordButton id={id} />}
      {!isUnsent && <NearbyHistory defect={defect} />}
    </Page>
  );
}
