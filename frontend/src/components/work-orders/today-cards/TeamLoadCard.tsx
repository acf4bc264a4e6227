import type { Team, Today } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '@/src/theme';
import { AppText, Column, Icon, TaskCard, Touchable } from '../../ui';
import { heaviestLoad, LoadRow } from '../LoadRow';
import { showOpenOrders } from './OrderTaskCards';

/** With more teams than this, only the user's own lists its people. */
const TEAMS_IN_FULL = 3;

function TeamHeading({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { id, name, openOrders, overdueOrders, unassignedOrders } = team;
  const figures = [
    t('orders.load.open', { count: openOrders }),
    overdueOrders > 0 && t('orders.load.overdue', { count: overdueOrders }),
    unassignedOrders > 0 && t('orders.load.unassigned', { count: unassignedOrders }),
  ];
  return (
    <Touchable
      onPress={() => showOpenOrders({ scope: 'team', teamId: id })}
      style={styles.heading}
      testID={`today-team-${id}`}
    >
      <Column fill gap={2}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" tone="muted" tabular>
          {figures.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

function People({ team, heaviest }: { team: Team; heaviest: number }): ReactNode {
  return [...team.members, ...team.formerMembers]
    .sort((first, second) => second.openOrders - first.openOrders)
    .map((person) => (
      <LoadRow
        key={person.id}
        name={person.displayName}
        load={person}
        heaviest={heaviest}
        leading={'isSuspended' in person && <Icon name="user-x" tone="warning" size={18} />}
        onPress={() => showOpenOrders({ scope: 'team', teamId: team.id, assigneeId: person.id })}
        testID={`today-load-${person.id}`}
      />
    ));
}

export function TeamLoadCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const teams = (today.orders.teams ?? []).filter(
    ({ members, openOrders }) => members.length + openOrders > 0,
  );
  const count = teams.reduce((sum, { openOrders }) => sum + openOrders, 0);
  if (count === 0) return null;
  const heaviest = heaviestLoad(teams.flatMap((team) => [...team.members, ...team.formerMembers]));
  return (
    <TaskCard
      icon="users"
      tone="info"
      eyebrow={t(teams.length > 1 ? 'orders.today.crews' : 'orders.today.load')}
      title={t('orders.today.open', { count })}
      testID="today-team-load"
    >
      {teams.map((team, index) => (
        <Column key={team.id} gap={0}>
          <TeamHeading team={team} />
          {(index === 0 || teams.length <= TEAMS_IN_FULL) && (
            <People team={team} heaviest={heaviest} />
          )}
        </Column>
      ))}
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.fieldTarget, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
