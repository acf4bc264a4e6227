import type { Asset, LatLng } from '@road-inspect/domain';
import { useCallback, useEffect, useMemo, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { STREET_ZOOM } from '@/src/application/map/clusters';
import { DEFECT_DRAWING, waitingFeature } from '@/src/application/map/defect-drawing';
import {
  collectionOf,
  NO_FEATURES,
  type MapPress,
  type MapSource,
} from '@/src/application/map/map-source';
import { assetDrawing, ASSETS_FROM_ZOOM } from '@/src/application/map/network-drawings';
import type { FoundStreet } from '@/src/application/map/network-search';
import {
  cameraAbovePanel,
  isBehindPanel,
  outcomeOf,
  type Selection,
} from '@/src/application/map/selection';
import { narrowingCount } from '@/src/application/map/tile-sets';
import { cameraOnStreet } from '@/src/application/streets/street-shapes';
import { useUnsentInspectionRings } from '@/src/components/outbox/use-unsent-inspection-rings';
import { IconButton } from '@/src/components/ui';
import { showToast } from '@/src/context/overlays';
import { useIsDue } from '@/src/hooks/assets/use-is-due';
import { useUnsentDefects } from '@/src/hooks/defects/use-defect';
import { useMapSetting } from '@/src/hooks/map/use-map-settings';
import type { StartCamera } from '@/src/hooks/map/use-start-camera';
import { useMapTiles, useTileFeed, type ViewStore } from '@/src/hooks/map/use-tile-feed';
import { useErrorText } from '@/src/hooks/use-error-text';
import { haptics } from '@/src/services/haptics';
import { useTheme } from '@/src/theme';
import { assetLayers } from '../map/layers/asset-layers';
import { defectLayers, teardropLayer } from '../map/layers/pin-layers';
import type { MapHandle } from '../map/MapCanvas';
import { DefectLegend } from './DefectLegend';
import { DefectsHeader, ReviewShortcut } from './DefectsHeader';
import type { MapModeParts } from './map-mode';
import { MapFilterSheet } from './MapFilterSheet';
import { SearchSheet } from './SearchSheet';
import { useShownSelection } from './use-shown-selection';

const WAITING_LAYERS = [teardropLayer('waiting-pins')];

interface DefectsModeOptions {
  isActive: boolean;
  map: RefObject<MapHandle | null>;
  view: ViewStore;
  start: StartCamera;
  /** From the link that opened the map. */
  linked: Selection | null;
}

export interface DefectsModeParts extends MapModeParts {
  filterButton: ReactNode;
  shortcut: ReactNode;
  sheets: ReactNode;
  showWholeNetwork(): void;
}

export function useDefectsMode({
  isActive,
  map,
  view,
  start,
  linked,
}: DefectsModeOptions): DefectsModeParts {
  const { t } = useTranslation();
  const theme = useTheme();
  const tiles = useMapTiles();
  const errorText = useErrorText();
  const unsent = useUnsentDefects();
  const filter = useMapSetting('filter');
  const [selection, setSelection] = useState<Selection | null>(null);
  const [sheet, setSheet] = useState<'search' | 'filter' | null>(null);
  useEffect(() => setSelection(linked), [linked]);

  // Clusters would hide the colours of the roads in the other views, so there the defects wait for street zoom.
  const isStreetZoom = useStore(view, (current) => (current?.camera.zoom ?? 0) >= ASSETS_FROM_ZOOM);
  const isCovered = useMapSetting('view') !== 'defects' && !isStreetZoom;
  const showsDefects = useMapSetting('showsDefects') && isActive && !isCovered;
  const showsAssets = useMapSetting('showsAssets') && isActive;
  const defectTiles = useMemo(() => tiles.defects(filter), [tiles, filter]);
  const feed = useTileFeed(DEFECT_DRAWING, showsDefects ? defectTiles : null, view);
  const assetTypes = useMapSetting('assetTypes');
  const isDue = useIsDue();
  const drawing = useMemo(() => assetDrawing(assetTypes, isDue), [assetTypes, isDue]);
  const assets = useTileFeed(drawing, showsAssets ? tiles.assets : null, view);
  const { panel, roadSource, pinSource } = useShownSelection(
    isActive ? selection : null,
    setSelection,
  );

  const layers = useMemo(
    () => ({ assets: assetLayers(theme), defects: defectLayers(theme) }),
    [theme],
  );
  const waiting = useMemo(
    () => collectionOf(showsDefects ? unsent.map(waitingFeature) : []),
    [showsDefects, unsent],
  );
  const rings = useUnsentInspectionRings();
  const sources = useMemo(
    (): MapSource[] => [
      roadSource,
      isActive ? rings : { ...rings, features: NO_FEATURES },
      {
        id: 'assets',
        features: assets.features,
        layers: layers.assets,
        isPressable: true,
        isUnderNames: true,
      },
      {
        id: 'defects',
        features: feed.features,
        layers: layers.defects,
        isPressable: true,
        hasLivePoints: true,
      },
      { id: 'waiting', features: waiting, layers: WAITING_LAYERS, isPressable: true },
      pinSource,
    ],
    [roadSource, rings, isActive, assets, feed, waiting, layers, pinSource],
  );

  function selectAt(next: Selection, place: LatLng, zoom: number): void {
    setSheet(null);
    setSelection(next);
    map.current?.moveTo(cameraAbovePanel(place, zoom, map.current.view()?.size.height ?? 0));
  }

  function onPress(press: MapPress): void {
    const current = map.current?.view();
    if (!current) return;
    const outcome = outcomeOf(press, current);
    if ('zoomTo' in outcome) {
      setSelection(null);
      return map.current?.moveTo(outcome.zoomTo);
    }
    // In a town nearly every tap is near a road, so with a pin's panel open such a tap only closes it.
    const { select } = outcome;
    if (!select || (select.kind === 'street' && selection && selection.kind !== 'street'))
      return setSelection(null);
    haptics.tap();
    if (isBehindPanel(press.point, current)) selectAt(select, press.point, current.camera.zoom);
    else setSelection(select);
  }

  function showStreet({ id, name, lat, lng, bounds }: FoundStreet): void {
    const size = map.current?.view()?.size;
    setSheet(null);
    setSelection({ kind: 'street', id: id ?? null, name, point: id ? null : { lat, lng } });
    if (size) map.current?.moveTo(cameraOnStreet(bounds, size));
  }

  function showWholeNetwork(): void {
    const size = map.current?.view()?.size;
    setSheet(null);
    if (!size) return;
    tiles.fitNetwork(size, filter).then(
      (camera) => camera && map.current?.moveTo(camera),
      (error: unknown) => showToast({ message: errorText(error), tone: 'warning' }),
    );
  }

  const showAsset = (asset: Asset): void =>
    selectAt({ kind: 'asset', id: asset.id, asset }, asset, STREET_ZOOM + 1);
  const closeSheet = (): void => setSheet(null);
  const filterCount = narrowingCount(filter) + Math.sign(assetTypes.length);
  return {
    sources,
    panel,
    header: (
      <DefectsHeader
        feed={feed}
        view={view}
        start={start}
        isFiltered={narrowingCount(filter) > 0}
        isDrawn={showsDefects}
      />
    ),
    legend: <DefectLegend />,
    shortcut: <ReviewShortcut feed={feed} view={view} />,
    filterButton: (
      <IconButton
        kind="floating"
        icon="sliders"
        label={t('common.filters')}
        isActive={filterCount > 0}
        count={filterCount}
        onPress={() => setSheet('filter')}
        testID="map-filters"
      />
    ),
    sheets: (
      <>
        {sheet === 'search' && (
          <SearchSheet
            view={view.getState()}
            onStreet={showStreet}
            onCoordinates={(point) => selectAt({ kind: 'coordinates', point }, point, STREET_ZOOM)}
            onAsset={showAsset}
            onWholeNetwork={showWholeNetwork}
            onClose={closeSheet}
          />
        )}
        {sheet === 'filter' && <MapFilterSheet onClose={closeSheet} />}
      </>
    ),
    onPress,
    onClosePanel: useCallback(() => setSelection(null), []),
    onSearch: () => setSheet('search'),
    showWholeNetwork,
  };
}
