import type { Asset, LatLng } from '@road-inspect/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  EmptyState,
  Card,
  Column,
  LinkRow,
  Notice,
  QueryFallback,
  SearchField,
  Section,
  Sheet,
} from '@/src/components/ui';
import type { FoundRoad } from '@/src/application/map/network-search';
import { useNetworkSearch } from '@/src/hooks/map/use-network-search';
import { AssetRow } from './SpotPanel';

interface SearchSheetProps {
  near: LatLng | null;
  onRoad(road: FoundRoad): void;
  onAsset(asset: Asset): void;
  onWholeNetwork(): void;
  onClose(): void;
}

export function SearchSheet({
  near,
  onRoad,
  onAsset,
  onWholeNetwork,
  onClose,
}: SearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useNetworkSearch(text, near);
  const { roads = [], assets = [] } = query.data ?? {};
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
        {query.data?.isPartial && (
          <Notice tone="warning" icon="wifi-off" message={t('map.search.partial')} />
        )}
        {!query.data && <QueryFallback query={query} />}
        {query.data && !isBrowsing && roads.length + assets.length === 0 && (
          <EmptyState icon="search" title={t('map.search.none')} hint={t('map.search.noneHint')} />
        )}
        {roads.length > 0 && (
          <Section title={t(isBrowsing ? 'map.search.nearby' : 'map.roads')}>
            <Card padding="none">
              {roads.map((road) => (
                <LinkRow
                  key={road.name}
                  icon="map-pin"
                  title={road.name}
                  hint={t(`map.roadClass.${road.roadClass}`)}
                  onPress={() => onRoad(road)}
                  testID={`map-road-${road.id}`}
                />
              ))}
            </Card>
          </Section>
        )}
        {assets.length > 0 && (
          <Section title={t('map.assets')}>
            <Card padding="none">
              {assets.map((asset) => (
                <AssetRow key={asset.id} asset={asset} onPress={() => onAsset(asset)} />
              ))}
            </Card>
          </Section>
        )}
      </Column>
    </Sheet>
  );
}
