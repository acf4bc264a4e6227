import type { Inspection } from '@road-inspect/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defectFormAfter } from '@/src/application/capture/capture-forms';
import { lendPhotos } from '@/src/application/inspections/lend-photos';
import { logged } from '@/src/application/log';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFieldWork } from '@/src/hooks/outbox/use-field-work';
import { useMay, useSession } from '@/src/hooks/use-session';
import { Button } from '../ui';

/** Opens a defect with an inspection's asset, place, notes and photos. Nothing for a pass. */
export function ReportDefectButton({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const work = useFieldWork();
  const typeName = useAssetTypeName();
  const { id, assetId, assetType, assetName, lat, lng, accuracyM, placedByHand, notes } =
    inspection;
  // An inspection that is not sent yet knows its asset by id alone.
  const known = useAsset(assetType === null ? assetId : null, { lat, lng }).data;
  if (!useMay('report_defect') || inspection.result === 'pass') return null;

  function report(): void {
    const asset = assetId === null ? null : { id: assetId, type: assetType ?? known?.type ?? '' };
    const name = asset && ((assetName ?? known?.name) || typeName(asset.type));
    const place = { lat, lng, accuracyM, placedByHand, fixedAt: null };
    const draft = work.openDraft(
      defectFormAfter({ id, asset, place, note: [name, notes].filter(Boolean).join(': ') }),
    );
    if (!draft.store.getState().isTouched) {
      draft.edit({});
      lendPhotos(session, inspection, draft).catch(logged("copy an inspection's photos"));
    }
    router.push(draft.form.href as Href);
  }

  return (
    <Button
      compact
      kind="tinted"
      icon="alert-triangle"
      label={t('capture.inspection.reportDefect')}
      onPress={report}
      testID="inspection-card-defect"
    />
  );
}
