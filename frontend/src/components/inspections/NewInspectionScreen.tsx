import { INSPECTION_RESULTS, LIMITS, toTimestamp } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  completeInspectionSchema,
  defectFormAfter,
  inspectionForm,
  parseFormParams,
  type DefectDraft,
  type FormParams,
  type InspectionDraft,
} from '@/src/application/capture/capture-forms';
import { placeOfAsset, recordedPlace } from '@/src/application/capture/place';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useDraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useFieldWork } from '@/src/hooks/outbox/use-field-work';
import { useRoughPosition } from '@/src/hooks/use-position';
import { ChoiceTiles } from '../capture/ChoiceTiles';
import { DraftPage } from '../capture/DraftPage';
import { FormSwitch } from '../capture/FormSwitch';
import { PhotoField } from '../capture/PhotoField';
import { PlaceField } from '../capture/PlaceField';
import { AssetQuestion, PinQuestion } from '../capture/PlaceQuestion';
import { SeenAtNotice } from '../capture/SeenAtNotice';
import { Icon, Page, TextField } from '../ui';
import { InspectionSaved } from './InspectionSaved';
import { RESULT_LOOKS } from './ResultTag';
import { SubjectField } from './SubjectField';

const RESORT_AFTER_M = 15;

/** Opened from an asset, the form starts with that asset, once: the user may still change it. */
function useLinkedAsset(draft: InspectionDraft, assetId: string | undefined): void {
  const { data: asset } = useAsset(assetId ?? null, useRoughPosition(200));
  const isApplied = useRef(false);
  useEffect(() => {
    if (!asset || isApplied.current) return;
    isApplied.current = true;
    const { geometry: _geometry, ...subject } = asset;
    if (draft.store.getState().fields.subject === null) draft.autofill({ subject });
  }, [draft, asset]);
}

function InspectionForm({
  draft,
  params,
}: {
  draft: InspectionDraft;
  params: FormParams;
}): ReactNode {
  const { t } = useTranslation();
  const work = useFieldWork();
  const typeName = useAssetTypeName();
  const { fields, photos, phase } = useStore(draft.store);
  const { subject, result, notes } = fields;
  const asset = subject === 'free' ? null : subject;
  const place = asset ? placeOfAsset(asset) : fields.place;
  const pin = useDraftPlace(draft);
  const [offer, setOffer] = useState<DefectDraft | null>(null);
  const [isSent, setSent] = useState(false);
  const position = useRoughPosition(RESORT_AFTER_M);
  useLinkedAsset(draft, params.assetId);
  useEffect(() => work.outbox.onSent(({ id }) => id === draft.id && setSent(true)), [work, draft]);
  const form = useDraftForm(draft, {
    schema: completeInspectionSchema,
    messages: {
      subject: t('capture.inspection.subjectRequired'),
      result: t('capture.inspection.resultRequired'),
      photos: t('capture.photos.required'),
      place: t('capture.place.required'),
    },
  });

  // Opened from an asset, the route names the draft's subject, and so must change with it.
  function choose(chosen: typeof subject): void {
    form.set({ subject: chosen });
    if (params.assetId && chosen)
      router.setParams({ assetId: chosen === 'free' ? undefined : chosen.id, draftId: draft.id });
  }

  async function submit(): Promise<void> {
    if (!result || !place) return;
    const { id } = draft;
    const inspection = {
      id,
      assetId: asset?.id ?? null,
      result,
      notes,
      ...recordedPlace(place),
      capturedAt: toTimestamp(draft.seenAt()),
    };
    // The defect takes its copies first, since the inspection's photos are deleted once it is sent.
    await form.save(inspection, async () => {
      if (result === 'pass') return setOffer(null);
      const note = [asset && (asset.name || typeName(asset.type)), notes.trim()]
        .filter(Boolean)
        .join(': ');
      const defect = work.openDraft(defectFormAfter({ id, asset, place, note }));
      await defect.borrowPhotos(photos);
      defect.dateAt(draft.seenAt());
      setOffer(defect);
    });
  }

  if (phase === 'saved' && result)
    return (
      <InspectionSaved
        id={draft.id}
        asset={asset}
        result={result}
        photoCount={photos.length}
        isSent={isSent}
        offer={offer}
      />
    );
  return (
    <DraftPage
      draft={draft}
      form={form}
      labels={{
        subject: t('capture.inspection.subject'),
        result: t('capture.inspection.result'),
        photos: t('capture.photos.label'),
        place: t('capture.place.label'),
      }}
      heading={{ title: t('capture.inspection.title') }}
      barTrailing={!params.assetId && <FormSwitch current="inspection" point={params.point} />}
      warning={
        asset ? (
          <AssetQuestion draft={draft} pin={pin} asset={asset} onChange={() => choose(null)} />
        ) : (
          subject && <PinQuestion draft={draft} pin={pin} />
        )
      }
      saveLabel={t('capture.inspection.submit')}
      onSave={submit}
      testID="new-inspection"
      saveTestID="new-inspection-save"
    >
      <SubjectField
        subject={subject}
        near={params.point ?? position}
        onChange={choose}
        error={form.errorOf('subject')}
      />
      <ChoiceTiles
        label={t('capture.inspection.result')}
        tiles={INSPECTION_RESULTS.map((value) => ({
          value,
          label: t(`terms.inspectionResult.${value}`),
          tone: RESULT_LOOKS[value].tone,
          picture: () => (
            <Icon name={RESULT_LOOKS[value].icon} tone={RESULT_LOOKS[value].tone} size={24} />
          ),
        }))}
        {...form.field('result')}
        testID="new-inspection-result"
      />
      <PhotoField draft={draft} error={form.errorOf('photos')} />
      <SeenAtNotice draft={draft} />
      {subject === 'free' && <PlaceField pin={pin} error={form.errorOf('place')} />}
      <TextField
        multiline
        label={t('capture.inspection.notes')}
        placeholder={t('capture.inspection.notesPlaceholder')}
        maxLength={LIMITS.noteLength}
        {...form.text('notes')}
        testID="new-inspection-notes"
      />
    </DraftPage>
  );
}

export function NewInspectionScreen(): ReactNode {
  const params = parseFormParams(useLocalSearchParams());
  const draft = useDraft(inspectionForm(params));
  return draft ? <InspectionForm key={draft.id} draft={draft} params={params} /> : <Page />;
}
