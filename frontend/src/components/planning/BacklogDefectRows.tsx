import type { BacklogDefect } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { useBacklogDefects } from '@/src/hooks/planning/use-backlog';
import { sizes, space, themedStyles } from '@/src/theme';
import { AppText, Button, Icon, IconButton, QueryFallback, Row, Touchable } from '../ui';
import { SiteHeadline } from '../work-orders/SiteHeadline';

export interface SelectionProps {
  selected: readonly BacklogDefect[];
  onSelect: (defects: readonly BacklogDefect[], isOn: boolean) => void;
}

/** A checkbox that stands for one defect or for several. */
function TickRow({
  defects,
  selected,
  onSelect,
  children,
  testID,
}: SelectionProps & {
  defects: readonly BacklogDefect[];
  children: ReactNode;
  testID: string;
}): ReactNode {
  const styles = useStyles();
  const isOn = defects.every((defect) => selected.some(({ id }) => id === defect.id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onSelect(defects, !isOn)}
      style={styles.tick}
      testID={testID}
    >
      <Icon name={isOn ? 'check-square' : 'square'} tone={isOn ? 'action' : 'muted'} size={22} />
      {children}
    </Touchable>
  );
}

export function BacklogDefectRows({
  roadId,
  ...selection
}: SelectionProps & { roadId: string | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const query = useBacklogDefects(roadId);
  const defects = query.data?.pages.flatMap(({ items }) => items);
  if (!defects) return <QueryFallback query={query} />;

  const hintOf = ({ volumeL, firstSeenAt }: BacklogDefect): string =>
    [
      t('planning.since', { date: format.date(firstSeenAt) }),
      ...(volumeL === null ? [] : [t('planning.scanned', { litres: format.number(volumeL, 1) })]),
    ].join('\n');
  return (
    <View style={styles.rows}>
      {defects.length > 1 && (
        <Row>
          <TickRow defects={defects} {...selection} testID={`planning-all-${roadId ?? 'none'}`}>
            <AppText variant="label" tone="secondary">
              {t(query.hasNextPage ? 'planning.selectShown' : 'planning.selectAll')}
            </AppText>
          </TickRow>
        </Row>
      )}
      {defects.map((defect) => (
        <Row key={defect.id} gap={0}>
          <TickRow defects={[defect]} {...selection} testID={`planning-defect-${defect.id}`}>
            <SiteHeadline site={{ ...defect, roadName: null }} hint={hintOf(defect)} />
          </TickRow>
          <IconButton
            kind="bare"
            icon="chevron-right"
            label={t('orders.openDefect')}
            onPress={() => router.push(`/defects/${defect.id}`)}
          />
        </Row>
      ))}
      {query.hasNextPage && (
        <Button
          kind="bare"
          tone="action"
          label={t('common.showMore')}
          status={
            query.isFetchingNextPage ? 'pending' : query.isFetchNextPageError ? 'error' : 'idle'
          }
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  rows: { paddingBottom: space.sm, borderTopWidth: 1, borderColor: theme.edge },
  tick: {
    flex: 1,
    minHeight: sizes.fieldTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 20,
    paddingVertical: space.sm,
  },
}));
