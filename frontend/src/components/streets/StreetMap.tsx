import { cameraFitting, type StreetDetail } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { collectionOf, type MapSource } from '@/src/application/map/map-source';
import { cameraOnStreet, sectionFeatures } from '@/src/application/streets/street-shapes';
import { sizes, space, useTheme } from '@/src/theme';
import { streetLayers } from '../map/layers/road-layers';
import { MapCanvas } from '../map/MapCanvas';
import { useMapFrameStyles } from '../map/MiniMap';
import { IconButton } from '../ui';

const HEIGHT = 190;
const MARGIN = 48;
const CLOSEST_ZOOM = 16;

export function StreetMap({ street }: { street: StreetDetail }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const frame = useMapFrameStyles();
  const window = useWindowDimensions();
  const width = Math.min(window.width, sizes.column) - 2 * space.lg;
  const fitted = cameraFitting(street.bounds, { width: width - MARGIN, height: HEIGHT - MARGIN });
  const layers = useMemo(() => streetLayers(theme, true), [theme]);
  const sources = useMemo(
    (): MapSource[] => [{ id: 'street', features: collectionOf(sectionFeatures(street)), layers }],
    [street, layers],
  );
  const open = (): void =>
    router.dismissTo({
      pathname: '/map',
      params: { ...cameraOnStreet(street.bounds, window), streetId: street.id },
    });
  return (
    <View style={[frame.frame, { height: HEIGHT }]} testID="street-map">
      <MapCanvas
        label={t('map.miniMap')}
        initialCamera={{ ...fitted, zoom: Math.min(fitted.zoom, CLOSEST_ZOOM) }}
        sources={sources}
        gestures="none"
        onPress={open}
      />
      <IconButton
        kind="floating"
        icon="maximize-2"
        label={t('map.openMap')}
        onPress={open}
        style={styles.open}
        testID="street-map-open"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  open: { position: 'absolute', right: space.sm, bottom: space.sm },
});
