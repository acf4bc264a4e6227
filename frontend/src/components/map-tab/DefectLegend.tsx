import {
  CONDITION_FROM,
  INSPECTION_RESULTS,
  ROAD_CONDITIONS,
  SEVERITIES,
} from '@road-inspect/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row, Section, SeverityBadge } from '@/src/components/ui';
import { SEVERITY_INK, severityColour, themedStyles, useTheme } from '@/src/theme';
import { CoverageScale } from '../coverage/coverage-view';
import { mapPalette } from '../map/layers/map-palette';
import { CONDITION_WIDENING } from '../map/layers/road-layers';
import { LegendEntry } from '../map/LegendEntry';
import { MapIcon } from '../map/MapIcon';
import { RoadScale } from '../map/RoadScale';

export function ConditionScale({ showsScores }: { showsScores?: boolean }): ReactElement {
  const { t } = useTranslation();
  const colours = mapPalette(useTheme()).condition;
  const bands = ROAD_CONDITIONS.map((condition) => ({
    colour: colours[condition],
    widening: CONDITION_WIDENING[condition],
    label: t(`map.condition.${condition}`),
    note: showsScores && condition !== 'unknown' ? `${CONDITION_FROM[condition]}+` : undefined,
  }));
  return <RoadScale bands={bands} testID="condition-scale" />;
}

function SampleCluster(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cluster}>
      <AppText variant="caption" allowFontScaling={false}>
        12
      </AppText>
      <View style={styles.severe}>
        <MapIcon name="severe-1" />
        <AppText variant="caption" allowFontScaling={false} style={styles.severeCount}>
          3
        </AppText>
      </View>
    </View>
  );
}

function UnsentRing(): ReactElement {
  return <View style={useStyles().ring} />;
}

export function DefectLegend(): ReactElement {
  const { t } = useTranslation();
  const looks = {
    pending: t('terms.defectStatus.pending'),
    validated: t('terms.defectStatus.validated'),
    ordered: t('map.legend.ordered'),
    waiting: t('map.legend.waiting'),
    resolved: t('terms.defectStatus.resolved'),
    rejected: t('terms.defectStatus.rejected'),
  };
  return (
    <>
      <Section title={t('map.legend.pins')}>
        <Row wrap>
          {Object.entries(looks).map(([look, label]) => (
            <LegendEntry key={look} symbol={<MapIcon name={`${look}-4`} />} label={label} />
          ))}
          <LegendEntry isWide symbol={<SampleCluster />} label={t('map.legend.cluster')} />
        </Row>
      </Section>
      <Section title={t('common.severity')}>
        <Row wrap>
          {SEVERITIES.map((severity) => (
            <LegendEntry
              key={severity}
              symbol={<SeverityBadge severity={severity} size={24} />}
              label={t(`terms.severity.${severity}`)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('map.layers.showsCondition')}>
        <ConditionScale showsScores />
        <AppText variant="small" tone="muted">
          {t('map.legend.condition')}
        </AppText>
      </Section>
      <Section title={t('coverage.title')}>
        <CoverageScale />
        <AppText variant="small" tone="muted">
          {t('coverage.legend')}
        </AppText>
      </Section>
      <Section title={t('map.assets')}>
        <Row wrap>
          {INSPECTION_RESULTS.map((result) => (
            <LegendEntry
              key={result}
              symbol={<MapIcon name={`result-${result}`} height={20} />}
              label={t(`terms.inspectionResult.${result}`)}
            />
          ))}
          <LegendEntry symbol={<MapIcon name="due" height={20} />} label={t('assets.due')} />
          <LegendEntry symbol={<UnsentRing />} label={t('map.legend.waiting')} />
        </Row>
        <AppText variant="small" tone="muted">
          {t('map.legend.assets')}
        </AppText>
      </Section>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  cluster: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: severityColour(4),
    backgroundColor: theme.surface,
  },
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: theme.tones.warning,
  },
  severe: { position: 'absolute', top: -12, right: -10 },
  severeCount: { position: 'absolute', top: 1, right: 5, color: SEVERITY_INK },
}));
