import { distanceM, isOpenDefect, type Asset, type LatLng } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetHistory } from '@/src/hooks/assets/use-asset-history';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { awayText } from '@/src/hooks/defects/use-defect-words';
import { useUploads } from '@/src/hooks/outbox/use-field-work';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useMay } from '@/src/hooks/use-session';
import { placeBeside } from '@/src/i18n/place-text';
import { CreateOrderButton } from '../inspections/CreateOrderButton';
import { DueTag } from '../inspections/DueTag';
import { ResultTag } from '../inspections/ResultTag';
import { AssetIcon } from '../map/MapIcon';
import { MiniMap } from '../map/MiniMap';
import { PlaceActions } from '../map/PlaceActions';
import { UnsentNotice } from '../outbox/UnsentNotice';
import {
  AppText,
  Button,
  Capitals,
  EmptyNotice,
  IconButton,
  ListPage,
  Notice,
  Row,
  WaitingPage,
} from '../ui';
import { AssetEventCard } from './AssetEventCard';
import { AssetProperties } from './AssetProperties';
import { RetireButton, RetiredNotice } from './Retirement';

function AssetDetail({ asset, position }: { asset: Asset; position: LatLng | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const mayInspect = useMay('inspect_asset');
  const typeName = useAssetTypeName()(asset.type);
  const { id, name, lat, lng, geometry, retiredAt } = asset;
  const { query, events, detail } = useAssetHistory(id);
  const mayEdit = useMay('edit_asset');
  const mayOrder = useMay('manage_work_order');
  const unsent = useUploads().findLast(({ kind, payload }) =>
    kind === 'asset' ? payload.id === id : kind === 'asset_correction' && payload.assetId === id,
  );
  // The list also knows of an inspection that has not been sent.
  const latest = events?.find((event) => event.kind === 'inspection')?.record ?? {
    result: asset.lastResult,
    createdAt: asset.lastInspectedAt,
  };
  const awaitsAction =
    detail?.awaitsAction &&
    latest.result !== 'pass' &&
    !events?.some(({ kind, record }) => kind === 'defect' && record.version === 0);
  const hasOpenDefect = events?.some(
    ({ kind, record }) => kind === 'defect' && isOpenDefect(record),
  );
  const leadsToOrder = mayOrder && (awaitsAction || !mayInspect);
  const away = position && awayText(t, format, distanceM(position, asset));

  return (
    <ListPage
      testID="asset"
      heading={{
        eyebrow: name ? typeName : t('capture.inspection.subject'),
        title: name || typeName,
        subtitle: [placeBeside(t, asset.name, asset), away].filter(Boolean).join(' · '),
        trailing: <AssetIcon type={asset.type} size={48} />,
      }}
      query={query}
      items={events}
      keyOf={({ kind, record }) => `${kind}/${record.id}`}
      renderItem={(event) => (
        <AssetEventCard
          event={event}
          offersDefect={event.record === latest && !retiredAt && (awaitsAction || !hasOpenDefect)}
        />
      )}
      barTrailing={
        !retiredAt && (
          <Row>
            {asset.version > 0 && <RetireButton id={id} />}
            {mayEdit && (
              <IconButton
                icon="edit-2"
                label={t('assets.form.correct')}
                onPress={() => router.push(`/assets/${id}/edit`)}
                testID="asset-edit"
              />
            )}
          </Row>
        )
      }
      controls={
        <>
          {retiredAt ? <RetiredNotice id={id} retiredAt={retiredAt} /> : null}
          {unsent && <UnsentNotice id={unsent.id} />}
          <Row wrap testID="asset-latest">
            {latest.result && <ResultTag result={latest.result} />}
            <DueTag asset={{ ...asset, lastInspectedAt: latest.createdAt }} />
            <AppText variant="small" tone="secondary">
              {latest.createdAt
                ? t('assets.inspectedAgo', { ago: format.ago(latest.createdAt, now) })
                : t('assets.neverInspected')}
            </AppText>
          </Row>
          {awaitsAction && (
            <Notice
              tone="warning"
              icon="alert-triangle"
              message={t('assets.awaitsAction')}
              testID="asset-awaits"
            />
          )}
          <MiniMap
            point={asset}
            geometry={geometry}
            height={160}
            onPress={() =>
              router.dismissTo({ pathname: '/map', params: { lat, lng, assetId: id } })
            }
          />
          <PlaceActions
            place={asset}
            title={[typeName, name, asset.externalId].filter(Boolean).join(' · ')}
          />
          <AssetProperties asset={asset} properties={detail?.properties} />
          <Capitals role="heading" aria-level={2} style={{ paddingTop: 8 }}>
            {t('assets.history')}
          </Capitals>
        </>
      }
      empty={
        <EmptyNotice
          icon="clipboard"
          title={t('assets.noInspections')}
          hint={t('assets.noInspectionsHint')}
        />
      }
      footer={
        !retiredAt && (
          <Row style={styles.actions}>
            {asset.version > 0 && (
              <CreateOrderButton
                assetId={id}
                kind={leadsToOrder ? 'main' : 'tinted'}
                style={styles.action}
              />
            )}
            {mayInspect && (
              <Button
                kind={leadsToOrder ? 'tinted' : 'main'}
                icon={mayOrder ? undefined : 'clipboard'}
                label={t(mayOrder ? 'assets.inspectShort' : 'assets.inspect')}
                onPress={() =>
                  router.push({ pathname: '/inspections/new', params: { assetId: id } })
                }
                style={styles.action}
                testID="asset-inspect"
              />
            )}
          </Row>
        )
      }
    />
  );
}

export function AssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const position = useRoughPosition(10);
  const query = useAsset(id, position);
  if (query.data) return <AssetDetail asset={query.data} position={position} />;
  return <WaitingPage query={query} />;
}

const styles = StyleSheet.create({ actions: { alignItems: 'stretch' }, action: { flex: 1 } });
