import { networkSearchRules, type Asset, type LatLng } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unsentAssets } from '@/src/application/assets/unsent-assets';
import type { ChosenAsset } from '@/src/application/capture/capture-forms';
import { newestById } from '@/src/application/live/versions';
import { useFoundAssets } from '@/src/hooks/assets/use-asset';
import { useUploads } from '@/src/hooks/outbox/use-field-work';
import { useAccount } from '@/src/hooks/use-session';
import { AppText, Button, Card, Field, LinkRow, Row } from '../ui';
import { AssetRow } from './AssetRow';
import { AssetSearchSheet } from './AssetSearchSheet';

const SUGGESTED_ASSETS = 3;

interface SubjectFieldProps {
  subject: ChosenAsset | 'free' | null;
  near: LatLng | null;
  onChange: (subject: ChosenAsset | 'free' | null) => void;
  error: string | undefined;
}

function SubjectChoices({
  near,
  onChange,
}: Pick<SubjectFieldProps, 'near' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const [isSearching, setSearching] = useState(false);
  const { data } = useFoundAssets({ q: '', near });
  const added = unsentAssets(useUploads(), useAccount().user.orgId);
  // With no position, the first three by name would be no suggestion at all.
  const nearest = near
    ? [...newestById([...added, ...(data?.items ?? [])]).values()]
        .sort(networkSearchRules(near).compare)
        .slice(0, SUGGESTED_ASSETS)
    : [];
  const choose = ({ geometry: _geometry, ...asset }: Asset): void => onChange(asset);

  return (
    <>
      <Row wrap>
        <Button
          kind="tinted"
          tone="text"
          icon="search"
          label={t('capture.inspection.search')}
          onPress={() => setSearching(true)}
          style={{ flexGrow: 1 }}
          testID="subject-search"
        />
        <Button
          kind="tinted"
          icon="map-pin"
          label={t('capture.inspection.free')}
          onPress={() => onChange('free')}
          style={{ flexGrow: 1 }}
          testID="subject-free"
        />
      </Row>
      {nearest.length > 0 && (
        <Card padding="none">
          {nearest.map((asset, index) => (
            <AssetRow
              key={asset.id}
              asset={asset}
              from={near}
              onPress={() => choose(asset)}
              testID={`subject-nearest-${index}`}
            />
          ))}
        </Card>
      )}
      {isSearching && (
        <AssetSearchSheet near={near} onChoose={choose} onClose={() => setSearching(false)} />
      )}
    </>
  );
}

/** What is inspected: one of the nearest assets, any other by search, or a free location. */
export function SubjectField({ subject, near, onChange, error }: SubjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const change = {
    onPress: () => onChange(null),
    testID: 'subject-change',
    trailing: (
      <AppText variant="label" tone="action">
        {t('capture.inspection.change')}
      </AppText>
    ),
  };
  return (
    <Field label={t('capture.inspection.subject')} error={error}>
      {subject === null ? (
        <SubjectChoices near={near} onChange={onChange} />
      ) : (
        <Card padding="none">
          {subject === 'free' ? (
            <LinkRow
              icon="map-pin"
              title={t('capture.inspection.free')}
              hint={t('capture.inspection.freeHint')}
              {...change}
            />
          ) : (
            <AssetRow asset={subject} {...change} />
          )}
        </Card>
      )}
    </Field>
  );
}
