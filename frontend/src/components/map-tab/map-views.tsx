import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAP_VIEWS, type MapViewName } from '@/src/application/map/map-settings';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';
import { radii, space, themedStyles } from '@/src/theme';
import { COVERAGE_VIEW, CoverageScale } from '../coverage/coverage-view';
import { conditionPaint } from '../map/layers/road-layers';
import type { RoadView } from '../map/MapCanvas';
import { Segmented } from '../ui';
import { ConditionScale } from './DefectLegend';

interface ViewParts {
  roads: RoadView;
  /** The key to its colours, shown over the map. */
  Scale: ComponentType;
}

/** The views that colour the roads. In them the defects wait for street zoom. */
export const ROAD_VIEWS: Partial<Record<MapViewName, ViewParts>> = {
  condition: {
    roads: { tilesOf: (tiles) => tiles.condition, paintOf: conditionPaint },
    Scale: ConditionScale,
  },
  coverage: { roads: COVERAGE_VIEW, Scale: CoverageScale },
};

export function ViewSwitch(): ReactElement {
  const { t } = useTranslation();
  const changeSettings = useChangeMapSettings();
  return (
    <Segmented
      label={t('map.view.label')}
      choices={MAP_VIEWS.map((value) => ({ value, label: t(`map.view.${value}`) }))}
      value={useMapSetting('view')}
      onChange={(view) => changeSettings({ view })}
      style={useStyles().switch}
      testID="map-view"
    />
  );
}

export function ViewScale(): ReactElement | null {
  const styles = useStyles();
  const Scale = ROAD_VIEWS[useMapSetting('view')]?.Scale;
  if (!Scale) return null;
  return (
    <View pointerEvents="none" style={styles.scale}>
      <Scale />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  switch: { maxWidth: '100%', boxShadow: theme.shadow },
  scale: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
}));
