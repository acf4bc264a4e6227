import { isMovable, toTimestamp, type Asset } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  completeCorrectionSchema,
  correctedFacts,
  correctionForm,
  type CorrectionFields,
} from '@/src/application/assets/asset-forms';
import type { Draft } from '@/src/application/outbox/draft';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useDraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useRoughPosition } from '@/src/hooks/use-position';
import { DraftPage } from '../capture/DraftPage';
import { Page, WaitingPage } from '../ui';
import { AssetFormFields, useAssetFormWords } from './AssetFormFields';

function CorrectionForm({
  asset,
  draft,
}: {
  asset: Asset;
  draft: Draft<'asset_correction', CorrectionFields>;
}): ReactNode {
  const { t } = useTranslation();
  const typeName = useAssetTypeName();
  const { labels, messages } = useAssetFormWords();
  const pin = useDraftPlace(draft);
  const form = useDraftForm(draft, {
    schema: completeCorrectionSchema,
    messages: { ...messages, seen: t('assets.form.unchanged') },
  });

  async function save(fields: Parameters<typeof correctedFacts>[0]): Promise<void> {
    const correction = {
      id: draft.id,
      assetId: asset.id,
      ...correctedFacts(fields),
      note: fields.note,
      capturedAt: toTimestamp(draft.seenAt()),
    };
    if (await form.save(correction)) router.dismissTo(`/assets/${asset.id}`);
  }

  return (
    <DraftPage
      draft={draft}
      form={form}
      labels={labels}
      heading={{ title: t('assets.form.correct'), subtitle: asset.name || typeName(asset.type) }}
      saveLabel={t('common.save')}
      onSave={save}
      testID="correct-asset"
      saveTestID="asset-save"
    >
      <AssetFormFields form={form} pin={isMovable(asset) ? pin : null} />
    </DraftPage>
  );
}

function DraftedCorrection({ asset }: { asset: Asset }): ReactNode {
  const draft = useDraft(correctionForm(asset));
  return draft ? <CorrectionForm key={draft.id} asset={asset} draft={draft} /> : <Page />;
}

export function CorrectAssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAsset(id, useRoughPosition(200));
  return query.data ? <DraftedCorrection asset={query.data} /> : <WaitingPage query={query} />;
}
