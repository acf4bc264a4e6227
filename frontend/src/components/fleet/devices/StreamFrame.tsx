import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsVisible, useStallWatch, useStreamRestarts } from '@/src/hooks/fleet/use-stream-state';
import { useApi, useOnline } from '@/src/hooks/use-session';
import { radii, space, themedStyles } from '@/src/theme';
import { Card, EmptyNotice, Spinner, Tag } from '../../ui';

type PlayerModule = typeof import('./StreamPlayer');

/** Video code is large and most people never open a camera, so it loads here, which may fail. */
function usePlayerModule(onFail: () => void): PlayerModule | undefined {
  const [loaded, setLoaded] = useState<PlayerModule>();
  useEffect(() => void import('./StreamPlayer').then(setLoaded, onFail), [onFail]);
  return loaded;
}

function Playback({ url, name, onFail }: { url: string; name: string; onFail(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const StreamPlayer = usePlayerModule(onFail)?.StreamPlayer;
  const { hasPlayed, onTime } = useStallWatch(onFail);
  return (
    <View style={styles.frame}>
      {StreamPlayer && (
        <StreamPlayer
          url={url}
          label={t('devices.stream.label', { name })}
          onTime={onTime}
          onError={onFail}
        />
      )}
      {hasPlayed ? (
        <View style={styles.liveMark}>
          <Tag tone="live" icon="radio" label={t('devices.stream.live')} testID="stream-live" />
        </View>
      ) : (
        <View style={styles.waiting}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

/** A camera's picture, or why there is none. The player exists only while it can be seen. */
export function StreamFrame({
  name,
  streamUrl,
  isOffline,
  onRetry,
}: {
  name: string;
  streamUrl: string;
  isOffline: boolean;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const url = useApi().mediaUrl(streamUrl);
  const isVisible = useIsVisible();
  const isOnline = useOnline();
  const { hasFailed, fail, restart } = useStreamRestarts();
  const retry = (): void => {
    restart();
    onRetry();
  };
  if (!isOffline && !hasFailed)
    return isVisible ? (
      <Playback url={url} name={name} onFail={fail} />
    ) : (
      <View style={styles.frame} />
    );
  return (
    <Card padding="none">
      <EmptyNotice
        icon={isOnline ? 'video-off' : 'wifi-off'}
        tone="warning"
        title={t('devices.stream.unavailable')}
        hint={t(
          `devices.stream.${!isOnline ? 'phoneOfflineHint' : isOffline ? 'offlineHint' : 'stalledHint'}`,
        )}
        action={{ label: t('common.retry'), onPress: retry }}
        testID="stream-unavailable"
      />
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: theme.raised,
  },
  liveMark: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    borderRadius: radii.md,
    backgroundColor: theme.surface,
  },
  waiting: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
}));
