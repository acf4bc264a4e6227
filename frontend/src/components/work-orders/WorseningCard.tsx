import {
  PRIORITIES,
  priorityForSeverity,
  type DatedPhoto,
  type Defect,
  type DefectDetail,
} from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { askToConfirm, showToast } from '@/src/context/overlays';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useQueueUpdate, useUpdatedDefect } from '@/src/hooks/defects/use-defect-updates';
import { useErrorText } from '@/src/hooks/use-error-text';
import { useFormat } from '@/src/hooks/use-format';
import { useRecord } from '@/src/hooks/use-records';
import { useMay, useOnline } from '@/src/hooks/use-session';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { radii } from '@/src/theme';
import { PhotoViewer } from '../photos/PhotoViewer';
import {
  AppText,
  Button,
  Card,
  Column,
  Icon,
  Row,
  SeverityBadge,
  Thumbnail,
  Touchable,
} from '../ui';

/** Asks whether the defect's order should be as pressing as its new severity would have made it. */
function usePriorityOffer({ openWorkOrderId }: Defect): (severity: number) => Promise<void> {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const mayRaise = useMay('manage_work_order') && online;
  const { record: order } = useRecord(orderRecords, mayRaise ? openWorkOrderId : null);
  const change = useOrderChange('updateWorkOrder');
  return async (severity) => {
    const priority = priorityForSeverity(severity);
    if (!order || PRIORITIES.indexOf(priority) <= PRIORITIES.indexOf(order.priority)) return;
    const isWanted = await askToConfirm({
      title: t('defects.worse.raiseQuestion', { number: order.number }),
      message: `${t(`terms.priority.${order.priority}`)} → ${t(`terms.priority.${priority}`)}`,
      confirmLabel: t('defects.worse.raise'),
      cancelLabel: t('defects.worse.leave'),
    });
    if (isWanted)
      await change
        .mutateAsync({ id: order.id, priority })
        .catch((error: unknown) => showToast({ tone: 'danger', message: errorText(error) }));
  };
}

function Answers({ defect, worsenedTo }: { defect: Defect; worsenedTo: number }): ReactNode {
  const { t } = useTranslation();
  const queueUpdate = useQueueUpdate();
  const offerPriority = usePriorityOffer(defect);
  const rate = (severity: number): Promise<boolean> =>
    queueUpdate({ defectId: defect.id, kind: 'correct', severity });
  return (
    <Row wrap gap={10}>
      <Button
        kind="tinted"
        label={t('defects.worse.dismiss', { severity: defect.severity })}
        onPress={() => void rate(defect.severity)}
        style={styles.answer}
        testID="worse-dismiss"
      />
      <Button
        kind="tinted"
        tone="danger"
        label={t('defects.worse.accept', { severity: worsenedTo })}
        onPress={() =>
          void rate(worsenedTo).then((isSaved) => (isSaved ? offerPriority(worsenedTo) : undefined))
        }
        style={styles.answer}
        testID="worse-accept"
      />
    </Row>
  );
}

function PhotoPair({
  before,
  after,
  severities,
}: NonNullable<DefectDetail['worsening']> & { severities: [number, number] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = [before, after].flatMap((side) => side?.photo ?? []);
  const side = (name: 'before' | 'after', seen: DatedPhoto | null, severity: number): ReactNode => (
    <Column fill gap={4}>
      <Touchable
        aria-label={t(`defects.worse.${name}`)}
        disabled={!seen}
        onPress={() => setViewedIndex(name === 'after' ? photos.length - 1 : 0)}
        testID={`worse-${name}`}
      >
        <Thumbnail photo={seen?.photo} style={styles.photo}>
          <View style={styles.severity}>
            <SeverityBadge severity={severity} size={24} />
          </View>
        </Thumbnail>
      </Touchable>
      <AppText variant="caption" tone="muted">
        {seen ? format.date(seen.seenAt) : t(`defects.worse.${name}`)}
      </AppText>
    </Column>
  );
  return (
    <Row gap={10} style={styles.pair}>
      {side('before', before, severities[0])}
      {side('after', after, severities[1])}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          firstIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

/** On a defect and on its order, while the AI rates the defect higher than a person did. */
export function WorseningCard({ defectId }: { defectId: string }): ReactNode {
  const { t } = useTranslation();
  const { defect: stored, query } = useDefect(defectId);
  const defect = useUpdatedDefect(stored)?.defect;
  const mayAnswer = useMay('update_defect');
  if (!defect?.worsenedTo) return null;
  const { severity, worsenedTo } = defect;
  const worsening = query.data?.worsening;
  return (
    <Card edge="danger" testID="worsening">
      <Column gap={2}>
        <Row>
          <Icon name="trending-up" tone="danger" />
          <AppText variant="strong" tone="danger" role="heading">
            {t('defects.worse.label', { from: severity, to: worsenedTo })}
          </AppText>
        </Row>
        <AppText variant="small" tone="secondary">
          {t('defects.worse.hint')}
        </AppText>
      </Column>
      {worsening && <PhotoPair {...worsening} severities={[severity, worsenedTo]} />}
      {mayAnswer && <Answers defect={defect} worsenedTo={worsenedTo} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  photo: { width: '100%', height: 'auto', aspectRatio: 1.15, borderRadius: radii.md },
  severity: { position: 'absolute', top: 8, left: 8 },
  answer: { flexGrow: 1, paddingHorizontal: 12 },
});
