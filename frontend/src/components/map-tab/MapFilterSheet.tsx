import { asMapFilter } from '@road-inspect/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useAssetTypes } from '@/src/hooks/map/use-asset-types';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';
import { DefectFilterFields } from '../defects/DefectFilterFields';
import { FilterSheet, MultipleChoice, Section } from '../ui';

export function MapFilterSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const changeSettings = useChangeMapSettings();
  const typeName = useAssetTypeName();
  const chosenTypes = useMapSetting('assetTypes');
  // A chosen type stays on offer when its last asset has gone, or it could not be unchosen.
  const types = [...new Set([...useAssetTypes(), ...chosenTypes])];
  return (
    <FilterSheet
      onClear={() => changeSettings({ filter: {}, assetTypes: [] })}
      onClose={onClose}
      testID="map-filters"
    >
      <DefectFilterFields
        filter={asMapFilter(useMapSetting('filter'))}
        onChange={(filter) => changeSettings({ filter })}
      />
      {types.length > 0 && (
        <Section title={t('map.assetTypes')}>
          <MultipleChoice
            label={t('map.assetTypes')}
            choices={types.map((value) => ({ value, label: typeName(value) }))}
            values={chosenTypes}
            onChange={(assetTypes) => changeSettings({ assetTypes })}
            testID="filter-asset"
          />
        </Section>
      )}
    </FilterSheet>
  );
}
