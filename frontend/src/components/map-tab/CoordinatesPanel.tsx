import type { LatLng } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '@/src/hooks/use-session';
import { PanelHeading } from '../map/PanelHeading';
import { Button } from '../ui';
import { useDistanceAway } from './use-distance-away';

export function coordinatesText({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function reportAt({ lat, lng }: LatLng): void {
  router.push({ pathname: '/defects/new', params: { lat: lat.toFixed(6), lng: lng.toFixed(6) } });
}

export function CoordinatesPanel({ point }: { point: LatLng }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PanelHeading
        title={coordinatesText(point)}
        lines={[t('map.search.coordinates'), useDistanceAway(point)]}
      />
      {useMay('report_defect') && (
        <Button
          icon="plus"
          label={t('map.panel.reportHere')}
          onPress={() => reportAt(point)}
          testID="map-panel-report"
        />
      )}
    </>
  );
}
