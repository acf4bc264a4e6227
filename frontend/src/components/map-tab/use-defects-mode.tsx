import {
  anchorOf,
  asMapFilter,
  boundsOf,
  cameraFitting,
  type Asset,
  type LatLng,
} from '@road-inspect/domain';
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
import { ASSET_DRAWING, ASSETS_FROM_ZOOM } from '@/src/application/map/network-drawings';
import type { FoundRoad } from '@/src/application/map/network-search';
import {
  cameraAbovePanel,
  isBehindPanel,
  outcomeOf,
  type Pinned,
  type Selection,
} from '@/src/application/map/selection';
import { narrowingCount } from '@/src/application/map/tile-sets';
import { useUnsentInspectionRings } from '@/src/components/outbox/use-unsent-inspection-rings';
import { IconButton } from '@/src/components/ui';
import { showToast } from '@/src/context/overlays';
import { useUnsentDefects } from '@/src/hooks/defects/use-defect';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';
import type { StartCamera } from '@/src/hooks/map/use-start-camera';
import { useMapTiles, useTileFeed, type ViewStore } from '@/src/hooks/map/use-tile-feed';
import { useErrorText } from '@/src/hooks/use-error-text';
import { haptics } from '@/src/services/haptics';
import { useTheme } from '@/src/theme';
import { DefectFilterFields } from '../defects/DefectFilterFields';
import { assetLayers, defectLayers, teardropLayer } from '../map/layers/pin-layers';
import type { MapHandle } from '../map/MapCanvas';
import { FilterSheet } from '../ui';
import { DefectLegend } from './DefectLegend';
import { DefectsHeader, ReviewShortcut } from './DefectsHeader';
import type { MapModeParts } from './map-mode';
import { SearchSheet } from './SearchSheet';
import { useShownSelection } from './use-shown-selection';

const WAITING_LAYERS = [teardropLayer('waiting-pins')];

interface DefectsModeOptions {
  isActive: boolean;
  map: RefObject<MapHandle | null>;
  view: ViewStore;
  start: StartCamera;
  /** From the link that opened the map. */
  linked: Pinned | null;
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
  const changeSettings = useChangeMapSettings();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [sheet, setSheet] = useState<'search' | 'filter' | null>(null);
  useEffect(() => setSelection(linked), [linked]);

  // Clusters would hide the colours of the Condition view, so there the defects wait for street zoom.
  const isStreetZoom = useStore(view, (current) => (current?.camera.zoom ?? 0) >= ASSETS_FROM_ZOOM);
  const isCovered = useMapSetting('showsCondition') && !isStreetZoom;
  const showsDefects = useMapSetting('showsDefects') && isActive && !isCovered;
  const showsAssets = useMapSetting('showsAssets') && isActive;
  const defectTiles = useMemo(() => tiles.defects(filter), [tiles, filter]);
  const feed = useTileFeed(DEFECT_DRAWING, showsDefects ? defectTiles : null, view);
  const assets = useTileFeed(ASSET_DRAWING, showsAssets ? tiles.assets : null, view);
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
      { id: 'assets', features: assets.features, layers: layers.assets, isPressable: true },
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
    if (!select || (select.kind === 'road' && selection && selection.kind !== 'road'))
      return setSelection(null);
    haptics.tap();
    if (isBehindPanel(press.point, current)) selectAt(select, press.point, current.camera.zoom);
    else setSelection(select);
  }

  function showRoad({ id, name, geometry }: FoundRoad): void {
    const size = map.current?.view()?.size;
    const point = anchorOf(geometry);
    const fitted =
      size &&
      cameraFitting(boundsOf(geometry), { width: size.width * 0.8, height: size.height * 0.4 });
    selectAt(
      { kind: 'road', id, name, point },
      fitted ?? point,
      Math.min(fitted?.zoom ?? Infinity, ASSETS_FROM_ZOOM),
    );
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
  const filterCount = narrowingCount(filter);
  return {
    sources,
    panel,
    header: (
      <DefectsHeader
        feed={feed}
        view={view}
        start={start}
        isFiltered={filterCount > 0}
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
            near={view.getState()?.camera ?? null}
            onRoad={showRoad}
            onAsset={showAsset}
            onWholeNetwork={showWholeNetwork}
            onClose={closeSheet}
          />
        )}
        {sheet === 'filter' && (
          <FilterSheet
            onClear={() => changeSettings({ filter: {} })}
            onClose={closeSheet}
            testID="map-filters"
          >
            <DefectFilterFields
              filter={asMapFilter(filter)}
              onChange={(changed) => changeSettings({ filter: changed })}
            />
          </FilterSheet>
        )}
      </>
    ),
    onPress,
    onClosePanel: useCallback(() => setSelection(null), []),
    onSearch: () => setSheet('search'),
    showWholeNetwork,
  };
}
