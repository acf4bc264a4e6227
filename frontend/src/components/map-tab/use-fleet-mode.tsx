import { vehicleStatusOf, type VehiclePosition, type VehicleStatus } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nextUnderThumb } from '@/src/application/map/hit-test';
import type { MapSource } from '@/src/application/map/map-source';
import { cameraAbovePanel, isBehindPanel } from '@/src/application/map/selection';
import { usePicked, useVehicles } from '@/src/hooks/fleet/use-live-list';
import { useTrail } from '@/src/hooks/fleet/use-trail';
import { useVehiclePins } from '@/src/hooks/fleet/use-vehicle-pins';
import { useMay } from '@/src/hooks/use-session';
import { useTheme } from '@/src/theme';
import { fitPlaces } from '../fleet/fit-places';
import { vehicleLayers } from '../fleet/fleet-layers';
import { FleetHeader } from '../fleet/FleetHeader';
import { FleetLegend } from '../fleet/FleetLegend';
import { useTrailSources } from '../fleet/use-trail-sources';
import { VehiclePanel } from '../fleet/VehiclePanel';
import type { MapHandle } from '../map/MapCanvas';
import { useTabBarRoom } from '../shell/FloatingTabBar';
import type { MapModeParts } from './map-mode';

const FOLLOW_ZOOM = 15;
const CROWDED_FLEET = 150;
/** The Defects / Fleet switch above the counts, and the round buttons above the tab bar. */
const SWITCH_HEIGHT = 72;
const BUTTONS_HEIGHT = 120;

export interface FleetModeOptions {
  isActive: boolean;
  map: RefObject<MapHandle | null>;
  /** From the link that opened the map. */
  vehicleId: string | undefined;
}

export function useFleetMode({ isActive, map, vehicleId }: FleetModeOptions): MapModeParts {
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarRoom = useTabBarRoom();
  const vehicles = useVehicles(isActive);
  const [status, setStatus] = useState<VehicleStatus>();
  const [selection, setSelection] = useState<{ id: string; isFollowing: boolean } | null>(null);
  const selectedId = (isActive && selection?.id) || null;
  const followedId = selection?.isFollowing ? selectedId : null;

  useEffect(() => {
    if (vehicleId) setSelection({ id: vehicleId, isFollowing: true });
  }, [vehicleId]);

  useEffect(() => {
    if (!followedId) return;
    let shown: VehiclePosition | undefined;
    const keepInView = (): void => {
      const lastPing = vehicles.store.getState().byId?.get(followedId)?.lastPing;
      if (!lastPing || lastPing === shown) return;
      shown = lastPing;
      // A zoom by the user ends following, so the map's own zoom can only be on its way to this one.
      const zoom = Math.max(FOLLOW_ZOOM, map.current?.view()?.camera.zoom ?? 0);
      map.current?.moveTo(cameraAbovePanel(lastPing, zoom, height));
    };
    keepInView();
    return vehicles.store.subscribe(keepInView);
  }, [followedId, vehicles, map, height]);

  const pins = useVehiclePins(vehicles, { shown: status ?? 'all', selectedId });
  const trail = useTrail(useMay('monitor_fleet') ? selectedId : null).data;
  const day = useTrailSources(vehicles, selectedId, trail, 'usual');
  const isCrowded = usePicked(vehicles, ({ byId }) => (byId?.size ?? 0) > CROWDED_FLEET);
  const sources = useMemo(
    (): MapSource[] => [
      ...day,
      {
        id: 'vehicles',
        features: pins,
        reachesBeyondView: true,
        layers: vehicleLayers(theme, { isCrowded }),
        isPressable: true,
      },
    ],
    [day, pins, theme, isCrowded],
  );

  const setFollowing = (isFollowing: boolean): void =>
    setSelection((held) =>
      held && held.isFollowing !== isFollowing ? { ...held, isFollowing } : held,
    );

  function showAll(headerHeight: number): void {
    const { byId, now } = vehicles.store.getState();
    const positions = [...(byId?.values() ?? [])].flatMap(({ lastPing }) => lastPing ?? []);
    setSelection(null);
    fitPlaces(
      map.current,
      positions.filter((position) => !status || vehicleStatusOf(position, now) === status),
      { top: insets.top + SWITCH_HEIGHT + headerHeight, bottom: tabBarRoom + BUTTONS_HEIGHT },
    );
  }

  return {
    sources,
    header: (
      <FleetHeader
        vehicles={vehicles}
        status={status}
        onStatusChange={setStatus}
        onShowAll={showAll}
      />
    ),
    panel: selectedId && (
      <VehiclePanel
        vehicles={vehicles}
        id={selectedId}
        isFollowing={followedId !== null}
        onFollowChange={setFollowing}
      />
    ),
    legend: <FleetLegend />,
    onPress({ point, features }) {
      const ids: string[] = features.flatMap(({ properties }) => properties?.vehicleId ?? []);
      const id = nextUnderThumb(ids, selectedId);
      setSelection(id ? { id, isFollowing: false } : null);
      const view = map.current?.view();
      if (id && view && isBehindPanel(point, view))
        map.current?.moveTo(cameraAbovePanel(point, view.camera.zoom, height));
    },
    onUserMove: () => setFollowing(false),
    onClosePanel: () => setSelection(null),
    onSearch: () => router.push({ pathname: '/vehicles', params: { opens: 'map', status } }),
  };
}
