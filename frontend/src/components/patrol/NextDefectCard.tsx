import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Patrol } from '@/src/application/patrol/patrol-recorder';
import { askToConfirm } from '@/src/context/overlays';
import { useQueueUpdate } from '@/src/hooks/defects/use-defect-updates';
import { defectTitle, HERE_M } from '@/src/hooks/defects/use-defect-words';
import { useNextDefect } from '@/src/hooks/patrol/use-next-defect';
import { usePatrolRecorder } from '@/src/hooks/patrol/use-patrol';
import { useFormat } from '@/src/hooks/use-format';
import {
  AppText,
  Button,
  Column,
  Icon,
  Row,
  SeverityBadge,
  Touchable,
  useTapGuardFor,
} from '../ui';

export function NextDefectCard({ patrol }: { patrol: Patrol }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recorder = usePatrolRecorder();
  const queue = useQueueUpdate();
  const next = useNextDefect(patrol);
  useTapGuardFor(next?.place.id);
  if (!next)
    return (
      <AppText variant="small" tone="muted" testID="patrol-clear">
        {t('patrol.noneAhead')}
      </AppText>
    );
  const { id: defectId, type, severity = 3, number, openWorkOrderId, hasOpenOrder } = next.place;
  const isOrdered = hasOpenOrder ?? Boolean(openWorkOrderId);
  const name = defectTitle(t, { type, number });

  async function sayStillThere(): Promise<void> {
    if (await queue({ defectId, kind: 'confirm' })) await recorder.noteAnswer(defectId, 'there');
  }

  // It asks first, since the card changes under the thumb, and only an engineer can restore a defect.
  async function sayGone(): Promise<void> {
    const question = {
      title: t('patrol.goneQuestion', { name }),
      message: t('patrol.goneHint'),
      confirmLabel: t('patrol.gone'),
    };
    if (
      (await askToConfirm(question)) &&
      (await queue({ defectId, kind: 'withdraw', reason: 'gone' }))
    )
      await recorder.noteAnswer(defectId, 'gone');
  }

  return (
    <Column gap={12} testID="patrol-next">
      <Touchable
        onPress={() => router.push(`/defects/${defectId}`)}
        style={styles.defect}
        testID={`patrol-defect-${defectId}`}
      >
        <SeverityBadge severity={severity} size={44} />
        <Column fill gap={0}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="small" tone="secondary" tabular>
            {next.awayM < HERE_M
              ? t('defects.here')
              : t(next.isPassed ? 'patrol.behind' : 'patrol.ahead', {
                  distance: format.distance(Math.round(next.awayM / 5) * 5),
                })}
            {isOrdered ? ` · ${t('map.legend.ordered')}` : ''}
          </AppText>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      <Row>
        <Button
          kind="tinted"
          tone="warning"
          label={t('patrol.there')}
          onPress={() => void sayStillThere()}
          style={styles.answer}
          testID="patrol-there"
        />
        {!isOrdered && (
          <Button
            kind="tinted"
            tone="live"
            label={t('patrol.gone')}
            onPress={() => void sayGone()}
            style={styles.answer}
            testID="patrol-gone"
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  defect: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12 },
  answer: { flex: 1 },
});
