import type { BacklogStreet } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BacklogSelection } from '@/src/hooks/planning/use-backlog-selection';
import { useFormat } from '@/src/hooks/use-format';
import { streetText } from '@/src/i18n/place-text';
import { radii, severityColour, space } from '@/src/theme';
import { AppText, Button, Card, Column, Icon, SeverityBadge, Tag, Touchable } from '../ui';
import { BacklogDefectRows } from './BacklogDefectRows';

interface BacklogStreetCardProps extends BacklogSelection {
  street: BacklogStreet;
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

export function BacklogStreetCard({
  street,
  isUnfolded,
  onFold,
  ...selection
}: BacklogStreetCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const selectedHere = selection.selected.filter(
    ({ streetId }) => streetId === street.streetId,
  ).length;
  const facts = [t('planning.defects', { count: street.defectCount })];
  if (street.scannedCount > 0)
    facts.push(t('planning.scanned', { litres: format.number(street.scannedVolumeL, 1) }));
  return (
    <Card padding="none" edge={selectedHere > 0 ? 'action' : undefined} style={styles.card}>
      <Touchable
        aria-expanded={isUnfolded}
        onPress={onFold}
        style={styles.header}
        testID={`planning-street-${street.streetId ?? 'none'}`}
      >
        <SeverityBadge severity={street.worstSeverity} size={36} />
        <Column fill gap={4}>
          <AppText variant="strong">
            {street.streetId === null ? t('planning.offRoad') : streetText(t, street)}
          </AppText>
          <AppText variant="small" tone="muted">
            {facts.join(' · ')}
          </AppText>
          <SeverityMix counts={street.countBySeverity} />
        </Column>
        {selectedHere > 0 && <Tag icon="check" tone="action" label={format.number(selectedHere)} />}
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {street.streetId !== null && street.defectCount > 1 && (
        <Button
          compact
          kind="tinted"
          icon="layers"
          label={t('planning.asJob')}
          onPress={() => router.push(`/jobs/new?streetId=${street.streetId}`)}
          style={styles.job}
          testID={`planning-job-${street.streetId}`}
        />
      )}
      {isUnfolded && <BacklogDefectRows streetId={street.streetId} {...selection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  job: { alignSelf: 'stretch', marginHorizontal: 14, marginBottom: 14 },
  mix: { height: 4, flexDirection: 'row-reverse', gap: 2, marginTop: space.xs },
  share: { borderRadius: radii.pill },
});
