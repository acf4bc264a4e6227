import type { BacklogRoad } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { radii, severityColour, space } from '@/src/theme';
import { AppText, Card, Column, Icon, SeverityBadge, Tag, Touchable } from '../ui';
import { BacklogDefectRows, type SelectionProps } from './BacklogDefectRows';

interface BacklogRoadCardProps extends SelectionProps {
  road: BacklogRoad;
  isUnfolded: boolean;
  onFold: () => void;
}

function SeverityMix({ counts }: { counts: readonly number[] }): ReactNode {
  return (
    <View aria-hidden style={styles.mix}>
      {counts.map(
        (count, index) =>
          count > 0 && (
            <View
              key={index}
              style={[styles.share, { flex: count, backgroundColor: severityColour(index + 1) }]}
            />
          ),
      )}
    </View>
  );
}

export function BacklogRoadCard({
  road,
  isUnfolded,
  onFold,
  ...selection
}: BacklogRoadCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const selectedHere = selection.selected.filter(({ roadId }) => roadId === road.roadId).length;
  const facts = [t('planning.defects', { count: road.defectCount })];
  if (road.scannedCount > 0)
    facts.push(t('planning.scanned', { litres: format.number(road.scannedVolumeL, 1) }));
  return (
    <Card padding="none" edge={selectedHere > 0 ? 'action' : undefined} style={styles.card}>
      <Touchable
        aria-expanded={isUnfolded}
        onPress={onFold}
        style={styles.header}
        testID={`planning-road-${road.roadId ?? 'none'}`}
      >
        <SeverityBadge severity={road.worstSeverity} size={36} />
        <Column fill gap={4}>
          <AppText variant="strong">
            {road.roadId === null
              ? t('planning.offRoad')
              : (road.roadName ?? t('common.unnamedRoad'))}
          </AppText>
          <AppText variant="small" tone="muted">
            {facts.join(' · ')}
          </AppText>
          <SeverityMix counts={road.countBySeverity} />
        </Column>
        {selectedHere > 0 && <Tag icon="check" tone="action" label={format.number(selectedHere)} />}
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isUnfolded && <BacklogDefectRows roadId={road.roadId} {...selection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  mix: { height: 4, flexDirection: 'row-reverse', gap: 2, marginTop: space.xs },
  share: { borderRadius: radii.pill },
});
