import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StreamPlayerProps } from './stream-player';

export function StreamPlayer({ url, label, onTime, onError }: StreamPlayerProps): ReactNode {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => {
    created.muted = true;
    created.timeUpdateEventInterval = 1;
    created.play();
  });
  // Android's `currentTime` counts from the start of the live window, which slides: it can stand
  // still while the picture plays, and move while it is frozen. So the seconds of play are counted.
  const secondsPlayed = useRef(0);
  useEventListener(player, 'timeUpdate', () => player.playing && onTime(++secondsPlayed.current));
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
