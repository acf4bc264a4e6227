import { DEFECT_TYPES, LIMITS, toTimestamp } from '@road-inspect/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  defectForm,
  parseFormParams,
  type DefectDraft,
  type FormParams,
} from '@/src/application/capture-forms';
import { recordedPlace } from '@/src/application/place';
import { useDraft, useSaveDraft } from '@/src/hooks/use-draft';
import { useLikelyDuplicate } from '@/src/hooks/use-likely-duplicate';
import { useSession } from '@/src/hooks/use-session';
import { RoleGate } from '../shell/RoleGate';
import { Page, TextField } from '../ui';
import { ChoiceTiles } from './ChoiceTiles';
import { DefectTypeGlyph } from './DefectTypeGlyph';
import { DraftNotice } from './DraftNotice';
import { DuplicateWarning } from './DuplicateWarning';
import { FormSwitch } from './FormSwitch';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { SaveFooter } from './SaveFooter';
import { SeverityTiles } from './SeverityTiles';
import { useRequiredFields } from './use-required-fields';

function DefectForm({ draft, params }: { draft: DefectDraft; params: FormParams }): ReactNode {
  const { t } = useTranslation();
  const { now } = useSession();
  const { fields, photos, isTouched, phase } = useStore(draft.store);
  const { type, severity, note, place } = fields;
  const [isResumed] = useState(isTouched);
  const save = useSaveDraft(draft);
  const duplicate = useLikelyDuplicate(draft.id, type, place);
  const required = useRequiredFields({
    photos: {
      isMissing: photos.length === 0,
      label: t('capture.photos.label'),
      error: t('capture.photos.required'),
    },
    type: {
      isMissing: !type,
      label: t('capture.defect.type'),
      error: t('capture.defect.typeRequired'),
    },
    severity: {
      isMissing: !severity,
      label: t('common.severity'),
      error: t('capture.defect.severityRequired'),
    },
    place: {
      isMissing: !place,
      label: t('capture.place.label'),
      error: t('capture.place.required'),
    },
  });

  function submit(): void {
    if (photos.length === 0 || !type || !severity || !place) return required.complain();
    const report = {
      id: draft.id,
      type,
      severity,
      note,
      ...recordedPlace(place),
      capturedAt: toTimestamp(now()),
    };
    void save.run(report);
  }

  if (phase === 'saved') return <Redirect href={`/defects/${draft.id}`} />;
  return (
    <Page
      testID="new-defect"
      heading={{ title: t('capture.defect.title') }}
      barTrailing={!params.inspectionId && <FormSwitch current="defect" point={params.point} />}
      scrollRef={required.scrollRef}
      footer={
        <>
          {duplicate && <DuplicateWarning duplicate={duplicate} />}
          <SaveFooter
            draft={draft}
            save={save}
            obstacle={required.obstacle}
            label={t(duplicate ? 'capture.duplicate.fileAnyway' : 'capture.defect.save')}
            onPress={submit}
            testID="new-defect-save"
          />
        </>
      }
    >
      <DraftNotice draft={draft} isPrefilled={params.inspectionId !== undefined} />
      <PhotoField draft={draft} error={required.errorOf('photos')} />
      <ChoiceTiles
        label={t('capture.defect.type')}
        error={required.errorOf('type')}
        tiles={DEFECT_TYPES.map((value) => ({
          value,
          label: t(`terms.defectType.${value}`),
          picture: (colour) => <DefectTypeGlyph type={value} colour={colour} />,
        }))}
        value={type}
        onChange={(chosen) => draft.edit({ type: chosen })}
        testID="new-defect-type"
      />
      <SeverityTiles
        error={required.errorOf('severity')}
        value={severity}
        onChange={(chosen) => draft.edit({ severity: chosen })}
        testID="new-defect-severity"
      />
      <PlaceField draft={draft} isResumed={isResumed} error={required.errorOf('place')} />
      <TextField
        multiline
        label={t('capture.defect.note')}
        placeholder={t('capture.defect.notePlaceholder')}
        maxLength={LIMITS.noteLength}
        value={note}
        onChangeText={(text) => draft.edit({ note: text })}
        testID="new-defect-note"
      />
    </Page>
  );
}

export function NewDefectScreen(): ReactNode {
  const params = parseFormParams(useLocalSearchParams());
  const draft = useDraft(defectForm(params));
  return (
    <RoleGate action="report_defect">
      {draft ? <DefectForm key={draft.id} draft={draft} params={params} /> : <Page>{null}</Page>}
    </RoleGate>
  );
}
