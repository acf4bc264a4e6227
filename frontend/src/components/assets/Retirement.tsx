import { LIMITS } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assetRecords } from '@/src/application/assets/asset-records';
import { useApiMutation, type ApiMutation } from '@/src/hooks/use-api-mutation';
import { useFormat } from '@/src/hooks/use-format';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { useMay, useSession } from '@/src/hooks/use-session';
import { AppText, Button, ErrorNotice, IconButton, Notice, Sheet, TextField } from '../ui';

function useRetirement<Name extends 'retireAsset' | 'restoreAsset'>(name: Name): ApiMutation<Name> {
  const assets = assetRecords(useSession());
  return useApiMutation(name, { onSuccess: (asset) => assets.accept([asset]) });
}

function RetireSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const retire = useRetirement('retireAsset');
  const send = useLastingSave(retire, { onSaved: onClose });
  const [note, setNote] = useState('');
  const label = t('assets.retire.action');
  const footer = (
    <>
      <ErrorNotice error={retire.error} />
      <Button
        kind="tinted"
        tone="danger"
        icon="archive"
        label={label}
        status={retire.status}
        onPress={() => send({ id, note })}
        testID="asset-retire-save"
      />
    </>
  );
  return (
    <Sheet isOpen title={label} onClose={onClose} footer={footer}>
      <AppText tone="secondary">{t('assets.retire.hint')}</AppText>
      <TextField
        multiline
        label={t('capture.defect.note')}
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
        testID="asset-retire-note"
      />
    </Sheet>
  );
}

export function RetireButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  if (!useMay('retire_asset')) return null;
  return (
    <>
      <IconButton
        icon="archive"
        label={t('assets.retire.action')}
        onPress={() => setAsking(true)}
        testID="asset-retire"
      />
      {isAsking && <RetireSheet id={id} onClose={() => setAsking(false)} />}
    </>
  );
}

export function RetiredNotice({ id, retiredAt }: { id: string; retiredAt: string }): ReactNode {
  const { t } = useTranslation();
  const restore = useRetirement('restoreAsset');
  const mayRestore = useMay('retire_asset');
  return (
    <>
      <Notice
        tone="warning"
        icon="archive"
        message={t('assets.retire.notice', { date: useFormat().date(retiredAt) })}
        testID="asset-retired"
      >
        {mayRestore && (
          <Button
            compact
            kind="tinted"
            label={t('assets.retire.restore')}
            status={restore.status}
            onPress={() => restore.mutate({ id })}
            testID="asset-restore"
          />
        )}
      </Notice>
      <ErrorNotice error={restore.error} />
    </>
  );
}
