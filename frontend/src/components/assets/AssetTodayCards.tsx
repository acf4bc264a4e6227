import { compareInspections, distanceM, type Inspection, type Today } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useUnsent } from '@/src/hooks/outbox/use-field-work';
import { useRoughPosition } from '@/src/hooks/use-position';
import { placeBeside } from '@/src/i18n/place-text';
import { space } from '@/src/theme';
import { AssetRow } from '../inspections/AssetRow';
import { ResultTag } from '../inspections/ResultTag';
import { AssetIcon } from '../map/MapIcon';
import { AppText, Column, Icon, IconDisc, Row, TaskCard, Touchable } from '../ui';

const FAULTS_ON_THE_CARD = 3;
const PLANNING = '/planning?view=assets';

function FaultRow({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation();
  const typeName = useAssetTypeName();
  const { id, assetId, assetName, assetType, roadName, result, notes } = inspection;
  const name = assetName || (assetType ? typeName(assetType) : t('capture.inspection.free'));
  return (
    <Touchable
      onPress={() => router.push(assetId ? `/assets/${assetId}` : PLANNING)}
      style={styles.failed}
      testID={`today-failed-${assetId ?? id}`}
    >
      {assetType ? <AssetIcon type={assetType} size={40} /> : <IconDisc name="map-pin" size={40} />}
      <Column fill gap={4}>
        <AppText variant="strong">
          {[name, placeBeside(t, name, { roadName })].filter(Boolean).join(' · ')}
        </AppText>
        {notes ? (
          <AppText variant="small" tone="secondary" numberOfLines={2}>
            {notes}
          </AppText>
        ) : null}
        <Row>
          <ResultTag result={result} />
        </Row>
      </Column>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

// A briefing that 1.0.0 stored has no assets.

export function FailedAssetsCard({ today }: { today: Partial<Today> }): ReactNode {
  const { t } = useTranslation();
  const { failed, failedPlaces } = today.assets ?? {};
  const count = (failed?.count ?? 0) + (failedPlaces?.count ?? 0);
  if (count === 0) return null;
  const faults = [
    ...(failed?.items.map(({ inspection }) => inspection) ?? []),
    ...(failedPlaces?.items ?? []),
  ]
    .sort(
      (a, b) =>
        Number(b.result === 'fail') - Number(a.result === 'fail') || compareInspections(a, b),
    )
    .slice(0, FAULTS_ON_THE_CARD);
  const hasFailure = faults[0]?.result === 'fail';
  return (
    <TaskCard
      icon="x-octagon"
      tone={hasFailure ? 'danger' : 'warning'}
      isPressing={hasFailure}
      eyebrow={t('assets.today.failedEyebrow')}
      title={t('assets.today.failed', { count })}
      action={{ label: t('planning.open'), onPress: () => router.push(PLANNING) }}
      testID="today-failed-assets"
    >
      <View>
        {faults.map((inspection) => (
          <FaultRow key={inspection.id} inspection={inspection} />
        ))}
      </View>
    </TaskCard>
  );
}

export function DueAssetsCard({ today }: { today: Partial<Today> }): ReactNode {
  const { t } = useTranslation();
  const position = useRoughPosition(25);
  const inspected = useUnsent('inspection').map(({ payload }) => payload.assetId);
  const due = today.assets?.due;
  if (!due?.count) return null;
  const assets = due.items.filter(({ id }) => !inspected.includes(id));
  if (position) assets.sort((a, b) => distanceM(position, a) - distanceM(position, b));
  const [first] = assets;
  return (
    <TaskCard
      icon="clock"
      tone="info"
      eyebrow={t('assets.eyebrow')}
      title={t('assets.today.due', { count: due.count - due.items.length + assets.length })}
      hint={position ? t('assets.today.nearestFirst') : undefined}
      action={
        first && {
          label: t('assets.today.showOnMap'),
          onPress: () =>
            router.navigate({
              pathname: '/map',
              params: { lat: first.lat, lng: first.lng, assetId: first.id },
            }),
        }
      }
      testID="today-due-assets"
    >
      <View style={styles.rows}>
        {assets.map((asset) => (
          <AssetRow
            key={asset.id}
            asset={asset}
            from={position}
            onPress={() => router.push(`/assets/${asset.id}`)}
            testID={`today-due-${asset.id}`}
          />
        ))}
      </View>
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.md },
  failed: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
});
