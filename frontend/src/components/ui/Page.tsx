import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, useState, type ReactNode, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { faded, sizes, space, themedStyles, useTheme } from '@/src/theme';
import { Glow } from './Glow';
import { Row } from './Layout';
import { BackButton, PageHeading, type PageHeadingProps } from './PageHeading';

/** The height that the floating tab bar covers, home bar included. Zero outside the tabs. */
export const TabBarRoomContext = createContext(0);

/** How far content must stay from the bottom edge. */
export function useBottomRoom(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom, useContext(TabBarRoomContext));
}

/**
 * Sets content in the readable column. A scroller itself spans the window, so that a wheel or a thumb
 * works beside the column too. A margin, unlike centring, is not shifted by a browser's scroll bar.
 */
export function useColumn(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const spare = useWindowDimensions().width - left - right - sizes.column;
  return { width: '100%', maxWidth: sizes.column, marginLeft: Math.max(0, spare / 2) };
}

export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): React.ReactElement<RefreshControlProps> | undefined {
  const { tones } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={tones.muted} />;
}

export interface PageFrameProps {
  children?: ReactNode;
  /** Outside the tabs a page has a back button, unless this is set. */
  isRoot?: boolean;
  /** At the right of the back button's bar. */
  barTrailing?: ReactNode;
  /** The main actions, fixed under the thumb. */
  footer?: ReactNode;
  testID?: string;
}

/** The ground, back button and footer, around content that does its own scrolling and takes `useColumn`. */
export function PageFrame({
  children,
  isRoot,
  barTrailing,
  footer,
  testID,
}: PageFrameProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomRoom = useBottomRoom();
  const { ground } = useTheme();
  const isTab = useContext(TabBarRoomContext) > 0;
  const column = useColumn();
  const hasBack = !isTab && !isRoot;
  return (
    <View
      testID={testID}
      style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Glow />
      <View style={styles.fill}>
        {hasBack && (
          <Row spread style={[styles.bar, column]}>
            <BackButton />
            <Row style={styles.barTrailing}>{barTrailing}</Row>
          </Row>
        )}
        <View style={[styles.fill, !hasBack && styles.rootTop]}>{children}</View>
        {footer ? (
          <View style={[styles.footer, column, { paddingBottom: bottomRoom + 12 }]}>{footer}</View>
        ) : null}
      </View>
      {isTab && (
        // Rows fade out behind the tab bar, so that none shows in the strip beneath it.
        <LinearGradient
          colors={[faded(ground, 0), ground, ground]}
          locations={[0, 0.7, 1]}
          style={[styles.fade, { height: bottomRoom }]}
        />
      )}
    </View>
  );
}

export interface PageProps extends PageFrameProps {
  heading?: PageHeadingProps | undefined;
  onRefresh?: () => Promise<unknown>;
  scrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen. Its children stack with a gap. */
export function Page({
  heading,
  children,
  onRefresh,
  scrollEnabled,
  scrollRef,
  ...frame
}: PageProps): ReactNode {
  const styles = useStyles();
  const bottomRoom = useBottomRoom();
  const column = useColumn();
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[
          styles.content,
          column,
          { paddingBottom: (frame.footer ? 0 : bottomRoom) + space.lg },
        ]}
      >
        {heading && <PageHeading {...heading} />}
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const useStyles = themedStyles((theme) => ({
  ground: { flex: 1, backgroundColor: theme.ground },
  fill: { flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  rootTop: { paddingTop: space.sm },
  bar: { paddingHorizontal: 20, paddingVertical: space.sm },
  barTrailing: { flexShrink: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: 12 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: theme.edge,
  },
}));
