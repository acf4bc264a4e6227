import { pinOf, ROAD_CLASSES } from '@road-inspect/domain';
import type { Feature } from 'geojson';
import { useMemo, type ReactNode } from 'react';
import { lookOf, pinFeature } from '@/src/application/map/defect-drawing';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import type { Selection } from '@/src/application/map/selection';
import { useRoad } from '@/src/hooks/map/use-road';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useTheme } from '@/src/theme';
import { selectedPinLayers, selectedRoadLayers } from '../map/layers/pin-layers';
import { AssetPanel } from './AssetPanel';
import { DefectPanel } from './DefectPanel';
import { PanelFallback } from './PanelFallback';
import { RoadPanel } from './RoadPanel';
import { SpotPanel } from './SpotPanel';

export interface ShownSelection {
  panel: ReactNode;
  roadSource: MapSource;
  pinSource: MapSource;
}

/** Loads what is selected, and gives its panel and its highlight on the map. */
export function useShownSelection(
  selection: Selection | null,
  select: (next: Selection) => void,
): ShownSelection {
  const theme = useTheme();
  const {
    defect,
    query: defectQuery,
    isUnsent,
  } = useDefect(selection?.kind === 'defect' ? selection.id : null);
  const assetQuery = useAsset(selection?.kind === 'asset' ? selection.id : null);
  const roadQuery = useRoad(selection?.kind === 'road' ? selection : null);

  const pin = useMemo(
    () => (selection?.kind === 'defect' ? (defect ? pinOf(defect) : selection.pin) : undefined),
    [selection, defect],
  );
  const asset = selection?.kind === 'asset' ? (assetQuery.data ?? selection.asset) : undefined;
  const road = selection?.kind === 'road' ? roadQuery.data : undefined;
  const ringed = selection?.kind === 'spot' ? selection.point : asset;

  const layers = useMemo(
    () => ({ road: selectedRoadLayers(theme), pin: selectedPinLayers(theme) }),
    [theme],
  );
  const roadSource = useMemo((): MapSource => {
    const features: Feature[] = road
      ? [
          {
            type: 'Feature',
            geometry: road.geometry,
            properties: { rank: ROAD_CLASSES.indexOf(road.roadClass) },
          },
        ]
      : [];
    return { id: 'selected-road', features: collectionOf(features), layers: layers.road };
  }, [road, layers]);
  const pinSource = useMemo((): MapSource => {
    const features = pin
      ? [pinFeature(pin, isUnsent ? 'waiting' : lookOf(pin))]
      : ringed
        ? [pointFeature(ringed)]
        : [];
    return { id: 'selected-pin', features: collectionOf(features), layers: layers.pin };
  }, [pin, isUnsent, ringed, layers]);

  function panel(): ReactNode {
    switch (selection?.kind) {
      case 'defect':
        return pin ? (
          <DefectPanel pin={pin} defect={defect} />
        ) : (
          <PanelFallback query={defectQuery} />
        );
      case 'asset':
        return asset ? <AssetPanel asset={asset} /> : <PanelFallback query={assetQuery} />;
      case 'road':
        return <RoadPanel name={selection.name} query={roadQuery} />;
      case 'spot':
        return <SpotPanel pins={selection.pins} assets={selection.assets} onChoose={select} />;
      case undefined:
        return null;
    }
  }

  return { panel: panel(), roadSource, pinSource };
}
