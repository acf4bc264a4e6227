import { MINUTE_MS } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answer, Patrol } from '@/src/application/patrol/patrol-recorder';
import { lengthOfPatrol } from '@/src/application/patrol/patrol-track';
import { useUploadStatus } from '@/src/hooks/outbox/use-field-work';
import { usePatrolRecorder } from '@/src/hooks/patrol/use-patrol';
import { useFormat } from '@/src/hooks/use-format';
import { Button, Card, FigureStrip, Notice, Page, Row, Tag } from '../ui';
import { PatrolRoute } from './PatrolMap';

export function PatrolFigures({ patrol, now }: { patrol: Patrol; now: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = Math.max(0, Math.floor(((patrol.endedAt ?? now) - patrol.startedAt) / MINUTE_MS));
  return (
    <FigureStrip
      figures={[
        {
          label: t('patrol.covered'),
          value: format.distance(patrol.queuedM + lengthOfPatrol(patrol.fixes)),
          testID: 'patrol-distance',
        },
        { label: t('patrol.time'), value: format.number(minutes), unit: t('patrol.minutes') },
        {
          label: t('patrol.checked'),
          value: format.number(Object.keys(patrol.answers).length),
          testID: 'patrol-checked',
        },
      ]}
    />
  );
}

export function PatrolSummary({
  patrol,
  endedAt,
}: {
  patrol: Patrol;
  endedAt: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const recorder = usePatrolRecorder();
  const isUnsent = useUploadStatus(patrol.uploadId) !== null;
  useEffect(() => () => recorder.dismissSummary(), [recorder]);
  const answers = Object.values(patrol.answers);
  const countOf = (answer: Answer): string =>
    format.number(answers.filter((given) => given === answer).length);
  const hasTravelled = patrol.queuedM + lengthOfPatrol(patrol.fixes) > 0;
  return (
    <Page
      heading={{
        eyebrow: t('patrol.title'),
        title: t('patrol.ended'),
        subtitle: `${format.dateTime(patrol.startedAt)} – ${format.time(endedAt)}`,
      }}
      footer={
        <Button
          icon="check"
          label={t('patrol.done')}
          onPress={() => router.dismissTo('/today')}
          testID="patrol-done"
        />
      }
      testID="patrol-summary"
    >
      {hasTravelled && <PatrolRoute fixes={patrol.fixes} />}
      <Card>
        <PatrolFigures patrol={patrol} now={endedAt} />
        {answers.length > 0 && (
          <Row wrap>
            <Tag tone="warning" label={`${t('patrol.there')}: ${countOf('there')}`} />
            <Tag tone="live" label={`${t('patrol.gone')}: ${countOf('gone')}`} />
          </Row>
        )}
      </Card>
      {!hasTravelled ? (
        <Notice tone="warning" message={t('patrol.noTravel')} testID="patrol-empty" />
      ) : isUnsent ? (
        <Notice icon="upload-cloud" message={t('patrol.unsent')} testID="patrol-unsent" />
      ) : (
        <Notice icon="check" tone="live" message={t('patrol.sent')} testID="patrol-sent" />
      )}
    </Page>
  );
}
