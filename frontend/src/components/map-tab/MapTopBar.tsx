import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Segmented } from '@/src/components/ui';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';
import { themedStyles } from '@/src/theme';

export function MapTopBar({
  onSearch,
  onOpenLayers,
}: {
  onSearch(): void;
  onOpenLayers(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeSettings = useChangeMapSettings();
  return (
    <Row pointerEvents="box-none">
      <IconButton
        kind="floating"
        icon="search"
        label={t('map.search.title')}
        onPress={onSearch}
        testID="map-search"
      />
      <Segmented
        label={t('map.mode.label')}
        choices={[
          { value: 'defects', label: t('map.mode.defects'), icon: 'alert-triangle' },
          { value: 'fleet', label: t('map.mode.fleet'), icon: 'truck' },
        ]}
        value={useMapSetting('mode')}
        onChange={(mode) => changeSettings({ mode })}
        style={styles.switch}
        testID="map-mode"
      />
      <IconButton
        kind="floating"
        icon="layers"
        label={t('map.layers.title')}
        onPress={onOpenLayers}
        testID="map-layers"
      />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  switch: { flex: 1, boxShadow: theme.shadow },
}));
