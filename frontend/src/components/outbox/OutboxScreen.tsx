import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type {
  PendingUpload,
  StoredDraft,
  UnreadableWork,
} from '@/src/application/outbox/stored-work';
import { useFieldWork, useUploads } from '@/src/hooks/outbox/use-field-work';
import { space } from '@/src/theme';
import { EmptyNotice, Button, Capitals, ListPage, Notice } from '../ui';
import { DraftCard } from './DraftCard';
import { UnreadableCard } from './UnreadableCard';
import { UploadCard } from './UploadCard';

type SectionName = 'failed' | 'waiting' | 'drafts' | 'unreadable';
type OutboxRow =
  | { id: SectionName; stage: 'heading' }
  | PendingUpload
  | StoredDraft
  | (UnreadableWork & { stage: 'unreadable' });

function section(id: SectionName, rows: readonly OutboxRow[]): OutboxRow[] {
  return rows.length === 0 ? [] : [{ id, stage: 'heading' }, ...rows];
}

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const work = useFieldWork();
  const { status, drafts, unreadable } = useStore(work.store);
  const uploads = useUploads();
  const isStalled = useStore(work.outbox.store, (state) => state.isStalled);
  const waiting = uploads.filter(({ failure }) => !failure);
  const rows = [
    ...section(
      'failed',
      uploads.filter(({ failure }) => failure),
    ),
    ...section('waiting', waiting),
    ...section('drafts', drafts),
    ...section(
      'unreadable',
      unreadable.map((item) => ({ ...item, stage: 'unreadable' })),
    ),
  ];
  const sendNow = (): void => work.outbox.sendNow();

  function renderRow(row: OutboxRow): ReactElement {
    if (row.stage === 'queued') return <UploadCard key={row.id} upload={row} />;
    if (row.stage === 'draft') return <DraftCard draft={row} />;
    if (row.stage === 'unreadable') return <UnreadableCard key={row.id} work={row} />;
    return (
      <Capitals role="heading" aria-level={2} style={styles.section}>
        {t(`outbox.sections.${row.id}`)}
      </Capitals>
    );
  }

  return (
    <ListPage
      testID="outbox"
      heading={{
        eyebrow: t('outbox.eyebrow'),
        title: t('outbox.title'),
        subtitle: t('outbox.subtitle'),
      }}
      query={{ error: null, dataUpdatedAt: 0, isFetching: false, refetch: async () => sendNow() }}
      items={rows}
      keyOf={({ id }) => id}
      renderItem={renderRow}
      listProps={{ getItemType: ({ stage }) => stage }}
      controls={
        status === 'unavailable' && (
          <Notice tone="danger" icon="alert-circle" message={t('outbox.unavailable')}>
            <Button
              compact
              kind="tinted"
              label={t('common.retry')}
              onPress={() => void work.load()}
              testID="outbox-reload"
            />
          </Notice>
        )
      }
      empty={
        status === 'ready' ? (
          <EmptyNotice
            icon="check"
            tone="live"
            title={t('outbox.empty')}
            hint={t('outbox.emptyHint')}
            testID="outbox-empty"
          />
        ) : (
          <></>
        )
      }
      footer={
        waiting.length > 0 && (
          <>
            {isStalled && (
              <Notice
                tone="warning"
                icon="wifi-off"
                message={t('outbox.stalled')}
                testID="outbox-stalled"
              />
            )}
            <Button
              icon="upload-cloud"
              label={t('outbox.sendNow')}
              onPress={sendNow}
              testID="outbox-send-now"
            />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.sm } });
