import type { TeamMember } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, useTheme } from '@/src/theme';
import { AppText, Column, Row, Touchable, type TouchableProps } from '../ui';

interface MemberRowProps extends Omit<TouchableProps, 'children'> {
  member: TeamMember;
  /** The whole team, whose heaviest load fills the bar. */
  team: readonly TeamMember[];
  leading?: ReactNode;
}

/** A person and their open load, in words and as a bar whose red part is overdue. */
export function MemberRow({ member, team, leading, style, ...props }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { tones, edge } = useTheme();
  const { openOrders, overdueOrders } = member;
  const heaviest = Math.max(1, ...team.map((other) => other.openOrders));
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {leading}
      <Column fill gap={6}>
        <Row wrap spread style={styles.words}>
          <AppText variant="label">{member.displayName}</AppText>
          <AppText variant="caption" tone="muted" tabular>
            {t('orders.load.open', { count: openOrders })}
            {overdueOrders > 0 && (
              <AppText variant="caption" tone="danger">
                {` · ${t('orders.load.overdue', { count: overdueOrders })}`}
              </AppText>
            )}
          </AppText>
        </Row>
        <View aria-hidden style={[styles.bar, { backgroundColor: edge }]}>
          <View style={{ flex: overdueOrders, backgroundColor: tones.danger }} />
          <View style={{ flex: openOrders - overdueOrders, backgroundColor: tones.info }} />
          <View style={{ flex: heaviest - openOrders }} />
        </View>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.sm,
  },
  words: { rowGap: 0 },
  bar: { height: 4, flexDirection: 'row', borderRadius: radii.pill, overflow: 'hidden' },
});
