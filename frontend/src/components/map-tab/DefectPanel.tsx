import { defectNumberText, type Defect, type DefectPin } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DefectStatusTag } from '@/src/components/defects/DefectStatusTag';
import { Button, Row, SeverityBadge, Tag, Thumbnail } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { placeText } from '@/src/i18n/place-text';
import { space } from '@/src/theme';
import { WorseTag } from '../defects/DefectStatusTag';
import { PanelHeading } from '../map/PanelHeading';
import { useDistanceAway } from './use-distance-away';

interface DefectPanelProps {
  pin: DefectPin;
  /** Missing while it loads, and with no connection. The pin says the essentials meanwhile. */
  defect: Defect | undefined;
}

export function DefectPanel({ pin, defect }: DefectPanelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const away = useDistanceAway(pin);
  const confidence = defect?.confidence ?? null;
  return (
    <>
      <PanelHeading
        leading={
          <Thumbnail photo={defect?.photos[0]} size={84} testID="map-panel-photo">
            <View style={styles.severity}>
              <SeverityBadge severity={pin.severity} />
            </View>
          </Thumbnail>
        }
        title={t(`terms.defectType.${pin.type}`)}
        lines={[
          defect &&
            [defectNumberText(defect.number), placeText(t, defect)].filter(Boolean).join(' · '),
          defect && t('map.panel.lastSeen', { ago: format.ago(defect.lastSeenAt, now) }),
          away,
        ]}
      />
      <Row wrap gap={6}>
        <DefectStatusTag defect={defect ?? pin} />
        <WorseTag defect={pin} />
        <Tag label={t(`terms.severity.${pin.severity as 1}`)} />
        <Tag
          label={
            confidence === null
              ? t(`terms.defectSource.${pin.source}`)
              : t('map.panel.confidence', { percent: format.percent(confidence) })
          }
        />
        {pin.hasOpenOrder && <Tag tone="info" icon="tool" label={t('map.legend.ordered')} />}
      </Row>
      <Button
        label={t('map.panel.details')}
        onPress={() => router.push(`/defects/${pin.id}`)}
        testID="map-panel-open"
      />
    </>
  );
}

const styles = StyleSheet.create({
  severity: { position: 'absolute', left: space.xs, bottom: space.xs },
});
