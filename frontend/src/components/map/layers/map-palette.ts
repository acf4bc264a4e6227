import type { RoadCondition } from '@road-inspect/domain';
import type { Theme } from '@/src/theme';

/** One value for each of `ROAD_CLASSES`. */
export type ByRoadClass<Value> = [Value, Value, Value, Value, Value, Value];

/** Six-digit colours only: Mapbox reads no alpha from a hex colour inside an expression. */
export interface MapPalette {
  ground: string;
  /** The haze around every street, which makes built-up land read as a town. */
  district: string;
  roadLines: ByRoadClass<string>;
  /** The carriageway inside a road's outline, at street zoom. */
  roadFills: ByRoadClass<string>;
  label: string;
  labelHalo: string;
  asset: string;
  /** The ring of a cluster that has few severe defects. */
  cluster: string;
  /** A chosen street. It is no condition's colour. */
  selection: string;
  condition: Record<RoadCondition, string>;
}

const DARK: MapPalette = {
  ground: '#08101C',
  district: '#101B2D',
  roadLines: ['#A9BEDF', '#8CA4CB', '#667FA8', '#506791', '#3A4E6D', '#293850'],
  roadFills: ['#34486B', '#2C3E5E', '#243450', '#1D2B44', '#18243A', '#131D30'],
  label: '#C7D0DC',
  labelHalo: '#09111E',
  asset: '#8FB0E6',
  cluster: '#8494AE',
  selection: '#3F7FE0',
  condition: {
    good: '#3FA873',
    fair: '#F6DC6B',
    poor: '#F79A4B',
    bad: '#F2626B',
    unknown: '#5B6678',
  },
};

const DAYLIGHT: MapPalette = {
  ground: '#ECF0F5',
  district: '#DFE5EE',
  roadLines: ['#33435F', '#465978', '#667896', '#8494AE', '#A6B2C5', '#BCC6D5'],
  roadFills: ['#FBEFC4', '#FDF5D8', '#FFFFFF', '#FFFFFF', '#FFFFFF', '#F7F9FB'],
  label: '#1F2A3C',
  labelHalo: '#FFFFFF',
  asset: '#12408A',
  cluster: '#BCC6D5',
  selection: '#74A6F0',
  condition: {
    good: '#2A9560',
    fair: '#C99A00',
    poor: '#E06A0B',
    bad: '#B5121F',
    unknown: '#9AA3B0',
  },
};

export function mapPalette({ isDark }: Theme): MapPalette {
  return isDark ? DARK : DAYLIGHT;
}
