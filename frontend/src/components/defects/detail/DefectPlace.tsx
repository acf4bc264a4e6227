import { bearingDegrees, coordinatesText, distanceM, type Defect } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defectTitle, directionText, HERE_M } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';
import { MiniMap } from '../../map/MiniMap';
import { PlaceActions } from '../../map/PlaceActions';
import { AppText, Column, Icon, Row, Section } from '../../ui';

const DISTANCE_STEP_M = 3;

function Direction({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const origin = useRoughPosition(DISTANCE_STEP_M);
  if (!origin) return null;
  const isHere = distanceM(origin, defect) < HERE_M;
  const direction = directionText(t, format, origin, defect);
  const turn = isHere ? 0 : Math.round(bearingDegrees(origin, defect));
  return (
    <Row testID="defect-direction">
      {/* North is up, as on the map above it. */}
      <View style={{ transform: [{ rotate: `${turn}deg` }] }}>
        <Icon name={isHere ? 'crosshair' : 'navigation-2'} tone="live" size={16} />
      </View>
      <AppText variant="strong">{isHere ? direction : t('defects.fromYou', { direction })}</AppText>
    </Row>
  );
}

export function DefectPlace({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, lat, lng, accuracyM, placedByHand } = defect;
  const precision = placedByHand
    ? t('defects.placedByHand')
    : accuracyM !== null && t('defects.accuracy', { distance: format.distance(accuracyM) });
  return (
    <Section title={t('defects.location')}>
      <MiniMap
        point={defect}
        defect={defect}
        onPress={() => router.dismissTo({ pathname: '/map', params: { lat, lng, defectId: id } })}
      />
      <Column gap={2}>
        <Direction defect={defect} />
        <AppText variant="small" tone="muted" tabular selectable>
          {[coordinatesText(defect), precision].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <PlaceActions place={defect} title={defectTitle(t, defect)} />
    </Section>
  );
}
