import type { Verdict } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { findingsFilterSchema, needsPosition } from '@/src/application/findings/findings-filter';
import type { ReviewState } from '@/src/application/review/review-state';
import { totalValues } from '@/src/hooks/defects/use-defect-words';
import { useReviewQueue, type ReviewOrder } from '@/src/hooks/review/use-review-queue';
import { useFormat } from '@/src/hooks/use-format';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { haptics } from '@/src/services/haptics';
import { space } from '@/src/theme';
import { PositionNotice } from '../capture/PositionNotice';
import { DecisionButtons } from '../defects/DecisionButtons';
import {
  AppText,
  Button,
  Capitals,
  Column,
  goBack,
  PageFrame,
  ProgressBar,
  QueryFallback,
  Row,
  Segmented,
  useColumn,
} from '../ui';
import { ReviewNewsBar } from './ReviewNewsBar';
import { ReviewStage } from './ReviewStage';
import { ReviewSummary } from './ReviewSummary';
import { TwinCard } from './TwinCard';

const ORDERS: ReviewOrder[] = ['nearest', 'worst'];

function Progress({ state }: { state: ReviewState }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const passed = state.validated + state.rejected + state.skipped.length;
  const total = passed + state.upcoming.length + (state.unloaded ?? 0);
  const label = t('review.progress', {
    position: format.number(Math.min(total, passed + 1)),
    total: totalValues(format, { total, totalIsExact: state.isCountExact }).total,
  });
  return (
    <Column>
      <Row spread>
        <Capitals role="heading">{t('review.title')}</Capitals>
        {total > 0 && (
          <AppText variant="caption" tone="secondary" tabular testID="review-progress">
            {label}
          </AppText>
        )}
      </Row>
      <ProgressBar fraction={total > 0 ? passed / total : 0} label={label} />
    </Column>
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const column = useColumn();
  const { filter } = useUrlFilter(findingsFilterSchema);
  const order = useLocalSearchParams().order === 'nearest' ? 'nearest' : 'worst';
  const { queue, state } = useReviewQueue(filter, order);
  const [defect] = state.upcoming;
  const isFinished = !defect && !state.hasMore;

  function decide(id: string, verdict: Verdict): void {
    if (queue.decide(id, verdict))
      haptics[verdict.action === 'validated' ? 'success' : 'warning']();
  }

  const footer = (defect || isFinished || state.news) && (
    <>
      <ReviewNewsBar queue={queue} state={state} currentId={defect?.id} />
      {defect && (
        <DecisionButtons
          key={defect.id}
          defect={defect}
          onDecide={(verdict) => decide(defect.id, verdict)}
        >
          <Button
            compact
            kind="bare"
            icon="skip-forward"
            label={t('review.skip')}
            onPress={() => queue.skip()}
            style={styles.skip}
            testID="review-skip"
          />
        </DecisionButtons>
      )}
      {isFinished && state.skipped.length > 0 && (
        <Button
          kind="tinted"
          label={t('review.revisit')}
          onPress={() => queue.revisitSkipped()}
          testID="review-revisit"
        />
      )}
      {isFinished && (
        <Button
          label={t('common.done')}
          status={state.sending > 0 ? 'pending' : 'idle'}
          onPress={goBack}
          testID="review-done"
        />
      )}
    </>
  );

  return (
    <PageFrame
      testID="review"
      footer={footer}
      barTrailing={
        <Segmented
          label={t('findings.sortBy')}
          choices={ORDERS.map((value) => ({ value, label: t(`review.order.${value}`) }))}
          value={order}
          onChange={(next) => router.setParams({ order: next })}
          style={styles.orders}
          testID="review-order"
        />
      }
    >
      <ScrollView contentContainerStyle={[styles.content, column]}>
        <Progress state={state} />
        {(order === 'nearest' || needsPosition(filter)) && <PositionNotice />}
        {defect ? (
          <>
            <ReviewStage defect={defect} upcoming={state.upcoming} />
            <TwinCard key={defect.id} finding={defect} onTake={(id) => queue.take(id)} />
          </>
        ) : isFinished ? (
          <ReviewSummary state={state} />
        ) : (
          <QueryFallback query={{ error: state.loadError, refetch: () => queue.reload() }} />
        )}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: 12,
  },
  orders: { flexShrink: 1 },
  skip: { flex: 1 },
});
