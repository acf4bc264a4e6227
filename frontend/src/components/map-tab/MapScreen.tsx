import { boundsInView, type LatLng } from '@road-inspect/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapView } from '@/src/application/map/map-source';
import { useTabBarRoom } from '@/src/components/shell/FloatingTabBar';
import { Column, IconButton, Row } from '@/src/components/ui';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';
import { useStartCamera } from '@/src/hooks/map/use-start-camera';
import { useMay } from '@/src/hooks/use-session';
import { haptics } from '@/src/services/haptics';
import { faded, sizes, space, useTheme } from '@/src/theme';
import { MapCanvas, useViewStore, type MapHandle } from '../map/MapCanvas';
import { ZoomButtons } from '../map/ZoomButtons';
import { reportAt } from './CoordinatesPanel';
import { LayersSheet } from './LayersSheet';
import { ROAD_VIEWS, ViewSwitch } from './map-views';
import { MapPanel, SIDE_PANEL_WIDTH } from './MapPanel';
import { MapTopBar } from './MapTopBar';
import { RecenterButton, useMyPositionSource } from './MyPosition';
import { useDefectsMode } from './use-defects-mode';
import { useFleetMode } from './use-fleet-mode';
import { useMapLink } from './use-map-link';
import { useOrdersOver } from './use-orders-over';

/** Room for the base map's logo, which must stay in sight. */
const ATTRIBUTION_ROOM = Platform.OS === 'web' ? 6 : 32;
/** The map fades out under the status bar and the switch. */
const TOP_SHADE = 120;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { ground } = useTheme();
  const insets = useSafeAreaInsets();
  const bottom = useTabBarRoom();
  const isWide = useWindowDimensions().width >= sizes.wideScreen;
  const mayReport = useMay('report_defect');
  const map = useRef<MapHandle>(null);
  const view = useViewStore();
  const [isLayersOpen, setLayersOpen] = useState(false);
  const changeSettings = useChangeMapSettings();
  const isFleet = useMapSetting('mode') === 'fleet';
  const roadView = ROAD_VIEWS[useMapSetting('view')]?.roads;
  const showsRoadNames = useMapSetting('showsRoadNames');

  const link = useMapLink(map);
  const start = useStartCamera();
  const defects = useDefectsMode({ isActive: !isFleet, map, view, start, linked: link.pinned });
  const fleet = useFleetMode({ isActive: isFleet, map, vehicleId: link.vehicleId });
  const mode = useOrdersOver(isFleet ? fleet : defects, map);
  const myPosition = useMyPositionSource();
  // The defect sources stay mounted, and empty, under the fleet: a phone draws what is added later on top.
  const sources = useMemo(
    () => [myPosition, ...defects.sources, mode.source, ...(isFleet ? fleet.sources : [])],
    [myPosition, defects.sources, mode.source, fleet.sources, isFleet],
  );
  const rememberCamera = useCallback(
    ({ camera }: MapView) => changeSettings({ camera }),
    [changeSettings],
  );

  function onLongPress(point: LatLng): void {
    haptics.tap();
    reportAt(point);
  }

  function saveArea(): void {
    const shown = view.getState();
    const bounds = shown && boundsInView(shown.camera, shown.size).map((edge) => edge.toFixed(5));
    setLayersOpen(false);
    router.push({ pathname: '/saved-areas', params: { bounds: bounds?.join(',') } });
  }

  return (
    <View style={styles.screen} testID="map-screen">
      <MapCanvas
        ref={map}
        label={t('map.label')}
        initialCamera={start.camera}
        sources={sources}
        showsRoadNames={showsRoadNames}
        roadView={isFleet ? undefined : roadView}
        bottomInset={bottom - space.sm}
        viewStore={view}
        onPress={mode.onPress}
        onLongPress={mayReport ? onLongPress : undefined}
        onUserMove={mode.onUserMove}
        onViewChange={rememberCamera}
      />
      <LinearGradient
        pointerEvents="none"
        colors={[faded(ground, 0.9), faded(ground, 0)]}
        style={[styles.shade, { height: insets.top + TOP_SHADE }]}
      />
      <Column
        pointerEvents="box-none"
        style={[
          styles.top,
          { top: insets.top + 12, left: insets.left + space.md },
          isWide && styles.topWide,
        ]}
      >
        <MapTopBar onSearch={mode.onSearch} onOpenLayers={() => setLayersOpen(true)} />
        {mode.header}
      </Column>
      {(isWide || !mode.panel) && (
        <Row
          spread
          pointerEvents="box-none"
          testID="map-bottom-controls"
          style={[styles.bottom, { bottom: bottom + space.xs, right: insets.right + space.md }]}
        >
          <View pointerEvents="box-none" style={styles.lead}>
            {!isFleet && !mode.panel && (
              <>
                {defects.shortcut}
                <ViewSwitch />
              </>
            )}
          </View>
          <Column gap={12} pointerEvents="box-none" style={styles.actions}>
            {isWide && <ZoomButtons map={map} />}
            {!isFleet && defects.filterButton}
            <RecenterButton
              map={map}
              onRecenter={mode.onUserMove}
              onDenied={defects.showWholeNetwork}
            />
            {mayReport && (
              <IconButton
                kind="main"
                icon="plus"
                label={t('map.report')}
                onPress={() => router.push('/defects/new')}
                testID="map-report"
              />
            )}
          </Column>
        </Row>
      )}
      {mode.panel ? (
        <MapPanel isDocked={isWide} bottom={bottom} onClose={mode.onClosePanel}>
          {mode.panel}
        </MapPanel>
      ) : null}
      <LayersSheet
        isOpen={isLayersOpen}
        onClose={() => setLayersOpen(false)}
        onSaveArea={saveArea}
        legend={mode.legend}
      />
      {defects.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0 },
  top: { position: 'absolute', right: space.md },
  topWide: { width: SIDE_PANEL_WIDTH },
  bottom: { position: 'absolute', left: space.md, alignItems: 'flex-end' },
  lead: { flexShrink: 1, alignItems: 'flex-start', gap: space.sm, paddingBottom: ATTRIBUTION_ROOM },
  actions: { alignItems: 'center' },
});
