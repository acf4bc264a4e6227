import Hls from 'hls.js';
import { useEffect, useRef, type ReactNode } from 'react';
import type { StreamPlayerProps } from './stream-player';

/** expo-video plays HLS only in browsers that can do so themselves, so the browser build has hls.js. */
export function StreamPlayer({ url, label, onTime, onError }: StreamPlayerProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const video = element.current;
    if (!video) return;
    if (!Hls.isSupported()) {
      video.src = url;
      return () => {
        video.removeAttribute('src');
        video.load();
      };
    }
    const hls = new Hls();
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onError());
    hls.loadSource(url);
    hls.attachMedia(video);
    return () => hls.destroy();
  }, [url, onError]);

  return (
    <video
      ref={element}
      autoPlay
      muted
      playsInline
      aria-label={label}
      onTimeUpdate={({ currentTarget }) => onTime(currentTarget.currentTime)}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      data-testid="stream-player"
    />
  );
}
