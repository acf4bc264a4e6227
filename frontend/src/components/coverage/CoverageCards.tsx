import type { Coverage, DueStreet, Today } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showUnexpectedError } from '@/src/context/overlays';
import { awayText } from '@/src/hooks/defects/use-defect-words';
import { useIsOnPatrol, usePatrolRecorder } from '@/src/hooks/patrol/use-patrol';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { space } from '@/src/theme';
import {
  AppText,
  Capitals,
  Card,
  Column,
  FigureStrip,
  Icon,
  LinkRow,
  ProgressRing,
  Row,
  TaskCard,
} from '../ui';

function openCoverage(): void {
  router.dismissTo('/map?view=coverage');
}

function DueStreetRows({ streets }: { streets: DueStreet[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (streets.length === 0) return null;
  return (
    <Column gap={0} style={styles.rows}>
      {streets.map(({ id, name, nearName, lastSurveyedAt, distanceM }) => (
        <LinkRow
          key={id}
          title={name}
          hint={[
            distanceM !== null && awayText(t, format, distanceM),
            nearName && t('streets.near', { name: nearName }),
            lastSurveyedAt
              ? t('coverage.surveyed', { ago: format.ago(lastSurveyedAt, now) })
              : t('coverage.neverSurveyed'),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => router.push(`/streets/${id}`)}
          testID={`due-street-${id}`}
        />
      ))}
    </Column>
  );
}

/** For an inspector: where to drive next. */
export function DueStreetsCard({ today: { coverage } }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recorder = usePatrolRecorder();
  const isOnPatrol = useIsOnPatrol();
  if (!coverage?.networkM) return null;
  const { overdueM, dueStreets } = coverage;

  function openPatrol(): void {
    recorder.start().catch(showUnexpectedError);
    router.push('/patrol');
  }

  return (
    <TaskCard
      icon="compass"
      tone={overdueM > 0 ? 'info' : 'live'}
      eyebrow={t('coverage.today.due')}
      title={
        overdueM > 0
          ? t('coverage.today.overdue', { length: format.distance(overdueM) })
          : t('coverage.today.upToDate')
      }
      action={{
        label: t(isOnPatrol ? 'patrol.resume' : 'patrol.start'),
        icon: 'play',
        onPress: openPatrol,
      }}
      testID="today-due-streets"
    >
      <DueStreetRows streets={dueStreets} />
    </TaskCard>
  );
}

/** For operations: what was covered today, and what is overdue. */
export function FleetCoverageCard({ today: { coverage } }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!coverage?.networkM) return null;
  const { networkM, seenTodayM, seenIn30DaysM, overdueM, vehicles, dueStreets } = coverage;
  return (
    <TaskCard
      icon="compass"
      tone="info"
      eyebrow={t('coverage.title')}
      title={
        seenTodayM > 0
          ? t('coverage.today.seen', { length: format.distance(seenTodayM) })
          : t('coverage.today.noneSeen')
      }
      hint={vehicles
        .map(({ name, lengthM }) =>
          t('coverage.today.drove', { name, length: format.distance(lengthM) }),
        )
        .join(' · ')}
      action={{ label: t('coverage.openMap'), onPress: openCoverage }}
      testID="today-coverage"
    >
      <FigureStrip
        figures={[
          { label: t('coverage.seenIn30Days'), value: format.percent(seenIn30DaysM / networkM) },
          {
            label: t('coverage.overdue'),
            value: format.distance(overdueM),
            tone: overdueM > 0 ? 'warning' : 'text',
          },
        ]}
      />
      <DueStreetRows streets={dueStreets} />
    </TaskCard>
  );
}

export function CoverageFigures({ coverage }: { coverage: Coverage | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!coverage?.networkM) return null;
  const { networkM, seenIn30DaysM } = coverage;
  const label = t('coverage.seenIn30Days');
  return (
    <Card onPress={openCoverage} testID="dashboard-coverage">
      <Row gap={space.md}>
        <Column fill>
          <Capitals>{label}</Capitals>
          <AppText variant="subheading" tabular>
            {t('dashboard.share', {
              part: format.distance(seenIn30DaysM),
              whole: format.distance(networkM),
            })}
          </AppText>
        </Column>
        <ProgressRing size={72} fraction={seenIn30DaysM / networkM} label={label} tone="info">
          <AppText variant="label" tabular maxFontSizeMultiplier={1.3}>
            {format.percent(seenIn30DaysM / networkM)}
          </AppText>
        </ProgressRing>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
