import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/src/components/ui';
import { durations, radii, space, themedStyles } from '@/src/theme';

export const SIDE_PANEL_WIDTH = 380;
const HANDLE_HEIGHT = 16;
const USUAL_CONTENT_HEIGHT = 200;
const LARGEST_SHARE = 0.55;
const SLIDE = { duration: durations.quick };

interface MapPanelProps {
  /** At the side of a wide screen, in place of over the bottom of the map. */
  isDocked: boolean;
  bottom: number;
  onClose(): void;
  /** Its first row leaves room at the right for the close button: see `PanelHeading`. */
  children: ReactNode;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={[style, useStyles().ground]} />;
}

/** A summary of what is selected. The map around it stays live. */
export function MapPanel({ isDocked, bottom, onClose, children }: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const largest = useWindowDimensions().height * LARGEST_SHARE;
  const [contentHeight, setContentHeight] = useState(USUAL_CONTENT_HEIGHT);
  const snapPoints = useMemo(
    () => [Math.min(largest, contentHeight + HANDLE_HEIGHT)],
    [largest, contentHeight],
  );

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => listener.remove();
    }, [onClose]),
  );

  const content = (
    <View
      style={styles.content}
      onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      testID="map-panel"
    >
      {children}
      <IconButton
        kind="bare"
        icon="x"
        label={t('common.close')}
        onPress={onClose}
        style={styles.close}
        testID="map-panel-close"
      />
    </View>
  );

  if (isDocked) {
    return (
      <View
        style={[styles.ground, styles.docked, { bottom: bottom + space.lg, maxHeight: largest }]}
      >
        <ScrollView contentContainerStyle={styles.dockedContent}>{content}</ScrollView>
      </View>
    );
  }
  return (
    <BottomSheet
      detached
      enablePanDownToClose
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      bottomInset={bottom + space.xs}
      animationConfigs={SLIDE}
      handleComponent={Handle}
      backgroundComponent={Ground}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetScrollView>{content}</BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles((theme) => ({
  sheet: { marginHorizontal: space.sm },
  ground: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: theme.strongEdge,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
  docked: { position: 'absolute', left: space.md, width: SIDE_PANEL_WIDTH },
  dockedContent: { paddingTop: HANDLE_HEIGHT },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: theme.strongEdge },
  content: { gap: 14, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md },
  close: { position: 'absolute', top: -space.xs, right: space.xs },
}));
