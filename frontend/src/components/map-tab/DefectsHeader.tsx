import { boundsInView } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { countsWithin, type ViewCounts } from '@/src/application/map/defect-drawing';
import type { TileFeed } from '@/src/application/map/tile-feed';
import { SimulatedTag } from '@/src/components/accounts/SimulatedTag';
import { AppText, Chip, Icon, Row, type IconName } from '@/src/components/ui';
import { useMapSetting } from '@/src/hooks/map/use-map-settings';
import type { StartCamera } from '@/src/hooks/map/use-start-camera';
import type { ViewStore } from '@/src/hooks/map/use-tile-feed';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useLiveState, useMay, useOnline } from '@/src/hooks/use-session';
import { radii, themedStyles, useTheme } from '@/src/theme';
import { reviewLink } from '../findings/review-link';
import { ViewScale } from './map-views';

interface ViewProps {
  feed: Pick<TileFeed<unknown>, 'features' | 'status' | 'retry'>;
  view: ViewStore;
}

const NOTHING_IN_VIEW: ViewCounts = { total: 0, pending: 0 };

/** Renders again only when what is picked changes, or the view does. */
function useViewCount<Picked>(
  { feed, view }: ViewProps,
  pick: (counts: ViewCounts) => Picked,
): Picked {
  const current = useStore(view);
  const bounds = current && boundsInView(current.camera, current.size);
  return useStore(feed.features, (features) =>
    pick(bounds ? countsWithin(features, bounds) : NOTHING_IN_VIEW),
  );
}

/** A component of its own, so that a live event renders the number alone. */
function InViewCount(props: ViewProps): ReactNode {
  const { t } = useTranslation();
  return t('map.status.inView', { total: useViewCount(props, ({ total }) => total) });
}

function StatusPill({ leading, text }: { leading: ReactNode; text: ReactNode }): ReactElement {
  return (
    <Row gap={6} style={useStyles().pill} testID="map-status">
      {leading}
      <AppText variant="caption" tone="secondary" tabular>
        {text}
      </AppText>
    </Row>
  );
}

function Status({ start, isFiltered, isDrawn, ...props }: DefectsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const now = useNow();
  const isOnline = useOnline();
  const isLive = useLiveState() === 'live';
  const { isLoading, hasFailed, savedAt } = useStore(props.feed.status);
  const isEmpty = useViewCount(props, ({ total }) => total === 0);
  const icon = (name: IconName): ReactElement => <Icon name={name} tone="warning" size={14} />;

  if (start.state === 'empty')
    return <StatusPill leading={icon('info')} text={t('map.status.noNetwork')} />;
  if (start.state === 'failed' || hasFailed) {
    if (isOnline)
      return (
        <Chip
          icon="rotate-cw"
          label={`${t('map.status.failed')}. ${t('common.retry')}`}
          onPress={hasFailed ? () => props.feed.retry() : start.retry}
          testID="map-retry"
        />
      );
    if (savedAt === null)
      return <StatusPill leading={icon('wifi-off')} text={t('map.status.notSaved')} />;
    return (
      <StatusPill
        leading={icon('clock')}
        text={t('offline.updated', { ago: format.ago(savedAt, now) })}
      />
    );
  }
  if (start.state === 'loading' || (isLoading && isEmpty))
    return (
      <StatusPill
        leading={<ActivityIndicator aria-hidden size={14} color={tones.muted} />}
        text={t('common.loading')}
      />
    );
  if (!isDrawn) return null;
  const none = t(isFiltered ? 'map.status.noneMatch' : 'map.status.noneOpen');
  return (
    <StatusPill
      leading={isLive ? <View style={styles.live} /> : icon('pause')}
      text={isEmpty ? none : <InViewCount {...props} />}
    />
  );
}

interface DefectsHeaderProps extends ViewProps {
  start: StartCamera;
  isFiltered: boolean;
  isDrawn: boolean;
}

/** What the view holds, or why it holds nothing. */
export function DefectsHeader(props: DefectsHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ViewScale />
      <Row wrap pointerEvents="box-none" style={styles.centred}>
        <Status {...props} />
        <View style={styles.backing}>
          <SimulatedTag />
        </View>
      </Row>
    </>
  );
}

/** Leads to Review, for the pending findings in view that the map's filters let through. */
export function ReviewShortcut(props: ViewProps): ReactNode {
  const { t } = useTranslation();
  const total = useViewCount(props, ({ pending }) => pending);
  const { severity, type } = useMapSetting('filter');
  if (!useMay('review_defect') || total === 0) return null;
  function review(): void {
    const current = props.view.getState();
    if (!current) return;
    const bounds = boundsInView(current.camera, current.size).map((edge) =>
      Number(edge.toFixed(6)),
    );
    router.push(reviewLink({ bounds, severity, type }, 'worst'));
  }
  return (
    <Chip
      icon="check-circle"
      trailingIcon="chevron-right"
      label={t('map.review', { total })}
      aria-label={t('map.reviewLabel', { total })}
      onPress={review}
      testID="map-review"
    />
  );
}

const useStyles = themedStyles((theme) => ({
  centred: { justifyContent: 'center' },
  pill: {
    flexShrink: 1,
    minHeight: 24,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
  backing: { borderRadius: radii.md, backgroundColor: theme.surface },
  live: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.tones.live },
}));
