import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewState } from '@/src/application/review/review-state';
import { useFormat } from '@/src/hooks/use-format';
import { EmptyNotice, Card, FigureStrip } from '../ui';

/** The end of the queue, with what was done in it. */
export function ReviewSummary({
  state: { validated, rejected, skipped },
}: {
  state: ReviewState;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasWorked = validated + rejected + skipped.length > 0;
  return (
    <>
      <EmptyNotice
        icon="check"
        tone="live"
        title={t(hasWorked ? 'review.finished' : 'review.empty')}
        hint={t('findings.emptyHint')}
        testID="review-finished"
      />
      {hasWorked && (
        <Card>
          <FigureStrip
            figures={[
              {
                label: t('findings.today.validated'),
                value: format.number(validated),
                tone: 'live',
                testID: 'review-validated',
              },
              {
                label: t('findings.today.rejected'),
                value: format.number(rejected),
                testID: 'review-rejected',
              },
              { label: t('review.skipped'), value: format.number(skipped.length), tone: 'muted' },
            ]}
          />
        </Card>
      )}
    </>
  );
}
