import {
  conditionOfWear,
  OPEN_DEFECT_STATUSES,
  SEVERITIES,
  wearOf,
  type Road,
  type RoadCondition,
} from '@road-inspect/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FigureStrip, Row, SeverityBadge } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import type { Tone } from '@/src/theme';
import { PanelHeading } from '../map/PanelHeading';
import { findingsLink } from '../ui';
import { PanelFallback } from './PanelFallback';

const CONDITION_TONES: Record<RoadCondition, Tone> = {
  good: 'live',
  fair: 'text',
  poor: 'warning',
  bad: 'danger',
  unknown: 'text',
};

function RoadFigures({ road: { id, lengthM, openBySeverity } }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = openBySeverity.reduce((sum, count) => sum + count, 0);
  const condition = conditionOfWear(wearOf(openBySeverity), lengthM, false);
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('map.panel.length'), value: format.distance(lengthM) },
          {
            label: t('map.panel.openDefects'),
            value: format.number(open),
            testID: 'road-open-defects',
          },
          {
            label: t('map.panel.condition'),
            value: t(`map.condition.${condition}`),
            tone: CONDITION_TONES[condition],
          },
        ]}
      />
      {open > 0 && (
        <>
          <Row wrap gap={14}>
            {[...SEVERITIES]
              .reverse()
              .filter((severity) => openBySeverity[severity - 1])
              .map((severity) => (
                <Row key={severity} gap={5}>
                  <SeverityBadge severity={severity} size={22} />
                  <AppText variant="label" tone="secondary" tabular>
                    ×{format.number(openBySeverity[severity - 1] ?? 0)}
                  </AppText>
                </Row>
              ))}
          </Row>
          <Button
            label={t('map.panel.showDefects')}
            icon="list"
            onPress={() =>
              router.navigate(findingsLink({ roadId: id, status: [...OPEN_DEFECT_STATUSES] }))
            }
            testID="map-panel-open"
          />
        </>
      )}
    </>
  );
}

/** `name` is the tile's, which is known before the road itself and with no connection. */
export function RoadPanel({
  name,
  query,
}: {
  name: string;
  query: UseQueryResult<Road | null>;
}): ReactElement {
  const { t } = useTranslation();
  const road = query.data;
  const title = road ? road.name || t('common.unnamedRoad') : name || t('map.roads');
  return (
    <>
      <PanelHeading title={title} lines={[road && t(`map.roadClass.${road.roadClass}`)]} />
      {road ? <RoadFigures road={road} /> : <PanelFallback query={query} />}
    </>
  );
}
