import { LIMITS } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetFields } from '@/src/application/assets/asset-forms';
import type { DraftPlace } from '@/src/hooks/capture/use-draft-place';
import type { Form } from '@/src/hooks/use-form';
import { PlaceField } from '../capture/PlaceField';
import { TextField } from '../ui';
import { AssetTypeField } from './AssetTypeField';

type FieldWords = Record<'type' | 'place', string>;

/** What the two asset forms call their required fields, and say when one is missing. */
export function useAssetFormWords(): { labels: FieldWords; messages: FieldWords } {
  const { t } = useTranslation();
  return {
    labels: { type: t('capture.defect.type'), place: t('capture.place.label') },
    messages: { type: t('assets.form.typeRequired'), place: t('capture.place.required') },
  };
}

interface AssetFormFieldsProps {
  form: Pick<Form<AssetFields>, 'values' | 'set' | 'text' | 'errorOf'>;
  pin: DraftPlace | null;
}

export function AssetFormFields({ form, pin }: AssetFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AssetTypeField
        value={form.values.type}
        onChange={(type) => form.set({ type })}
        error={form.errorOf('type')}
      />
      <TextField
        label={t('assets.form.name')}
        maxLength={LIMITS.titleLength}
        {...form.text('name')}
        testID="asset-name"
      />
      {pin && <PlaceField pin={pin} error={form.errorOf('place')} />}
      <TextField
        multiline
        label={t('capture.defect.note')}
        maxLength={LIMITS.noteLength}
        {...form.text('note')}
        testID="asset-note"
      />
    </>
  );
}
