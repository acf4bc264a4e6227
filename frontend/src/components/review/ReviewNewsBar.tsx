import { SECOND_MS, UNDO_WINDOW_MS } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReviewQueue } from '@/src/application/review/review-queue';
import type { Decision, ReviewState } from '@/src/application/review/review-state';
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

function UndoButton({ decision, onUndo }: { decision: Decision; onUndo: () => void }): ReactNode {
  const { t } = useTranslation();
  if (useNow(SECOND_MS) - decision.at >= UNDO_WINDOW_MS) return null;
  return (
    <Button
      compact
      kind="tinted"
      icon="corner-up-left"
      label={t('defects.undo')}
      onPress={onUndo}
      testID="review-undo"
    />
  );
}

function LastDecision({
  decision: { defect, verdict },
  children,
}: {
  decision: Decision;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isValidated = verdict.action === 'validated';
  const type = t(`terms.defectType.${(isValidated && verdict.type) || defect.type}`);
  return (
    <Line
      icon={isValidated ? 'check' : 'x'}
      tone={isValidated ? 'live' : 'muted'}
      message={t(`review.last.${verdict.action}`, { type })}
    >
      {children}
    </Line>
  );
}

/** What last happened. It keeps its height when there is nothing to say, so the photo never jumps. */
export function ReviewNewsBar({
  queue,
  state: { news, undoable },
  currentId,
}: {
  queue: ReviewQueue;
  state: ReviewState;
  currentId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const online = useOnline();
  const undo = undoable && online && (
    <UndoButton decision={undoable} onUndo={() => void queue.undo()} />
  );
  if (news?.kind === 'failed') {
    const { decision } = news;
    return (
      <Line
        icon="alert-circle"
        tone="danger"
        message={t('review.notSaved', { reason: refusalText(news.error) })}
      >
        {decision && decision.defect.id === currentId && online ? (
          <Button
            compact
            kind="tinted"
            tone="action"
            label={t('common.retry')}
            onPress={() => queue.decide(decision.defect.id, decision.verdict)}
            testID="review-retry"
          />
        ) : (
          undo
        )}
      </Line>
    );
  }
  if (!online)
    return <Line icon="wifi-off" tone="warning" message={t('defects.needsConnection')} />;
  if (news?.kind === 'decided') return <LastDecision decision={news.decision}>{undo}</LastDecision>;
  if (news)
    return (
      <Line
        icon="users"
        tone="info"
        message={decidedText(
          t,
          news.defect.withdrawn ? 'withdrawn' : news.defect.status,
          news.defect.decidedByName,
        )}
      >
        {undo}
      </Line>
    );
  return currentId ? (
    <Line icon="info" tone="muted" message={t('review.hint')}>
      {undo}
    </Line>
  ) : null;
}

const styles = StyleSheet.create({ line: { minHeight: sizes.target } });
