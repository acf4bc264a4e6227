import {
  boundsInView,
  distanceM,
  isWithinBounds,
  networkSearchRules,
  parseCoordinates,
  type Asset,
  type LatLng,
} from '@road-inspect/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { MapView } from '@/src/application/map/map-source';
import type { FoundStreet } from '@/src/application/map/network-search';
import {
  Card,
  Column,
  EmptyNotice,
  LinkRow,
  Notice,
  QueryFallback,
  SearchField,
  Section,
  Sheet,
} from '@/src/components/ui';
import { awayText } from '@/src/hooks/defects/use-defect-words';
import { useNetworkSearch } from '@/src/hooks/map/use-network-search';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';
import { streetText } from '@/src/i18n/place-text';
import { streetSummary } from '../streets/street-words';
import { coordinatesText } from './CoordinatesPanel';
import { AssetRow } from './SpotPanel';

const DISTANCE_STEP_M = 50;

interface SearchSheetProps {
  view: MapView | null;
  onStreet(street: FoundStreet): void;
  onCoordinates(point: LatLng): void;
  onAsset(asset: Asset): void;
  onWholeNetwork(): void;
  onClose(): void;
}

export function SearchSheet({
  view,
  onStreet,
  onCoordinates,
  onAsset,
  onWholeNetwork,
  onClose,
}: SearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const point = parseCoordinates(text);
  const format = useFormat();
  const here = useRoughPosition(DISTANCE_STEP_M);
  // Results are ordered and measured from the user, unless the map is looking somewhere else.
  const position =
    here && view && isWithinBounds(here, boundsInView(view.camera, view.size)) ? here : null;
  const near = position ?? view?.camera ?? null;
  const query = useNetworkSearch(text, near);
  const awayFrom = (place: LatLng): string | null =>
    position
      ? awayText(t, format, distanceM(position, place))
      : near && t('map.search.fromCentre', { distance: format.distance(distanceM(near, place)) });
  // Until the answer comes, the last one is shown, less what no longer fits.
  const isWaiting = !query.data || query.isPlaceholderData;
  const fits = isWaiting ? networkSearchRules({ q: text }).matches : () => true;
  const streets = query.data?.streets.filter(fits) ?? [];
  const assets = query.data?.assets.filter(fits) ?? [];
  const isEmpty = !point && streets.length + assets.length === 0;
  const isBrowsing = text.trim() === '';
  // At its full height from the start, so that the field does not move as results come and go.
  const minHeight = useWindowDimensions().height * 0.72;
  return (
    <Sheet
      keepsHeight
      isOpen
      title={t('map.search.title')}
      onClose={onClose}
      testID="map-search-sheet"
    >
      <Column gap={20} style={{ minHeight }}>
        <SearchField
          autoFocus
          label={t('map.search.field')}
          value={text}
          onChangeText={setText}
          testID="map-search-field"
        />
        {isBrowsing && (
          <Card padding="none">
            <LinkRow
              icon="maximize"
              title={t('map.wholeNetwork')}
              onPress={onWholeNetwork}
              testID="map-whole-network"
            />
          </Card>
        )}
        {point && (
          <Card padding="none">
            <LinkRow
              icon="crosshair"
              title={coordinatesText(point)}
              hint={[t('map.search.coordinates'), awayFrom(point)].filter(Boolean).join(' · ')}
              onPress={() => onCoordinates(point)}
              testID="map-coordinates"
            />
          </Card>
        )}
        {!point && query.data?.isPartial && (
          <Notice tone="warning" icon="wifi-off" message={t('map.search.partial')} />
        )}
        {isEmpty && isWaiting && <QueryFallback query={query} />}
        {isEmpty && !isWaiting && !isBrowsing && (
          <EmptyNotice icon="search" title={t('map.search.none')} hint={t('map.search.noneHint')} />
        )}
        {streets.length > 0 && (
          <Section title={t(isBrowsing ? 'map.search.nearby' : 'streets.title')}>
            <Card padding="none">
              {streets.map((street) => (
                <LinkRow
                  key={street.id ?? street.name}
                  icon="map-pin"
                  title={streetText(t, street)}
                  hint={streetSummary(t, format, street)}
                  onPress={() => onStreet(street)}
                  testID={`map-street-${street.id}`}
                />
              ))}
            </Card>
          </Section>
        )}
        {assets.length > 0 && (
          <Section title={t('map.assets')}>
            <Card padding="none">
              {assets.map((asset) => (
                <AssetRow
                  key={asset.id}
                  asset={asset}
                  away={awayFrom(asset)}
                  onPress={() => onAsset(asset)}
                />
              ))}
            </Card>
          </Section>
        )}
      </Column>
    </Sheet>
  );
}
