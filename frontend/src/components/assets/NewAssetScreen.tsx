import { distanceM, toTimestamp, type LatLng } from '@road-inspect/domain';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  completeAssetSchema,
  NEW_ASSET_FORM,
  type AssetFields,
} from '@/src/application/assets/asset-forms';
import type { Draft } from '@/src/application/outbox/draft';
import { useFoundAssets } from '@/src/hooks/assets/use-asset';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useDraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useFormat } from '@/src/hooks/use-format';
import { DraftPage } from '../capture/DraftPage';
import { PinQuestion } from '../capture/PlaceQuestion';
import { Button, Notice, Page } from '../ui';
import { AssetFormFields, useAssetFormWords } from './AssetFormFields';

const TWIN_WITHIN_M = 10;

/** An asset that seems to be missing is often on the map a few metres off. */
function TwinWarning({ type, place }: { type: string; place: LatLng }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // Rounded to about 10 m, so that each GPS fix is not a new search.
  const near = { lat: Number(place.lat.toFixed(4)), lng: Number(place.lng.toFixed(4)) };
  const twin = useFoundAssets({ q: '', near }).data?.items.find(
    (asset) => asset.type === type && distanceM(asset, place) <= TWIN_WITHIN_M,
  );
  if (!twin) return null;
  return (
    <Notice
      tone="warning"
      message={t('assets.form.twin', { distance: format.distance(distanceM(twin, place)) })}
      testID="asset-twin"
    >
      <Button
        compact
        kind="tinted"
        label={t('map.panel.details')}
        onPress={() => router.push(`/assets/${twin.id}`)}
      />
    </Notice>
  );
}

function NewAssetForm({ draft }: { draft: Draft<'asset', AssetFields> }): ReactNode {
  const { t } = useTranslation();
  const { labels, messages } = useAssetFormWords();
  const form = useDraftForm(draft, { schema: completeAssetSchema, messages });
  const phase = useStore(draft.store, (state) => state.phase);
  const pin = useDraftPlace(draft);
  const { type, place } = form.values;

  if (phase === 'saved') return <Redirect href={`/assets/${draft.id}`} />;
  return (
    <DraftPage
      draft={draft}
      form={form}
      labels={labels}
      heading={{ title: t('assets.form.add') }}
      warning={
        <>
          <PinQuestion draft={draft} pin={pin} />
          {type && place ? <TwinWarning type={type} place={place} /> : null}
        </>
      }
      saveLabel={t('common.save')}
      onSave={({ place: { lat, lng }, ...fields }) =>
        form.save({ id: draft.id, ...fields, lat, lng, capturedAt: toTimestamp(draft.seenAt()) })
      }
      testID="new-asset"
      saveTestID="asset-save"
    >
      <AssetFormFields form={form} pin={pin} />
    </DraftPage>
  );
}

export function NewAssetScreen(): ReactNode {
  const draft = useDraft(NEW_ASSET_FORM);
  return draft ? <NewAssetForm key={draft.id} draft={draft} /> : <Page />;
}
