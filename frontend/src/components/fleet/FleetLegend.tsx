import { VEHICLE_STATUSES } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegendEntry } from '../map/LegendEntry';
import { MapIcon } from '../map/MapIcon';
import { Section } from '../ui';

export function FleetLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('fleet.vehicles')}>
      {VEHICLE_STATUSES.map((status) => (
        <LegendEntry
          key={status}
          isWide
          symbol={<MapIcon name={`vehicle-${status}`} height={28} />}
          label={t(`fleet.legend.${status}`)}
        />
      ))}
    </Section>
  );
}
