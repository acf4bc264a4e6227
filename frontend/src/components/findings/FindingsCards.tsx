import {
  TODAY_QUERIES,
  type DefectQuery,
  type FindingsPreview,
  type Today,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { totalValues } from '@/src/hooks/defects/use-defect-words';
import { useDoneToday } from '@/src/hooks/today/use-done-today';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';
import { DefectLink } from '../defects/DefectCard';
import { FigureStrip, findingsLink, Row, TaskCard } from '../ui';
import { reviewLink } from './review-link';

const DISTANCE_STEP_M = 50;
const SHOWN_ROWS = 2;
const DONE_KINDS = ['validated', 'rejected', 'reported', 'inspected'] as const;

function FirstRows({ preview }: { preview: FindingsPreview }): ReactNode {
  const origin = useRoughPosition(DISTANCE_STEP_M);
  return preview.items
    .slice(0, SHOWN_ROWS)
    .map((defect) => <DefectLink key={defect.id} defect={defect} origin={origin} />);
}

function seeAll(t: TFunction, query: DefectQuery): { label: string; onPress: () => void } {
  return { label: t('findings.today.seeAll'), onPress: () => router.navigate(findingsLink(query)) };
}

export function WaitingFindingsCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasPosition = useRoughPosition(Infinity) !== null;
  const waiting = today.findings?.waiting;
  if (!waiting) return null;
  const card = {
    icon: 'eye',
    eyebrow: t('findings.today.waiting'),
    testID: 'today-waiting',
  } as const;
  if (waiting.total === 0)
    return (
      <TaskCard
        {...card}
        tone="live"
        title={t('findings.today.noneWaiting')}
        hint={t('findings.emptyHint')}
      />
    );

  const radiusM = waiting.radiusM ?? undefined;
  const total = totalValues(format, waiting);
  return (
    <TaskCard
      {...card}
      tone="action"
      isPressing
      title={
        radiusM
          ? t('findings.today.waitingNear', { ...total, distance: format.distance(radiusM) })
          : t('findings.today.waitingAnywhere', total)
      }
      hint={
        radiusM
          ? undefined
          : t(hasPosition ? 'findings.today.nearestFirst' : 'findings.today.noPosition')
      }
      action={{
        kind: 'main',
        label: t('findings.today.startReview'),
        onPress: () => router.push(reviewLink({ radiusM }, hasPosition ? 'nearest' : 'worst')),
      }}
    >
      <FirstRows preview={waiting} />
    </TaskCard>
  );
}

export function SevereFindingsCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const severe = today.findings?.severe;
  if (!severe?.total) return null;
  return (
    <TaskCard
      icon="alert-triangle"
      tone="danger"
      isPressing
      eyebrow={t('findings.today.waiting')}
      title={t('findings.today.severe', totalValues(format, severe))}
      action={{
        label: t('findings.today.startReview'),
        onPress: () =>
          router.push(reviewLink({ severity: TODAY_QUERIES.severe.severity }, 'worst')),
      }}
      testID="today-severe"
    >
      <FirstRows preview={severe} />
    </TaskCard>
  );
}

export function FailedRepairsCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const failed = today.findings?.failedRepairs;
  if (!failed?.total) return null;
  return (
    <TaskCard
      icon="repeat"
      tone="warning"
      eyebrow={t('findings.today.afterRepair')}
      title={t('findings.today.failedRepairs', totalValues(format, failed))}
      hint={t('findings.today.failedRepairsHint')}
      action={seeAll(t, TODAY_QUERIES.failedRepairs)}
      testID="today-failed-repairs"
    >
      <FirstRows preview={failed} />
    </TaskCard>
  );
}

export function WorsenedCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const worsened = today.findings?.worsened;
  if (!worsened?.total) return null;
  return (
    <TaskCard
      icon="trending-up"
      tone="danger"
      eyebrow={t('defects.worse.filter')}
      title={t('findings.today.worsened', totalValues(format, worsened))}
      action={seeAll(t, TODAY_QUERIES.worsened)}
      testID="today-worsened"
    >
      <FirstRows preview={worsened} />
    </TaskCard>
  );
}

export function PastResponseCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const late = today.findings?.pastResponse;
  if (!late?.total) return null;
  return (
    <TaskCard
      icon="clock"
      tone="warning"
      eyebrow={t('defects.deadline.past')}
      title={t('findings.today.pastResponse', totalValues(format, late))}
      action={seeAll(t, TODAY_QUERIES.pastResponse)}
      testID="today-past-response"
    >
      <FirstRows preview={late} />
    </TaskCard>
  );
}

export function DoneTodayCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const done = useDoneToday(today);
  if (!done) return null;
  const count = DONE_KINDS.reduce((sum, kind) => sum + done[kind], 0);
  return (
    <TaskCard
      icon="check-circle"
      tone={count > 0 ? 'live' : 'secondary'}
      eyebrow={t('findings.today.yourDay')}
      title={count > 0 ? t('findings.today.done', { count }) : t('findings.today.nothingDone')}
      action={{
        icon: 'plus',
        label: t('findings.today.report'),
        onPress: () => router.push('/defects/new'),
      }}
      testID="today-done"
    >
      {count > 0 && (
        <Row wrap gap={12}>
          {DONE_KINDS.map((kind) => (
            <View key={kind} style={styles.half}>
              <FigureStrip
                figures={[
                  {
                    label: t(`findings.today.${kind}`),
                    value: format.number(done[kind]),
                    testID: `today-done-${kind}`,
                  },
                ]}
              />
            </View>
          ))}
        </Row>
      )}
    </TaskCard>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });
