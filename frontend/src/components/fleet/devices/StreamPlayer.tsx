import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StreamPlayerProps } from './stream-player';

export function StreamPlayer({ url, label, onTime, onError }: StreamPlayerProps): ReactNode {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => {
    created.muted = true;
    created.timeUpdateEventInterval = 1;
    created.play();
  });
  // A live playlist's window slides on while the picture stands still, and the time with it.
  useEventListener(
    player,
    'timeUpdate',
    ({ currentTime }) => player.playing && onTime(currentTime),
  );
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // Only a texture is clipped by rounded corners on Android.
  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls={false}
      contentFit="contain"
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
      testID="stream-player"
    />
  );
}
