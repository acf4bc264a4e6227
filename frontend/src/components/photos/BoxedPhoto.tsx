import type { Box, Photo } from '@road-inspect/domain';
import { Image, type ImageLoadEventData } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useApi } from '@/src/hooks/use-session';
import { useThumbnail } from '@/src/hooks/photos/use-thumbnail';
import { THEMES } from '@/src/theme';
import { Icon } from '../ui';
import { placePhoto, type Size } from './photo-layout';
import { useFrameSize } from './use-frame-size';

interface BoxedPhotoProps {
  photo: Photo;
  fit: 'fill' | 'whole';
  hidesBox?: boolean;
  /** The full-size image gets `<testID>-image` once it has loaded, and the box `<testID>-box`. */
  testID?: string;
}

function edgesOf({ x, y, width, height }: Box): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

/**
 * Fills its parent with a photo and the AI's box. The stored thumbnail shows first, and offline.
 * Give it the photo's key as its own.
 */
export function BoxedPhoto({ photo, fit, hidesBox, testID = 'photo' }: BoxedPhotoProps): ReactNode {
  const uri = useApi().mediaUrl(photo.url);
  const thumbnailUri = useThumbnail(photo);
  const [frame, measure] = useFrameSize();
  const [natural, setNatural] = useState<Size | null>(null);
  const [isSharp, setSharp] = useState(false);
  const place = natural && frame && placePhoto(natural, frame, photo.box, fit);
  const image = {
    // In a browser, expo-image gives `alt` only to its placeholder.
    accessibilityLabel: '',
    draggable: false,
    loading: 'eager',
    contentFit: fit === 'fill' ? 'cover' : 'contain',
    style: StyleSheet.absoluteFill,
  } as const;
  const noteSize = ({ source }: ImageLoadEventData): void => setNatural((known) => known ?? source);

  return (
    <View onLayout={measure} style={styles.frame} testID={testID}>
      {natural === null && <Icon name="image" colour={THEMES.dark.tones.muted} size={28} />}
      {fit === 'fill' && thumbnailUri !== null && (
        <Image {...image} source={{ uri: thumbnailUri }} blurRadius={18} style={styles.backdrop} />
      )}
      <View style={place ? [styles.placed, place] : StyleSheet.absoluteFill}>
        {thumbnailUri !== null && (
          <Image {...image} source={{ uri: thumbnailUri }} onLoad={noteSize} />
        )}
        <Image
          {...image}
          source={{ uri, cacheKey: photo.key }}
          allowDownscaling={fit === 'fill'}
          onLoad={(event) => {
            noteSize(event);
            setSharp(true);
          }}
          testID={`${testID}-${isSharp ? 'image' : 'loading'}`}
        />
        {place && photo.box && !hidesBox && (
          <View style={[styles.box, edgesOf(photo.box)]} testID={`${testID}-box`} />
        )}
      </View>
    </View>
  );
}

// Photos keep a dark ground in both themes, and the box a dark rim, so that it shows on pale concrete.
const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: THEMES.dark.ground,
  },
  // Shows beside a photo that is drawn smaller to hold a wide box.
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.35 },
  placed: { position: 'absolute' },
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: '#FFE04D',
    boxShadow: '0 0 0 1px #000000B3, inset 0 0 0 1px #000000B3',
  },
});
