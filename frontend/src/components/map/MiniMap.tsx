import {
  boundsOf,
  cameraFitting,
  type Camera,
  type Defect,
  type Geometry,
  type LatLng,
} from '@road-inspect/domain';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { IconButton } from '@/src/components/ui';
import { radii, space, themedStyles, useTheme } from '@/src/theme';
import { assetLayers } from './layers/asset-layers';
import { teardropLayer } from './layers/pin-layers';
import { MapCanvas, type MapHandle } from './MapCanvas';

const BLOCK_ZOOM = 16;
const PIN_LAYERS = [teardropLayer('place-pin', 1.15)];

interface MiniMapProps {
  point: LatLng;
  /** Draws the defect's own pin in place of the plain one. */
  defect?: Pick<Defect, 'severity' | 'status'>;
  /** A line or an area to outline. */
  geometry?: Geometry;
  height?: number;
  onPress?: () => void;
}

/** A still picture of where something is. */
export function MiniMap({
  point: { lat, lng },
  defect,
  geometry,
  height = 180,
  onPress,
}: MiniMapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const frame = useMapFrameStyles();
  const map = useRef<MapHandle>(null);
  const icon = defect ? `${defect.status}-${defect.severity}` : 'place';
  const camera = useMemo((): Camera => {
    const fitted = geometry && cameraFitting(boundsOf(geometry), { width: height, height });
    return fitted && fitted.zoom < BLOCK_ZOOM ? fitted : { lat, lng, zoom: BLOCK_ZOOM };
  }, [lat, lng, geometry, height]);
  const sources = useMemo(
    (): MapSource[] => [
      {
        id: 'outline',
        features: collectionOf(geometry ? [{ type: 'Feature', geometry, properties: {} }] : []),
        layers: assetLayers(theme),
      },
      {
        id: 'place',
        features: collectionOf([pointFeature({ lat, lng }, { icon })]),
        layers: PIN_LAYERS,
      },
    ],
    [lat, lng, icon, geometry, theme],
  );
  useEffect(() => map.current?.moveTo(camera), [camera]);

  return (
    <View style={[frame.frame, { height }]} testID="mini-map">
      <MapCanvas
        ref={map}
        label={t('map.miniMap')}
        initialCamera={camera}
        sources={sources}
        gestures="none"
        onPress={onPress}
      />
      {onPress && (
        <IconButton
          kind="floating"
          icon="maximize-2"
          label={t('map.openMap')}
          onPress={onPress}
          style={styles.open}
          testID="mini-map-open"
        />
      )}
    </View>
  );
}

export const useMapFrameStyles = themedStyles((theme) => ({
  frame: { borderRadius: radii.lg, borderWidth: 1, borderColor: theme.edge, overflow: 'hidden' },
}));

const styles = StyleSheet.create({
  open: { position: 'absolute', right: space.sm, bottom: space.sm },
});
