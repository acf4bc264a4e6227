import { SECOND_MS, UNDO_WINDOW_MS } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Decision, ReviewNews, ReviewQueue } from '@/src/application/review/review-queue';
import { decidedText, useRefusalText } from '@/src/hooks/defects/use-defect-words';
import { useNow } from '@/src/hooks/use-now';
import { useOnline } from '@/src/hooks/use-session';
import { sizes, type Tone } from '@/src/theme';
import { AppText, Button, Column, Icon, Row, type IconName } from '../ui';

function Line({
  icon,
  tone,
  message,
  children,
}: {
  icon: IconName;
  tone: Tone;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={styles.line} testID="review-news">
      <Icon name={icon} tone={tone} size={16} />
      <Column fill>
        <AppText
          variant="small"
          tone={tone === 'danger' ? tone : 'secondary'}
          maxFontSizeMultiplier={1.5}
        >
          {message}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

function LastDecision({
  decision: { defect, verdict, at },
  onUndo,
}: {
  decision: Decision;
  onUndo: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const canUndo = useNow(SECOND_MS) - at < UNDO_WINDOW_MS;
  const isValidated = verdict.action === 'validated';
  const type = t(`terms.defectType.${(isValidated && verdict.type) || defect.type}`);
  return (
    <Line
      icon={isValidated ? 'check' : 'x'}
      tone={isValidated ? 'live' : 'muted'}
      message={t(`review.last.${verdict.action}`, { type })}
    >
      {canUndo && (
        <Button
          compact
          kind="tinted"
          icon="corner-up-left"
          label={t('defects.undo')}
          onPress={onUndo}
          testID="review-undo"
        />
      )}
    </Line>
  );
}

/** What last happened. It keeps its height when there is nothing to say, so the photo never jumps. */
export function ReviewNewsBar({
  queue,
  news,
  currentId,
}: {
  queue: ReviewQueue;
  news: ReviewNews | null;
  currentId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const online = useOnline();
  if (news?.kind === 'failed') {
    const { decision } = news;
    return (
      <Line
        icon="alert-circle"
        tone="danger"
        message={t('review.notSaved', { reason: refusalText(news.error) })}
      >
        {decision && decision.defect.id === currentId && online && (
          <Button
            compact
            kind="tinted"
            tone="action"
            label={t('common.retry')}
            onPress={() => queue.decide(decision.defect.id, decision.verdict)}
            testID="review-retry"
          />
        )}
      </Line>
    );
  }
  if (!online)
    return <Line icon="wifi-off" tone="warning" message={t('defects.needsConnection')} />;
  if (news?.kind === 'decided')
    return <LastDecision decision={news.decision} onUndo={() => void queue.undo()} />;
  if (news)
    return (
      <Line
        icon="users"
        tone="info"
        message={decidedText(t, news.defect.status, news.defect.decidedByName)}
      />
    );
  return currentId ? <Line icon="info" tone="muted" message={t('review.hint')} /> : null;
}

const styles = StyleSheet.create({ line: { minHeight: sizes.target } });
