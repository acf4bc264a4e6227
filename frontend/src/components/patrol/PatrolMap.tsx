import { boundsOfPositions, cameraFitting, type PatrolFix } from '@road-inspect/domain';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFECT_DRAWING } from '@/src/application/map/defect-drawing';
import {
  collectionOf,
  pointFeature,
  type MapLayer,
  type MapSource,
} from '@/src/application/map/map-source';
import { linesOfPatrol } from '@/src/application/patrol/patrol-track';
import { useStartCamera } from '@/src/hooks/map/use-start-camera';
import { useMapTiles, useTileFeed } from '@/src/hooks/map/use-tile-feed';
import { usePosition } from '@/src/hooks/use-position';
import { space, useTheme, type Theme } from '@/src/theme';
import { COVERAGE_VIEW } from '../coverage/coverage-view';
import { defectLayers, positionLayers } from '../map/layers/pin-layers';
import { ROUND_LINES } from '../map/layers/road-layers';
import { MapCanvas, useViewStore, type MapHandle } from '../map/MapCanvas';
import { useMapFrameStyles } from '../map/MiniMap';
import { Column, IconButton } from '../ui';

const DRIVING_ZOOM = 16;
const SUMMARY_HEIGHT = 220;

function trackSource(theme: Theme, fixes: readonly PatrolFix[]): MapSource {
  const geometry = { type: 'MultiLineString' as const, coordinates: linesOfPatrol(fixes) };
  const line = (id: string, colour: string, width: number): MapLayer => ({
    id,
    type: 'line',
    layout: ROUND_LINES,
    paint: {
      'line-color': colour,
      'line-width': ['interpolate', ['linear'], ['zoom'], 12, width / 2.5, 16, width],
    },
  });
  return {
    id: 'patrol-track',
    features: collectionOf([{ type: 'Feature', geometry, properties: {} }]),
    layers: [
      line('patrol-edge', theme.isDark ? theme.ground : theme.tones.text, 13),
      line('patrol-line', theme.gold, 9),
    ],
  };
}

const NO_FIXES: PatrolFix[] = [];

/** Follows the user until they move it. The roads show their coverage, so that the unseen ones stand out. */
export function PatrolMap({
  fixes = NO_FIXES,
  children,
}: {
  fixes: PatrolFix[] | undefined;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const map = useRef<MapHandle>(null);
  const view = useViewStore();
  const { fix } = usePosition();
  const [isFollowing, setFollowing] = useState(true);
  const defects = useTileFeed(DEFECT_DRAWING, useMapTiles().defects({}), view);
  const start = useStartCamera();

  const pinLayers = useMemo(() => defectLayers(theme), [theme]);
  const track = useMemo(() => trackSource(theme, fixes), [theme, fixes]);
  const sources = useMemo(
    (): MapSource[] => [
      track,
      { id: 'defects', features: defects.features, layers: pinLayers },
      {
        id: 'position',
        features: collectionOf(fix ? [pointFeature(fix)] : []),
        layers: positionLayers(theme),
      },
    ],
    [track, defects, pinLayers, fix, theme],
  );
  useEffect(() => {
    if (fix && isFollowing) map.current?.moveTo({ lat: fix.lat, lng: fix.lng, zoom: DRIVING_ZOOM });
  }, [fix, isFollowing]);

  return (
    <View style={styles.fill}>
      <MapCanvas
        ref={map}
        label={t('map.label')}
        initialCamera={fix ? { lat: fix.lat, lng: fix.lng, zoom: DRIVING_ZOOM } : start.camera}
        sources={sources}
        roadView={COVERAGE_VIEW}
        viewStore={view}
        onUserMove={() => setFollowing(false)}
      />
      <Column gap={12} pointerEvents="box-none" style={styles.actions}>
        {!isFollowing && (
          <IconButton
            kind="floating"
            icon="navigation"
            label={t('map.recenter')}
            onPress={() => setFollowing(true)}
            testID="patrol-follow"
          />
        )}
        {children}
      </Column>
    </View>
  );
}

/** A still picture of the whole way. */
export function PatrolRoute({ fixes }: { fixes: PatrolFix[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const sources = useMemo(() => [trackSource(theme, fixes)], [theme, fixes]);
  const side = SUMMARY_HEIGHT - 2 * space.lg;
  const camera = cameraFitting(boundsOfPositions(fixes.map(([lng, lat]) => [lng, lat])), {
    width: side,
    height: side,
  });
  return (
    <View style={[useMapFrameStyles().frame, { height: SUMMARY_HEIGHT }]}>
      <MapCanvas
        label={t('map.miniMap')}
        initialCamera={camera}
        sources={sources}
        gestures="none"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { position: 'absolute', right: space.md, bottom: space.md, alignItems: 'center' },
});
