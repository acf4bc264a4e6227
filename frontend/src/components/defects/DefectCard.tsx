import {
  defectNumberText,
  distanceM,
  isPastResponse,
  type Defect,
  type LatLng,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnsentUpdateId } from '@/src/hooks/defects/use-defect-updates';
import { roadText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useAccount } from '@/src/hooks/use-session';
import { UnsentBadge } from '../outbox/UnsentBadge';
import { AppText, Card, Column, Icon, Row, SeverityBadge, Tag, Thumbnail, Touchable } from '../ui';
import { DefectStatusTag, WorseTag } from './DefectStatusTag';

interface DefectSummaryProps {
  defect: Defect;
  /** Where the distance is measured from. */
  origin?: LatLng | null | undefined;
  /** In place of how long ago it was last seen. */
  when?: string;
  photoSize?: number;
}

function openDefect({ id }: Defect): void {
  router.push(`/defects/${id}`);
}

export function DefectSummary({
  defect,
  origin,
  when,
  photoSize = 72,
}: DefectSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { intervals } = useAccount().organization;
  const unsentId = useUnsentUpdateId(defect.id);
  return (
    <Row gap={14}>
      <Thumbnail photo={defect.photos[0]} size={photoSize}>
        <View style={styles.severity}>
          <SeverityBadge severity={defect.severity} size={24} />
        </View>
      </Thumbnail>
      <Column fill gap={3}>
        <Row spread>
          <Row fill gap={6}>
            <AppText variant="strong">{t(`terms.defectType.${defect.type}`)}</AppText>
            {isPastResponse(defect, intervals, now) && (
              <View accessible role="img" aria-label={t('defects.deadline.past')}>
                <Icon name="clock" tone="warning" size={14} />
              </View>
            )}
            {defect.failedRepairOf !== null && (
              <View accessible role="img" aria-label={t('defects.failedRepair.title')}>
                <Icon name="repeat" tone="danger" size={14} />
              </View>
            )}
          </Row>
          {origin && (
            <AppText variant="label" tone="secondary" tabular>
              {format.distance(distanceM(origin, defect))}
            </AppText>
          )}
        </Row>
        <AppText variant="small" tone="secondary" numberOfLines={3}>
          {[defectNumberText(defect.number), roadText(t, defect)].filter(Boolean).join(' · ')}
        </AppText>
        <Row wrap style={styles.state}>
          <DefectStatusTag defect={defect} />
          <WorseTag defect={defect} />
          {defect.notSeenLately && <Tag icon="eye-off" label={t('coverage.notSeen.title')} />}
          {unsentId && <UnsentBadge id={unsentId} />}
          <AppText variant="caption" tone="muted">
            {when ?? format.ago(defect.lastSeenAt, now)}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

/** A row of a list of defects, which opens its detail. */
export const DefectCard = memo(function DefectCard(props: DefectSummaryProps): ReactNode {
  return (
    <Card
      padding="row"
      onPress={() => openDefect(props.defect)}
      testID={`defect-row-${props.defect.id}`}
    >
      <DefectSummary {...props} />
    </Card>
  );
});

/** The same, without a frame of its own, for use inside a card. */
export function DefectLink(props: DefectSummaryProps): ReactNode {
  return (
    <Touchable onPress={() => openDefect(props.defect)} testID={`defect-link-${props.defect.id}`}>
      <DefectSummary photoSize={64} {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  severity: { position: 'absolute', top: 4, left: 4 },
  state: { marginTop: 1, rowGap: 2 },
});
