import type { Language } from '@road-inspect/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline, useSession } from '@/src/hooks/use-session';
import { sharePdf } from '@/src/services/pdf-export';
import { Button, ErrorNotice } from '../../ui';

/** Has the server print all that is known of a defect, and hands the PDF to the phone's share sheet. */
export function RecordButton({ id }: { id: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { api, cacheFiles } = useSession();
  const online = useOnline();
  const sharing = useMutation({
    async mutationFn() {
      const { fileUrl, fileName: name } = await api.createDefectRecord({
        id,
        language: i18n.language as Language,
      });
      const folder = cacheFiles.folder('defect-records', 'purgeable');
      await folder.download(name, api.mediaUrl(fileUrl));
      const uri = await folder.uriOf(name);
      if (uri === null) throw new Error('The record was not stored');
      await sharePdf({ uri, name });
    },
  });
  return (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        kind="tinted"
        icon="file-text"
        label={t('defects.record')}
        status={sharing.isPending ? 'pending' : 'idle'}
        disabled={!online}
        onPress={() => sharing.mutate()}
        testID="defect-record"
      />
    </>
  );
}
