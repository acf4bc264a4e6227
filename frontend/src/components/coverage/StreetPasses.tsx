import type { StreetDetail } from '@road-inspect/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasses } from '@/src/hooks/coverage/use-passes';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { AppText, Button, Card, Column, IconDisc, Row, Section } from '../ui';

export function StreetPasses({
  street: { id, lengthM, lastSurveyedAt },
}: {
  street: StreetDetail;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = usePasses(id);
  const passes = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const unsurveyed = passes.length > 0 ? t('coverage.street.partly') : t('coverage.neverSurveyed');
  return (
    <Section title={t('coverage.street.title')}>
      <Card testID="street-passes">
        <Column gap={2}>
          <AppText variant="strong" testID="street-surveyed">
            {lastSurveyedAt
              ? t('coverage.surveyed', { ago: format.ago(lastSurveyedAt, now) })
              : unsurveyed}
          </AppText>
          <AppText variant="small" tone="muted">
            {lastSurveyedAt
              ? t('coverage.street.since', { date: format.date(lastSurveyedAt) })
              : t('coverage.street.rule')}
          </AppText>
        </Column>
        {passes.map((pass, index) => (
          <Row key={index} gap={12}>
            <IconDisc name={pass.by === 'camera' ? 'video' : 'user'} tone="secondary" size={32} />
            <Column fill gap={0}>
              <AppText variant="label">{`${pass.name} · ${t(`coverage.by.${pass.by}`)}`}</AppText>
              <AppText variant="caption" tone="muted">
                {t('coverage.street.pass', {
                  time: format.dateTime(pass.passedAt),
                  share: format.percent(Math.min(1, Math.max(0.01, pass.lengthM / lengthM))),
                })}
              </AppText>
            </Column>
          </Row>
        ))}
        {!query.data && query.isError && (
          <AppText variant="small" tone="warning">
            {t('coverage.street.unavailable')}
          </AppText>
        )}
        {(query.hasNextPage || (!query.data && query.isError)) && (
          <Button
            kind="tinted"
            compact
            label={t('coverage.street.earlier')}
            status={query.isFetching ? 'pending' : query.isError ? 'error' : 'idle'}
            onPress={() => void (query.data ? query.fetchNextPage() : query.refetch())}
            testID="street-passes-more"
          />
        )}
      </Card>
    </Section>
  );
}
