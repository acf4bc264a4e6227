import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/ui';
import type { MapHandle } from './MapCanvas';

export function ZoomButtons({ map }: { map: RefObject<MapHandle | null> }): ReactElement {
  const { t } = useTranslation();
  function zoomBy(step: number): void {
    const view = map.current?.view();
    if (view) map.current?.moveTo({ zoom: view.camera.zoom + step });
  }
  return (
    <>
      <IconButton
        kind="floating"
        repeatable
        icon="zoom-in"
        label={t('map.zoomIn')}
        onPress={() => zoomBy(1)}
        testID="map-zoom-in"
      />
      <IconButton
        kind="floating"
        repeatable
        icon="zoom-out"
        label={t('map.zoomOut')}
        onPress={() => zoomBy(-1)}
        testID="map-zoom-out"
      />
    </>
  );
}
