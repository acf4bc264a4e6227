import { SECOND_MS } from '@road-inspect/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { overlays, type Toast } from '@/src/context/overlays';
import { radii, sizes, space, themedStyles } from '@/src/theme';
import { AppText, Button, Column, Icon, Sheet } from '../ui';

const TOAST_MS = 4 * SECOND_MS;
const TOAST_WITH_ACTION_MS = 8 * SECOND_MS;

function dismissToast(): void {
  overlays.setState({ toast: null });
}

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const { message, tone = 'live', action } = toast;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // At the top and transparent to taps, so that it never takes one meant for a control beneath it.
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.lane, { top: top + space.sm }]}
    >
      <View role="status" testID="toast" style={styles.toast}>
        <Icon name={tone === 'live' ? 'check-circle' : 'alert-circle'} tone={tone} />
        <Column fill>
          <AppText variant="label">{message}</AppText>
        </Column>
        {action && (
          <Button
            compact
            kind="bare"
            tone="action"
            label={action.label}
            testID="toast-action"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function Overlays(): ReactNode {
  const { t } = useTranslation();
  const { question, toast } = useStore(overlays);
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && (
        <Sheet
          isOpen
          title={question.title}
          onClose={() => question.answer(false)}
          testID="confirm-sheet"
          footer={
            <>
              <Button
                kind={question.isDestructive ? 'tinted' : 'main'}
                tone="danger"
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
                testID="confirm-yes"
              />
              <Button
                kind="bare"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => question.answer(false)}
                testID="confirm-no"
              />
            </>
          }
        >
          {question.message ? <AppText tone="secondary">{question.message}</AppText> : null}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  lane: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: sizes.column,
    minHeight: sizes.fieldTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: theme.strongEdge,
    backgroundColor: theme.raised,
    boxShadow: theme.shadow,
  },
}));
