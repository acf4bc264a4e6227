import { asMapFilter, type DefectFilter } from '@road-inspect/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { narrowingCount } from '@/src/application/map/tile-sets';
import { DefectFilterFields } from '@/src/components/defects/DefectFilterFields';
import { Button, Row, Sheet } from '@/src/components/ui';

interface FilterSheetProps {
  filter: DefectFilter;
  /** Each change shows on the map at once. */
  onChange(filter: DefectFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Row wrap>
      {narrowingCount(filter) > 0 && (
        <Button
          kind="tinted"
          label={t('common.clearFilters')}
          onPress={() => onChange({})}
          style={GROWS}
          testID="map-filters-clear"
        />
      )}
      <Button label={t('common.done')} onPress={onClose} style={GROWS} testID="map-filters-done" />
    </Row>
  );
  return (
    <Sheet isOpen title={t('common.filters')} onClose={onClose} footer={footer}>
      <DefectFilterFields filter={asMapFilter(filter)} onChange={onChange} />
    </Sheet>
  );
}

const GROWS = { flexGrow: 1 };
