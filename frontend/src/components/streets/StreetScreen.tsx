import { may, type Action, type StreetDetail } from '@road-inspect/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStreet } from '@/src/hooks/streets/use-street';
import { useAccount } from '@/src/hooks/use-session';
import { StreetPasses } from '../coverage/StreetPasses';
import { reviewLink } from '../findings/review-link';
import {
  AppText,
  Button,
  Card,
  Column,
  DataAge,
  IconButton,
  Page,
  WaitingPage,
  type IconName,
} from '../ui';
import { streetSubtitle } from './street-words';
import { StreetFigures } from './StreetFigures';
import { StreetHistory } from './StreetHistory';
import { StreetAssets, StreetDefects, StreetOrders } from './StreetLists';
import { StreetMap } from './StreetMap';
import { StreetStrip } from './StreetStrip';

/** In their order on the page. One with nothing to say draws nothing. */
const SECTIONS: ComponentType<{ street: StreetDetail }>[] = [
  StreetStrip,
  StreetDefects,
  StreetHistory,
  StreetPasses,
  StreetOrders,
  StreetAssets,
];

interface NextStep {
  name: string;
  action: Action;
  icon: IconName;
  label: string;
  link: Href;
}

/** What the street is waiting for, the main thing first. */
function nextSteps(t: TFunction, { id, pendingCount, backlogCount }: StreetDetail): NextStep[] {
  const steps: (NextStep | false)[] = [
    backlogCount > 0 && {
      name: 'plan',
      action: 'manage_work_order',
      icon: 'layers',
      label: t('streets.plan', { count: backlogCount }),
      link: { pathname: '/jobs/new', params: { streetId: id } },
    },
    pendingCount > 0 && {
      name: 'review',
      action: 'review_defect',
      icon: 'check-circle',
      label: t('streets.review', { count: pendingCount }),
      link: reviewLink({ streetId: id }, 'worst'),
    },
  ];
  return steps.filter((step) => step !== false);
}

function StepButton({
  name,
  icon,
  label,
  link,
  kind,
}: NextStep & { kind: 'main' | 'tinted' }): ReactElement {
  return (
    <Button
      kind={kind}
      icon={icon}
      label={label}
      onPress={() => router.push(link)}
      testID={`street-${name}`}
    />
  );
}

export function StreetScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const { street, query } = useStreet(useLocalSearchParams<{ id: string }>().id);
  if (!street) return <WaitingPage query={query} />;
  const [main, ...others] = nextSteps(t, street).filter(({ action }) => may(role, action));
  return (
    <Page
      testID="street"
      heading={{
        eyebrow: t('streets.street'),
        title: street.name || t('common.unnamedRoad'),
        subtitle: streetSubtitle(t, street),
      }}
      barTrailing={
        may(role, 'manage_work_order') && (
          <IconButton
            icon="tool"
            label={t('streets.order')}
            onPress={() =>
              router.push({ pathname: '/work-orders/new', params: { streetId: street.id } })
            }
            testID="street-new-order"
          />
        )
      }
      onRefresh={query.refetch}
      footer={main && <StepButton {...main} kind="main" />}
    >
      <DataAge query={query} />
      <Column gap={12}>
        <StreetMap street={street} />
        <Card>
          <StreetFigures street={street} />
          {street.condition === 'unknown' && (
            <AppText variant="small" tone="muted">
              {t('streets.unknownWhy')}
            </AppText>
          )}
        </Card>
        {others.map((step) => (
          <StepButton key={step.name} {...step} kind="tinted" />
        ))}
      </Column>
      {SECTIONS.map((Part, index) => (
        <Part key={index} street={street} />
      ))}
    </Page>
  );
}
