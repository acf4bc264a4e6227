import { may } from '@road-inspect/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/src/hooks/use-session';
import { SimulatedTag } from '../accounts/SimulatedTag';
import { Card, LinkRow, Page, Section } from '../ui';
import { PreferenceRows } from './PreferenceRows';
import { ShareLogRow } from './ShareLogRow';
import { SignOutRow } from './SignOutRow';
import { MORE_SECTIONS, useMoreLinks } from './use-more-links';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, organization } = useAccount();
  const links = useMoreLinks().filter(({ action }) => may(user.role, action ?? 'view'));
  const heading = {
    eyebrow: organization.name,
    title: t('more.title'),
    subtitle: `${user.displayName} · ${t(`terms.role.${user.role}`)}`,
    trailing: <SimulatedTag />,
  };

  return (
    <Page heading={heading} testID="more">
      {MORE_SECTIONS.map((section) => {
        const rows = links.filter((link) => link.section === section);
        if (rows.length === 0 && section !== 'phone') return null;
        return (
          <Section key={section} title={t(`more.sections.${section}`)}>
            <Card padding="none">
              {rows.map(({ name, icon, title, hint, count }) => (
                <LinkRow
                  key={name}
                  icon={icon}
                  title={title}
                  hint={hint}
                  count={count}
                  onPress={() => router.push(`/${name}` as Href)}
                  testID={`more-${name}`}
                />
              ))}
              {section === 'phone' && <PreferenceRows />}
              {section === 'account' && <ShareLogRow />}
            </Card>
          </Section>
        );
      })}
      <Card padding="none">
        <SignOutRow />
      </Card>
    </Page>
  );
}
