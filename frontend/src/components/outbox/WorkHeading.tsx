import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredWork } from '@/src/application/outbox/stored-work';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { AppText, Column, IconButton, IconDisc, Row } from '../ui';
import { KIND_CARDS, type CardWords } from './kind-cards';

interface WorkHeadingProps extends Omit<CardWords, 'note'> {
  work: StoredWork;
  onDiscard: () => void;
}

export function WorkHeading({ work, title, leading, onDiscard }: WorkHeadingProps): ReactNode {
  const { t } = useTranslation();
  const kind = t(`outbox.kind.${work.kind}`);
  const age = useFormat().ago(work.savedAt, useNow());
  return (
    <Row gap={12}>
      {leading ?? <IconDisc name={KIND_CARDS[work.kind].icon} />}
      <Column fill gap={0}>
        <AppText variant="strong">{title ?? kind}</AppText>
        <AppText variant="small" tone="muted">
          {title ? `${kind} · ${age}` : age}
        </AppText>
      </Column>
      <IconButton
        kind="bare"
        icon="trash-2"
        label={`${t('outbox.discard')}: ${title ?? kind}`}
        onPress={onDiscard}
        testID="outbox-discard"
      />
    </Row>
  );
}
