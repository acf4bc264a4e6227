import { pinOf } from '@road-inspect/domain';
import { useMemo, type ReactNode } from 'react';
import { lookOf, pinFeature } from '@/src/application/map/defect-drawing';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { assetIconName } from '@/src/application/map/network-drawings';
import type { Selection } from '@/src/application/map/selection';
import { nearestTo, sectionFeatures } from '@/src/application/streets/street-shapes';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useMapSetting } from '@/src/hooks/map/use-map-settings';
import { useStreet } from '@/src/hooks/streets/use-street';
import { useTheme } from '@/src/theme';
import { selectedPinLayers } from '../map/layers/pin-layers';
import { streetLayers } from '../map/layers/road-layers';
import { AssetPanel } from './AssetPanel';
import { CoordinatesPanel } from './CoordinatesPanel';
import { DefectPanel } from './DefectPanel';
import { PanelFallback } from './PanelFallback';
import { SpotPanel } from './SpotPanel';
import { StreetPanel } from './StreetPanel';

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
  const chosenStreet = selection?.kind === 'street' ? selection : null;
  const tapped = chosenStreet?.point ?? null;
  const { street, query: streetQuery } = useStreet(chosenStreet?.id ?? null, tapped);

  const pin = useMemo(
    () => (selection?.kind === 'defect' ? (defect ? pinOf(defect) : selection.pin) : undefined),
    [selection, defect],
  );
  const asset = selection?.kind === 'asset' ? (assetQuery.data ?? selection.asset) : undefined;
  const stretch = useMemo(
    () =>
      street && tapped && street.sections.length > 1
        ? nearestTo(tapped, street.sections)
        : undefined,
    [street, tapped],
  );
  const ringed =
    selection?.kind === 'spot' || selection?.kind === 'coordinates' ? selection.point : asset;

  const isRated = useMapSetting('view') === 'condition';
  const layers = useMemo(
    () => ({ road: streetLayers(theme, isRated), pin: selectedPinLayers(theme) }),
    [theme, isRated],
  );
  const roadSource = useMemo(
    (): MapSource => ({
      id: 'selected-street',
      features: collectionOf(street ? sectionFeatures(street, stretch) : []),
      layers: layers.road,
      isUnderNames: true,
    }),
    [street, stretch, layers],
  );
  const pinSource = useMemo((): MapSource => {
    const features = pin
      ? [pinFeature(pin, isUnsent ? 'waiting' : lookOf(pin))]
      : ringed
        ? [pointFeature(ringed, asset && { assetIcon: assetIconName(asset.type) })]
        : [];
    return { id: 'selected-pin', features: collectionOf(features), layers: layers.pin };
  }, [pin, isUnsent, ringed, asset, layers]);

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
      case 'street':
        return (
          <StreetPanel
            name={selection.name}
            street={street}
            stretch={stretch}
            query={streetQuery}
          />
        );
      case 'coordinates':
        return <CoordinatesPanel point={selection.point} />;
      case 'spot':
        return <SpotPanel pins={selection.pins} assets={selection.assets} onChoose={select} />;
      case undefined:
        return null;
    }
  }

  return { panel: panel(), roadSource, pinSource };
}
