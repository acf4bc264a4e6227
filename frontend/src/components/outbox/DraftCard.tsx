import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hrefOfDraft, type StoredDraft } from '@/src/application/outbox/stored-work';
import { useConfirmedDiscard } from '@/src/hooks/outbox/use-confirmed-discard';
import { useFieldWork } from '@/src/hooks/outbox/use-field-work';
import { AppText, Button, Card } from '../ui';
import { useDraftWords } from './draft-words';
import { LocalThumbnails } from './LocalThumbnails';
import { WorkHeading } from './WorkHeading';

export function DraftCard({ draft }: { draft: StoredDraft }): ReactNode {
  const { t } = useTranslation();
  const work = useFieldWork();
  const confirmDiscard = useConfirmedDiscard();
  const { title, note } = useDraftWords(draft);
  return (
    <Card padding="row" style={{ gap: 12 }} testID="outbox-draft">
      <WorkHeading
        work={draft}
        title={title}
        onDiscard={() => void confirmDiscard('draft', () => work.discardDraft(draft))}
      />
      {note ? (
        <AppText variant="small" tone="secondary" numberOfLines={2}>
          {note}
        </AppText>
      ) : null}
      <LocalThumbnails names={draft.localPhotoPaths} />
      <Button
        kind="tinted"
        icon="edit-3"
        label={t('outbox.continue')}
        onPress={() => router.push(hrefOfDraft(draft) as Href)}
        testID="outbox-continue"
      />
    </Card>
  );
}
