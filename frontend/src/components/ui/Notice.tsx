import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '@/src/hooks/use-error-text';
import { radii, space, toneFill, useTheme, type Tone } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons below the message. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  message,
  tone = 'info',
  icon = 'info',
  children,
  testID,
}: NoticeProps): ReactNode {
  const theme = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.notice, toneFill(theme, tone)]}
    >
      <Row gap={12}>
        <Icon name={icon} tone={tone} size={18} />
        <Column fill>
          <AppText variant="small">{message}</AppText>
        </Column>
      </Row>
      {children}
    </View>
  );
}

/** Why an action failed. Nothing when `error` is null. */
export function ErrorNotice({
  error,
  testID = 'error-notice',
}: {
  error: unknown;
  testID?: string;
}): ReactNode {
  const errorText = useErrorText();
  return error ? (
    <Notice tone="danger" icon="alert-circle" message={errorText(error)} testID={testID} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radii.md,
  },
});
