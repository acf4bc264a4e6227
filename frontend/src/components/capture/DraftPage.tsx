import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import type { Form } from '@/src/hooks/use-form';
import { AppText, Button, Notice, Page, type PageProps } from '../ui';
import { DraftNotice } from './DraftNotice';

interface DraftPageProps<Values, Valid> extends Pick<
  PageProps,
  'heading' | 'barTrailing' | 'children'
> {
  draft: DraftHandle;
  form: Form<Values, Valid> & { hasFailed: boolean };
  /** Fields that may be off screen. Those that are missing are named above the button. */
  labels: Partial<Record<keyof Values, string>>;
  saveLabel: string;
  onSave(valid: Valid): unknown;
  warning?: ReactNode;
  isPrefilled?: boolean;
  testID: string;
  saveTestID: string;
}

/** The page around a draft's fields. A pin, if there is one, must be the last required field. */
export function DraftPage<Values, Valid>({
  draft,
  form,
  labels,
  saveLabel,
  onSave,
  warning,
  isPrefilled,
  saveTestID,
  children,
  ...page
}: DraftPageProps<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const isBusy = useStore(
    draft.store,
    ({ phase, waitingPhotos }) => phase !== 'editing' || waitingPhotos.length > 0,
  );
  const missing = form.invalid.flatMap((name) => labels[name] ?? []).join(', ');
  const blocker = missing
    ? t('capture.stillNeeded', { fields: missing })
    : form.invalid.map(form.errorOf)[0];
  const scrollTo = (name: string): void =>
    name === 'place' ? scroller.current?.scrollToEnd() : scroller.current?.scrollTo({ y: 0 });
  const footer = (
    <>
      {warning}
      {form.hasFailed && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={t('capture.notSaved')}
          testID="save-failed"
        />
      )}
      {blocker && (
        <AppText role="alert" variant="label" tone="danger" centred testID="save-obstacle">
          {blocker}
        </AppText>
      )}
      <Button
        icon="check"
        label={saveLabel}
        status={isBusy ? 'pending' : form.hasFailed ? 'error' : 'idle'}
        onPress={() => form.submit(onSave, scrollTo)}
        testID={saveTestID}
      />
    </>
  );
  return (
    <Page {...page} scrollRef={scroller} footer={footer}>
      <DraftNotice draft={draft} isPrefilled={isPrefilled} />
      {children}
    </Page>
  );
}
