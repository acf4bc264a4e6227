import type { Assignment } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTeams } from '@/src/hooks/work-orders/use-teams';
import { sizes, space, themedStyles, toneFill } from '@/src/theme';
import {
  AppText,
  Card,
  Column,
  Icon,
  QueryFallback,
  SingleChoice,
  Touchable,
  type TouchableProps,
} from '../../ui';
import { heaviestLoad, LoadRow } from '../LoadRow';

interface AssignmentPickerProps {
  /** A null assignee is nobody. With none at all, nothing is chosen yet. */
  value: Pick<Assignment, 'teamId'> & Partial<Assignment>;
  onChange: (assignment: Assignment) => void;
  /** Lets the user look through a team without choosing it. */
  onShowTeam?: (teamId: string) => void;
  /** Between the teams and the people. */
  children?: ReactNode;
}

/** A team, where there are several, and one of its members. */
export function AssignmentPicker({
  value: { teamId, assigneeId },
  onChange,
  onShowTeam = (shown) => onChange({ teamId: shown, assigneeId: null }),
  children,
}: AssignmentPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useTeams();
  const teams = query.data;
  const team = teams?.find(({ id }) => id === teamId);
  if (!teams || !team) return <QueryFallback query={query} />;

  const heaviest = heaviestLoad(teams.flatMap(({ members }) => members));
  const option = (id: string | null): Omit<TouchableProps, 'children'> => ({
    role: 'radio',
    'aria-checked': id === assigneeId,
    onPress: () => onChange({ teamId, assigneeId: id }),
    style: [styles.option, id === assigneeId && styles.chosen],
    testID: `assignee-${id ?? 'nobody'}`,
  });
  const mark = (id: string | null): ReactNode => (
    <Icon
      name={id === assigneeId ? 'check-circle' : 'circle'}
      tone={id === assigneeId ? 'action' : 'muted'}
    />
  );
  return (
    <Column gap={12}>
      {teams.length > 1 && (
        <SingleChoice
          label={t('orders.field.team')}
          choices={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={(id) => id !== teamId && onShowTeam(id)}
          testID="assign-team"
        />
      )}
      {children}
      <Card padding="none">
        <View role="radiogroup" aria-label={t('orders.field.assignee')}>
          {team.members.map((member) => (
            <LoadRow
              key={member.id}
              name={member.displayName}
              load={member}
              heaviest={heaviest}
              leading={mark(member.id)}
              {...option(member.id)}
            />
          ))}
          <Touchable {...option(null)}>
            {mark(null)}
            <Column fill>
              <AppText variant="label" tone="secondary">
                {teams.length > 1
                  ? t('orders.assign.anyone', { team: team.name })
                  : t('orders.unassigned')}
              </AppText>
            </Column>
          </Touchable>
        </View>
      </Card>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  option: {
    minHeight: sizes.fieldTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
  },
  chosen: { backgroundColor: toneFill(theme, 'action').backgroundColor },
}));
