import type { Photo } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/src/theme';
import { Row, Touchable } from '../ui';
import { BoxedPhoto } from './BoxedPhoto';
import { PhotoLabel } from './PhotoLabel';
import { PhotoViewer } from './PhotoViewer';
import { useFrameSize } from './use-frame-size';

/** Large photos to swipe through. A tap opens one full screen. Nothing when there are none. */
export function PhotoCarousel({ photos }: { photos: readonly Photo[] }): ReactNode {
  const { t } = useTranslation();
  const { edge } = useTheme();
  const [frame, measure] = useFrameSize();
  const [shown, setShown] = useState(0);
  const [opened, setOpened] = useState<number | null>(null);
  const count = photos.length;
  if (count === 0) return null;

  return (
    <View style={[styles.frame, { borderColor: edge }]}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onLayout={measure}
        onScroll={({ nativeEvent }) =>
          frame && setShown(Math.round(nativeEvent.contentOffset.x / frame.width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            still
            aria-label={t('defects.photo.open', { position: index + 1, count })}
            onPress={() => setOpened(index)}
            style={frame}
            testID={`photo-open-${index}`}
          >
            {/* Only the neighbours of the shown photo are fetched. */}
            {Math.abs(index - shown) <= 1 && <BoxedPhoto photo={photo} fit="fill" />}
          </Touchable>
        ))}
      </ScrollView>
      <Row style={styles.position}>
        <PhotoLabel
          icon="maximize-2"
          label={t('defects.photo.position', { position: shown + 1, count })}
        />
      </Row>
      {opened !== null && (
        <PhotoViewer photos={photos} firstIndex={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  position: { position: 'absolute', right: 12, top: 12, pointerEvents: 'none' },
});
