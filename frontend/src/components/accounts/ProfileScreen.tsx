import { lastDayOfAccess } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { useAccount } from '@/src/hooks/use-session';
import { Card, Fact, LinkRow, Page } from '../ui';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { user, organization } = useAccount();
  return (
    <Page
      heading={{ title: t('account.profile.title'), subtitle: t('account.profile.subtitle') }}
      testID="profile"
    >
      <Card>
        <Fact label={t('account.profile.name')} value={user.displayName} />
        <Fact label={t('account.profile.email')} value={user.email} />
        <Fact label={t('account.profile.role')} value={t(`terms.role.${user.role}`)} />
        <Fact label={t('account.profile.team')} value={user.teamName} />
        <Fact label={t('account.profile.organization')} value={organization.name} />
        {organization.accessEndsAt !== null && (
          <Fact
            label={t('account.profile.accessEnds')}
            value={format.calendarDate(
              lastDayOfAccess(organization.accessEndsAt, organization.timeZone),
            )}
          />
        )}
      </Card>
      <Card padding="none">
        <LinkRow
          icon="key"
          title={t('account.password.title')}
          onPress={() => router.push('/change-password')}
          testID="profile-change-password"
        />
      </Card>
    </Page>
  );
}
