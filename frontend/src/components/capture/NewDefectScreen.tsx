import { LIMITS, toTimestamp } from '@road-inspect/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  completeDefectSchema,
  defectForm,
  parseFormParams,
  type DefectDraft,
  type FormParams,
} from '@/src/application/capture/capture-forms';
import { recordedPlace } from '@/src/application/capture/place';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useDraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useLikelyDuplicate } from '@/src/hooks/capture/use-likely-duplicate';
import { useAddToKnownDefect } from '@/src/hooks/defects/use-add-to-known-defect';
import { Page, TextField } from '../ui';
import { DraftPage } from './DraftPage';
import { DuplicateWarning } from './DuplicateWarning';
import { FormSwitch } from './FormSwitch';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { PinQuestion } from './PlaceQuestion';
import { SeenAtNotice } from './SeenAtNotice';
import { SeverityTiles } from './SeverityTiles';
import { TypeTiles } from './TypeTiles';

function DefectForm({ draft, params }: { draft: DefectDraft; params: FormParams }): ReactNode {
  const { t } = useTranslation();
  const { phase } = useStore(draft.store);
  const pin = useDraftPlace(draft);
  const form = useDraftForm(draft, {
    schema: completeDefectSchema,
    messages: {
      photos: t('capture.photos.required'),
      type: t('capture.defect.typeRequired'),
      severity: t('capture.defect.severityRequired'),
      place: t('capture.place.required'),
    },
  });
  const duplicate = useLikelyDuplicate(draft.id, form.values.type, form.values.place);

  const { addTo, savedId } = useAddToKnownDefect(draft);

  if (phase === 'saved') return <Redirect href={`/defects/${savedId()}`} />;
  return (
    <DraftPage
      draft={draft}
      form={form}
      labels={{
        photos: t('capture.photos.label'),
        type: t('capture.defect.type'),
        severity: t('common.severity'),
        place: t('capture.place.label'),
      }}
      heading={{ title: t('capture.defect.title') }}
      barTrailing={!params.inspectionId && <FormSwitch current="defect" point={params.point} />}
      isPrefilled={params.inspectionId !== undefined}
      warning={
        <>
          <PinQuestion draft={draft} pin={pin} />
          {duplicate && <DuplicateWarning duplicate={duplicate} onSame={addTo} />}
        </>
      }
      saveLabel={t(duplicate ? 'capture.duplicate.fileAnyway' : 'capture.defect.save')}
      onSave={({ type, severity, note, place }) =>
        form.save({
          id: draft.id,
          type,
          severity,
          note,
          ...recordedPlace(place),
          assetId: form.values.assetId,
          inspectionId: form.values.inspectionId,
          capturedAt: toTimestamp(draft.seenAt()),
        })
      }
      testID="new-defect"
      saveTestID="new-defect-save"
    >
      <PhotoField draft={draft} error={form.errorOf('photos')} />
      <SeenAtNotice draft={draft} />
      <TypeTiles {...form.field('type')} testID="new-defect-type" />
      <SeverityTiles {...form.field('severity')} testID="new-defect-severity" />
      <PlaceField pin={pin} error={form.errorOf('place')} />
      <TextField
        multiline
        label={t('capture.defect.note')}
        placeholder={t('capture.defect.notePlaceholder')}
        maxLength={LIMITS.noteLength}
        {...form.text('note')}
        testID="new-defect-note"
      />
    </DraftPage>
  );
}

export function NewDefectScreen(): ReactNode {
  const params = parseFormParams(useLocalSearchParams());
  const draft = useDraft(defectForm(params));
  return draft ? <DefectForm key={draft.id} draft={draft} params={params} /> : <Page />;
}
