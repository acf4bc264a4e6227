import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useAccount } from '@/src/hooks/use-session';
import { useToday } from '@/src/hooks/today/use-today';
import { space } from '@/src/theme';
import { UnsentWorkCard } from '../outbox/UnsentWorkCard';
import { SimulatedTag } from '../accounts/SimulatedTag';
import { Column, DataAge, Page, QueryFallback } from '../ui';
import { TODAY_CARDS } from './today-cards';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const query = useToday();
  const today = query.data;
  const heading = {
    eyebrow: useFormat().weekdayAndDate(useNow()),
    title: t('today.title'),
    subtitle: t(`today.subtitle.${role}`),
    trailing: <SimulatedTag />,
  };

  return (
    <Page heading={heading} onRefresh={query.refetch} testID="today">
      <Column gap={space.md}>
        <DataAge query={query} />
        <UnsentWorkCard />
        {today ? (
          TODAY_CARDS[role]?.map((TodayCard, index) => <TodayCard key={index} today={today} />)
        ) : (
          <QueryFallback query={query} />
        )}
      </Column>
    </Page>
  );
}
