import { defectNumberText, distanceM, TWIN_RADIUS_M, type Defect } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showToast } from '@/src/context/overlays';
import { useQueueUpdate } from '@/src/hooks/defects/use-defect-updates';
import { useOpenNeighbours } from '@/src/hooks/defects/use-open-neighbours';
import { useFormat } from '@/src/hooks/use-format';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AppText, Button, Card, Column, Row } from '../ui';

interface TwinCardProps {
  finding: Defect;
  /** Takes the finding off the screen. False when the tap came too late to be meant for it. */
  onTake: (id: string) => boolean;
}

/** The open defect that a finding may be a second view of. It is the one that is kept. */
export function TwinCard({ finding, onTake }: TwinCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const queueUpdate = useQueueUpdate();
  const twin = useOpenNeighbours(finding, TWIN_RADIUS_M).items?.find(
    ({ type }) => type === finding.type,
  );
  if (!twin) return null;
  const number = defectNumberText(twin.number);

  async function merge(duplicateOf: string): Promise<void> {
    const update = {
      defectId: finding.id,
      kind: 'withdraw',
      reason: 'duplicate',
      duplicateOf,
    } as const;
    if (onTake(finding.id) && (await queueUpdate(update)))
      showToast({ tone: 'live', message: t('defects.twin.merged', { number }) });
  }

  return (
    <Card padding="row" edge="warning" style={styles.card} testID="review-twin">
      <Row gap={12}>
        <PhotoStrip photos={twin.photos.slice(-1)} size={104} testID="review-twin-photo" />
        <Column fill gap={6}>
          <Column gap={0}>
            <AppText variant="label" tone="warning">
              {t('defects.twin.title', { distance: format.distance(distanceM(finding, twin)) })}
            </AppText>
            <AppText variant="small" tone="secondary">
              {[number, t(`terms.defectStatus.${twin.status}`)].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <Button
            compact
            kind="tinted"
            tone="warning"
            icon="git-merge"
            label={t('defects.twin.same')}
            onPress={() => void merge(twin.id)}
            testID="review-same"
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 10 } });
