import type { Asset, LatLng } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoundAssets } from '@/src/hooks/assets/use-asset';
import { useDebounced } from '@/src/hooks/use-debounced';
import { Card, EmptyNotice, LinkRow, Notice, QueryFallback, SearchField, Sheet } from '../ui';
import { AssetRow } from './AssetRow';

interface AssetSearchSheetProps {
  near: LatLng | null;
  onChoose: (asset: Asset) => void;
  onClose: () => void;
}

export function AssetSearchSheet({
  near: nearNow,
  onChoose,
  onClose,
}: AssetSearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // Held still, so that the rows do not change places under the thumb.
  const [nearAtOpening] = useState(nearNow);
  const near = nearAtOpening ?? nearNow;
  const query = useFoundAssets({ q: useDebounced(text.trim()), near });
  const found = query.data;

  function addAsset(): void {
    onClose();
    router.push('/assets/new');
  }

  return (
    <Sheet
      isOpen
      keepsHeight
      title={t('capture.inspection.choose')}
      onClose={onClose}
      footer={
        <SearchField
          label={t('assets.searchLabel')}
          value={text}
          onChangeText={setText}
          testID="asset-search"
        />
      }
      testID="asset-picker"
    >
      {found?.isPartial && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t('assets.onlySaved')}
          testID="asset-picker-partial"
        />
      )}
      <Card padding="none">
        <LinkRow
          icon="plus"
          title={t('assets.form.add')}
          hint={t('assets.form.addHint')}
          onPress={addAsset}
          testID="asset-picker-add"
        />
      </Card>
      {!found ? (
        <QueryFallback query={query} />
      ) : found.items.length === 0 ? (
        <EmptyNotice icon="search" title={t('assets.noMatch')} hint={t('assets.noMatchHint')} />
      ) : (
        <Card padding="none">
          {found.items.map((asset) => (
            <AssetRow
              key={asset.id}
              asset={asset}
              from={near}
              onPress={() => onChoose(asset)}
              testID="asset-option"
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
