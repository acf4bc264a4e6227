import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radii, sizes, space, themedStyles } from '@/src/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { useWindowInsets, WindowModal } from './WindowModal';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** On a wide screen, for content that changes as the user types: the dialog then holds still. */
  keepsHeight?: boolean;
  testID?: string;
}

/**
 * A question or a few choices under the thumb, or in the middle of a wide screen. Android's back
 * button, Escape and a tap outside close it.
 */
export function Sheet({
  isOpen,
  title,
  onClose,
  children,
  footer,
  keepsHeight,
  testID,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useWindowInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const isDialog = useWindowDimensions().width >= sizes.wideScreen;
  const isTall = isDialog && keepsHeight;
  if (!isOpen) return null;
  return (
    <WindowModal transparent animationType={animation} aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isDialog && styles.centred, { paddingTop: top + space.xl }]}
      >
        <Touchable
          still
          role="none"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          testID={testID}
          style={[
            styles.sheet,
            isDialog ? styles.dialog : { paddingBottom: bottom + space.md },
            isTall && styles.tall,
          ]}
        >
          <Row spread style={styles.header}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} testID="sheet-close" />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={!isTall && styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </WindowModal>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: theme.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.edge,
    backgroundColor: theme.isDark ? theme.cardTint[1] : theme.ground,
  },
  centred: { justifyContent: 'center' },
  dialog: {
    marginBottom: space.xl,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    borderBottomWidth: 1,
  },
  tall: { height: sizes.column },
  header: {
    paddingTop: 20,
    paddingBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  scroll: { flexGrow: 0 },
  content: { gap: 20, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 12 },
}));
