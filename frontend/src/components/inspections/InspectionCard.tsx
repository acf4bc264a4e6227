import type { Inspection } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useFormat } from '@/src/hooks/use-format';
import { AssetRow } from './AssetRow';
import { UnsentBadge } from '../outbox/UnsentBadge';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AppText, Card, Column, LinkRow, Row } from '../ui';
import { ResultTag } from './ResultTag';

function SubjectRow({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation();
  const { assetId, assetName, assetType, roadName, lat, lng } = inspection;
  // An inspection that is not sent yet knows its asset by id alone.
  const { data: asset } = useAsset(assetType === null ? assetId : null, { lat, lng });
  const named = assetType === null ? asset : { name: assetName ?? '', type: assetType, roadName };
  if (named) return <AssetRow asset={named} onPress={() => router.push(`/assets/${assetId}`)} />;
  return (
    <LinkRow
      icon="map-pin"
      testID="inspection-place"
      title={t(assetId === null ? 'capture.inspection.free' : 'capture.inspection.subject')}
      hint={roadName ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
      onPress={() => router.dismissTo({ pathname: '/map', params: { lat, lng, marker: 'true' } })}
    />
  );
}

export function InspectionCard({
  inspection,
  showsSubject,
  children,
}: {
  inspection: Inspection;
  showsSubject?: boolean;
  /** Actions, at the bottom. */
  children?: ReactNode;
}): ReactNode {
  const format = useFormat();
  const { id, result, notes, photos, createdAt, createdByName } = inspection;
  return (
    <Card padding="none" testID="inspection-card">
      {showsSubject && <SubjectRow inspection={inspection} />}
      <Column gap={10} style={{ padding: 16, paddingTop: showsSubject ? 0 : 16 }}>
        <Row wrap>
          <ResultTag result={result} />
          <UnsentBadge id={id} />
        </Row>
        {notes ? <AppText selectable>{notes}</AppText> : null}
        <PhotoStrip photos={photos} />
        <AppText variant="small" tone="muted">
          {`${createdByName} · ${format.dateTime(createdAt)}`}
        </AppText>
        {children}
      </Column>
    </Card>
  );
}
