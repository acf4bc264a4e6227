import type { TeamMember } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, useTheme } from '@/src/theme';
import { AppText, Column, Row, Touchable, type TouchableProps } from '../ui';

interface LoadRowProps extends Omit<TouchableProps, 'children'> {
  name: string;
  load: Pick<TeamMember, 'openOrders' | 'overdueOrders'>;
  /** The number of open orders that fills the bar. */
  heaviest: number;
  leading?: ReactNode;
}

export function heaviestLoad(loads: readonly { openOrders: number }[]): number {
  return Math.max(1, ...loads.map(({ openOrders }) => openOrders));
}

/** Someone's open load, in words and as a bar whose red part is overdue. */
export function LoadRow({
  name,
  load,
  heaviest,
  leading,
  style,
  ...props
}: LoadRowProps): ReactNode {
  const { t } = useTranslation();
  const { tones, edge } = useTheme();
  const { openOrders, overdueOrders } = load;
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {leading}
      <Column fill gap={6}>
        <Row wrap spread style={styles.words}>
          <AppText variant="label">{name}</AppText>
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
