import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTeam } from '@/src/hooks/work-orders/use-team';
import { sizes, space, themedStyles, toneFill } from '@/src/theme';
import { AppText, Card, Icon, QueryFallback, Touchable, type TouchableProps } from '../../ui';
import { MemberRow } from '../MemberRow';

interface AssigneePickerProps {
  teamId: string;
  /** Null for nobody. */
  value: string | null;
  /** Leaves out the choice of nobody. */
  onlyPeople?: boolean;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneePicker({
  teamId,
  value,
  onlyPeople,
  onChange,
}: AssigneePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useTeam(teamId);
  const team = query.data;
  if (!team) return <QueryFallback query={query} />;

  const option = (id: string | null): Omit<TouchableProps, 'children'> => ({
    role: 'radio',
    'aria-checked': id === value,
    onPress: () => onChange(id),
    style: [styles.option, id === value && styles.chosen],
    testID: `assignee-${id ?? 'nobody'}`,
  });
  const mark = (id: string | null): ReactNode => (
    <Icon
      name={id === value ? 'check-circle' : 'circle'}
      tone={id === value ? 'action' : 'muted'}
    />
  );
  return (
    <Card padding="none">
      <View role="radiogroup" aria-label={t('orders.field.assignee')}>
        {team.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            team={team}
            leading={mark(member.id)}
            {...option(member.id)}
          />
        ))}
        {!onlyPeople && (
          <Touchable {...option(null)}>
            {mark(null)}
            <AppText variant="label" tone="secondary">
              {t('orders.unassigned')}
            </AppText>
          </Touchable>
        )}
      </View>
    </Card>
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
