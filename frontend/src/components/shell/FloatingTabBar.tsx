import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, space, themedStyles, useTheme } from '@/src/theme';
import { AppText, Frost, Icon, Touchable, type IconName } from '../ui';

export const TAB_NAMES = ['map', 'findings', 'today', 'work-orders', 'more'] as const;
type TabName = (typeof TAB_NAMES)[number];

const ICONS: Record<TabName, IconName> = {
  map: 'map',
  findings: 'eye',
  today: 'sun',
  'work-orders': 'tool',
  more: 'more-horizontal',
};
const BAR_HEIGHT = 68;
const CENTRE_SIZE = 52;
const CENTRE_RISE = 14;

function useBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

export function useTabBarRoom(): number {
  return useBarBottom() + BAR_HEIGHT + CENTRE_RISE;
}

function useKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

function Tab({
  name,
  isActive,
  onPress,
}: {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onGold } = useTheme();
  const tone = isActive ? 'action' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, name === 'today' && styles.centreTab]}
      testID={`tab-${name}`}
    >
      {name === 'today' ? (
        <View style={[styles.centre, isActive && styles.centreActive]}>
          <Icon
            name={ICONS[name]}
            size={24}
            {...(isActive ? { colour: onGold } : { tone: 'action' })}
          />
        </View>
      ) : (
        <Icon name={ICONS[name]} size={21} tone={tone} />
      )}
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </AppText>
      <View style={[styles.dot, isActive && styles.dotActive]} />
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useBarBottom();
  if (useKeyboardOpen()) return null;

  function tab(name: TabName): ReactNode {
    const route = state.routes.find((candidate) => candidate.name === name);
    const open = (): void => {
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(name, route?.params);
    };
    return (
      <Tab key={name} name={name} isActive={route === state.routes[state.index]} onPress={open} />
    );
  }

  return (
    <View pointerEvents="box-none" style={[styles.lane, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        <Frost radius={radii.lg} />
        <View style={styles.side}>{TAB_NAMES.slice(0, 2).map(tab)}</View>
        {tab('today')}
        <View style={styles.side}>{TAB_NAMES.slice(3).map(tab)}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  lane: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: 480,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radii.lg,
    boxShadow: theme.shadow,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 7,
  },
  centreTab: { flexGrow: 0, width: 64, marginTop: -CENTRE_RISE },
  centre: {
    width: CENTRE_SIZE,
    height: CENTRE_SIZE,
    marginBottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: theme.gold,
    backgroundColor: theme.surface,
    flexShrink: 0,
  },
  centreActive: { backgroundColor: theme.gold },
  label: { flexShrink: 0, letterSpacing: -0.1 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  dotActive: { backgroundColor: theme.tones.action },
}));
