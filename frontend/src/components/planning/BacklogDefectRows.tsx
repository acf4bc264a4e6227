import type { BacklogDefect } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBacklogDefects } from '@/src/hooks/planning/use-backlog';
import type { BacklogSelection } from '@/src/hooks/planning/use-backlog-selection';
import { space, themedStyles } from '@/src/theme';
import { AppText, Button, QueryFallback, Row } from '../ui';
import { TickRow } from '../work-orders/TickRow';
import { BacklogDefectRow } from './BacklogDefectRow';

export function BacklogDefectRows({
  streetId,
  selected,
  onSelect,
}: BacklogSelection & { streetId: string | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useBacklogDefects(streetId);
  const defects = query.data?.pages.flatMap(({ items }) => items);
  if (!defects) return <QueryFallback query={query} />;

  const isSelected = (defect: BacklogDefect): boolean =>
    selected.some(({ id }) => id === defect.id);
  return (
    <View style={styles.rows}>
      {defects.length > 1 && (
        <Row>
          <TickRow
            isOn={defects.every(isSelected)}
            onChange={(isOn) => onSelect(defects, isOn)}
            testID={`planning-all-${streetId ?? 'none'}`}
          >
            <AppText variant="label" tone="secondary">
              {t(query.hasNextPage ? 'planning.selectShown' : 'planning.selectAll')}
            </AppText>
          </TickRow>
        </Row>
      )}
      {defects.map((defect) => (
        <BacklogDefectRow
          key={defect.id}
          defect={defect}
          isOn={isSelected(defect)}
          onChange={(isOn) => onSelect([defect], isOn)}
        />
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
}));
