import type { DefectDetail } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { AppText, Button, Card, Column, Row, Section, SeverityBadge, Tag } from '../../ui';

const FIRST_SHOWN = 3;

/** Each time the AI or a person saw it, which shows whether it is growing. */
export function DefectSightings({
  detail: { sightings, sightingCount },
}: {
  detail: DefectDetail;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? sightings : sightings.slice(0, FIRST_SHOWN);
  if (sightings.length === 0) return null;
  return (
    <Section
      title={t('defects.sightings')}
      trailing={<Tag label={t('defects.seenTimes', { count: sightingCount })} />}
    >
      <Card testID="defect-sightings">
        {shown.map(({ id, photos, seenAt, severity, confidence, byName }) => (
          <Row key={id} gap={12}>
            <PhotoStrip photos={photos} size={52} testID={`sighting-${id}`} />
            <Column fill gap={2}>
              <AppText variant="label">{format.dateTime(seenAt)}</AppText>
              <AppText variant="small" tone="muted">
                {confidence === null
                  ? (byName ?? t('defects.seenOnSite'))
                  : t('defects.confident', { percent: format.percent(confidence) })}
              </AppText>
            </Column>
            <SeverityBadge severity={severity} size={24} />
          </Row>
        ))}
        {shown.length < sightings.length && (
          <Button
            kind="bare"
            icon="chevron-down"
            label={t('defects.earlierSightings')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}
