import { defectNumberText, LIMITS, toTimestamp, type Defect } from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  completeUpdateSchema,
  formChoiceSchema,
  updateForm,
  updateOf,
  type FormChoice,
  type UpdateDraft,
} from '@/src/application/defects/update-form';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useDefect } from '@/src/hooks/defects/use-defect';
import { useUpdatedDefect } from '@/src/hooks/defects/use-defect-updates';
import { DraftPage } from '../../capture/DraftPage';
import { PhotoField } from '../../capture/PhotoField';
import { SeenAtNotice } from '../../capture/SeenAtNotice';
import { SeverityTiles } from '../../capture/SeverityTiles';
import { TypeTiles } from '../../capture/TypeTiles';
import { PinPicker } from '../../map/PinPicker';
import { AppText, Card, Field, goBack, Notice, Page, QueryFallback, TextField } from '../../ui';
import { DefectSummary } from '../DefectCard';
import { KeptDefectField } from './KeptDefectField';

interface UpdateFormProps {
  defect: Defect;
  choice: FormChoice;
  draft: UpdateDraft;
}

function UpdateForm({ defect, choice, draft }: UpdateFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm(draft, {
    schema: completeUpdateSchema(choice),
    messages: {
      type: t('defects.update.nothingChanged'),
      duplicateOf: t('defects.update.keepRequired'),
    },
  });
  const { type, severity, place, duplicateOf } = form.values;
  const withdraws = choice !== 'confirm' && choice !== 'correct';
  const unlessSame = <Value,>(value: Value, present: Value): Value | null =>
    value === present ? null : value;

  return (
    <DraftPage
      draft={draft}
      form={form}
      labels={{}}
      heading={{
        eyebrow: defectNumberText(defect.number),
        title: t(`defects.update.choice.${choice}`),
      }}
      warning={
        withdraws &&
        defect.openWorkOrderId !== null && (
          <Notice tone="warning" icon="tool" message={t('defects.update.hasOrder')} />
        )
      }
      saveLabel={t(withdraws ? 'defects.update.withdraw' : 'defects.update.save')}
      onSave={async (fields) => {
        const about = {
          id: draft.id,
          defectId: defect.id,
          capturedAt: toTimestamp(draft.seenAt()),
        };
        if (await form.save({ ...about, ...updateOf(choice, fields) })) goBack();
      }}
      testID="update-defect"
      saveTestID="update-save"
    >
      {choice === 'correct' ? (
        <>
          <TypeTiles
            value={type ?? defect.type}
            onChange={(value) => draft.edit({ type: unlessSame(value, defect.type) })}
            testID="update-type"
          />
          <SeverityTiles
            value={severity ?? defect.severity}
            onChange={(value) => draft.edit({ severity: unlessSame(value, defect.severity) })}
            testID="update-severity"
          />
          <Field label={t('capture.place.label')}>
            <PinPicker
              value={place ?? defect}
              onChange={({ lat, lng }) => draft.edit({ place: { lat, lng } })}
              height={220}
            />
            <AppText variant="small" tone="muted">
              {t('capture.place.dragHint')}
            </AppText>
          </Field>
        </>
      ) : (
        <Card padding="row">
          <DefectSummary defect={defect} photoSize={88} />
        </Card>
      )}
      {choice === 'duplicate' && (
        <KeptDefectField
          defect={defect}
          value={duplicateOf}
          onChange={(id) => draft.edit({ duplicateOf: id })}
        />
      )}
      {(choice === 'confirm' || choice === 'gone') && (
        <>
          <PhotoField draft={draft} />
          <SeenAtNotice draft={draft} />
        </>
      )}
      <TextField
        multiline
        label={t('capture.defect.note')}
        maxLength={LIMITS.noteLength}
        {...form.text('note')}
        testID="update-note"
      />
      {withdraws && (
        <AppText variant="small" tone="muted">
          {t('defects.update.withdraws')}
        </AppText>
      )}
    </DraftPage>
  );
}

export function UpdateScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; choice?: string }>();
  const choice = formChoiceSchema.catch('confirm').parse(params.choice);
  const { defect: stored, query } = useDefect(params.id);
  const defect = useUpdatedDefect(stored)?.defect;
  const draft = useDraft(updateForm(params.id, choice));
  if (defect && draft)
    return <UpdateForm key={draft.id} defect={defect} choice={choice} draft={draft} />;
  return <Page>{!defect && <QueryFallback query={query} />}</Page>;
}
