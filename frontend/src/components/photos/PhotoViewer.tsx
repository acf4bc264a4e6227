import type { Photo } from '@road-inspect/domain';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { space, ThemeContext, THEMES } from '@/src/theme';
import { IconButton, Row, useWindowInsets, WindowModal } from '../ui';
import { BoxedPhoto } from './BoxedPhoto';
import { PhotoLabel } from './PhotoLabel';
import { useZoom } from './use-zoom';

interface StageProps {
  photo: Photo;
  index: number;
  count: number;
  onStep: (step: number) => void;
  onClose: () => void;
}

function Stage({ photo, index, count, onStep, onClose }: StageProps): ReactNode {
  const { t } = useTranslation();
  const frame = useWindowDimensions();
  const { top, bottom, left, right } = useWindowInsets();
  const zoom = useZoom(frame, onStep);
  const [hidesBox, setHidesBox] = useState(false);
  const { box } = photo;
  // The photo spans the frame's width or nearly so, which is close enough to aim at its box.
  const zoomOnBox = (): void =>
    zoom.toggle(box ? (box.x + box.width / 2 - 0.5) * Math.min(frame.width, frame.height) : 0, 0);

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]} testID="viewer-zoomed">
            <BoxedPhoto photo={photo} fit="whole" hidesBox={hidesBox} testID="viewer-photo" />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row
        spread
        testID="viewer-top-bar"
        style={[styles.bar, { top: top + space.sm, marginLeft: left, marginRight: right }]}
      >
        <IconButton
          kind="floating"
          icon="x"
          label={t('common.close')}
          onPress={onClose}
          testID="viewer-close"
        />
        <PhotoLabel label={t('defects.photo.position', { position: index + 1, count })} />
      </Row>
      <Row gap={space.md} style={[styles.bar, styles.tools, { bottom: bottom + space.lg }]}>
        {count > 1 && (
          <IconButton
            kind="floating"
            repeatable
            icon="chevron-left"
            label={t('defects.photo.previous')}
            disabled={index === 0}
            onPress={() => onStep(-1)}
          />
        )}
        <IconButton
          kind="floating"
          icon="zoom-in"
          label={t('defects.photo.zoom')}
          onPress={zoomOnBox}
          testID="viewer-zoom"
        />
        {box && (
          <IconButton
            kind="floating"
            icon="maximize"
            isActive={!hidesBox}
            label={t(hidesBox ? 'defects.photo.showBox' : 'defects.photo.hideBox')}
            onPress={() => setHidesBox(!hidesBox)}
            testID="viewer-toggle-box"
          />
        )}
        {count > 1 && (
          <IconButton
            kind="floating"
            repeatable
            icon="chevron-right"
            label={t('defects.photo.next')}
            disabled={index === count - 1}
            onPress={() => onStep(1)}
            testID="viewer-next"
          />
        )}
      </Row>
    </>
  );
}

interface PhotoViewerProps {
  photos: readonly Photo[];
  firstIndex: number;
  onClose: () => void;
}

/** Photos over the whole screen, to zoom into and swipe through. Mount it to open it. */
export function PhotoViewer({ photos, firstIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(firstIndex);
  const count = photos.length;
  const step = useCallback(
    (by: number) => setIndex((at) => Math.min(count - 1, Math.max(0, at + by))),
    [count],
  );
  const photo = photos[Math.min(index, count - 1)];
  if (!photo) return null;
  return (
    <WindowModal aria-label={t('common.photos', { count })} onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* A modal is a window of its own on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.ground}>
        <ThemeContext value={THEMES.dark}>
          <Stage
            key={photo.key}
            photo={photo}
            index={index}
            count={count}
            onStep={step}
            onClose={onClose}
          />
        </ThemeContext>
      </GestureHandlerRootView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: THEMES.dark.ground },
  stage: { flex: 1, overflow: 'hidden' },
  bar: { position: 'absolute', left: 20, right: 20, pointerEvents: 'box-none' },
  tools: { justifyContent: 'center' },
});
