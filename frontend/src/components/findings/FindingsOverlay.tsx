import { matchesDefectFilter } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FindingsFilter } from '@/src/application/findings/findings-filter';
import { useMay, useOnline } from '@/src/hooks/use-session';
import { radii, space, themedStyles } from '@/src/theme';
import { reviewLink } from './review-link';
import { Button, useBottomRoom } from '../ui';

interface FindingsOverlayProps {
  filter: FindingsFilter;
  hasRows: boolean;
  waiting: number;
  onShowWaiting: () => void;
}

function admitsPending({ status, source, withdrawn }: FindingsFilter): boolean {
  return matchesDefectFilter(
    { status: 'pending', source: 'ai', type: 'other', severity: 1 },
    { status, source, withdrawn },
  );
}

/** What floats over the list: the rows that wait to be shown, and the way into Review. */
export function FindingsOverlay({
  filter,
  hasRows,
  waiting,
  onShowWaiting,
}: FindingsOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomRoom() + space.sm;
  const online = useOnline();
  const canReview = useMay('review_defect') && online && hasRows && admitsPending(filter);
  return (
    <>
      {waiting > 0 && (
        <View role="status" style={styles.lane}>
          <View style={styles.solid}>
            <Button
              compact
              kind="tinted"
              tone="live"
              icon="arrow-up"
              label={t('findings.waiting', { count: waiting })}
              onPress={onShowWaiting}
              testID="findings-waiting"
            />
          </View>
        </View>
      )}
      {canReview && (
        <Button
          icon="check-square"
          label={t('findings.review')}
          onPress={() =>
            router.push(reviewLink(filter, filter.sort === 'distance' ? 'nearest' : 'worst'))
          }
          style={[styles.review, { bottom }]}
          testID="findings-review"
        />
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  lane: {
    position: 'absolute',
    top: space.sm,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  solid: { borderRadius: radii.lg + 2, backgroundColor: theme.surface, boxShadow: theme.shadow },
  review: {
    position: 'absolute',
    right: space.lg,
    paddingHorizontal: space.lg,
    boxShadow: theme.shadow,
  },
}));
