import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Tag } from './Tag';
import { Touchable, type TouchableProps } from './Touchable';

export interface LinkRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  hint?: string | undefined;
  icon?: IconName;
  tone?: Tone;
  count?: number;
  /** In place of the icon's disc. */
  leading?: ReactNode;
  /** In place of the chevron; null for nothing. */
  trailing?: ReactNode;
}

/** A row that leads somewhere. Several go in a `Card` with no padding. */
export function LinkRow({
  title,
  hint,
  icon,
  tone,
  count,
  leading,
  trailing = <Icon name="chevron-right" tone="muted" />,
  ...props
}: LinkRowProps): ReactNode {
  return (
    <Touchable {...props} style={styles.row}>
      {leading ?? (icon && <IconDisc name={icon} tone={tone ?? 'secondary'} />)}
      <Column fill gap={2}>
        <AppText variant="strong" tone={tone === 'danger' ? tone : 'text'}>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {count ? <Tag label={String(count)} tone="action" /> : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
});
