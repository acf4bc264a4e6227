import { defectNumberText, type BacklogDefect } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { IconButton, Row } from '../ui';
import { SiteHeadline } from '../work-orders/SiteHeadline';
import { TickRow } from '../work-orders/TickRow';

interface BacklogDefectRowProps {
  defect: BacklogDefect;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function BacklogDefectRow({ defect, ...tick }: BacklogDefectRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, number, nearName, firstSeenAt, volumeL } = defect;
  const hints = [
    [defectNumberText(number), nearName && `${t('terms.place.near')} ${nearName}`]
      .filter(Boolean)
      .join(' · '),
    t('planning.since', { date: format.date(firstSeenAt) }),
    volumeL !== null && t('planning.scanned', { litres: format.number(volumeL, 1) }),
  ];
  return (
    <Row gap={0}>
      <TickRow {...tick} testID={`planning-defect-${id}`}>
        <SiteHeadline
          site={{ ...defect, roadName: null, nearName: null }}
          hint={hints.filter(Boolean).join('\n')}
        />
      </TickRow>
      <IconButton
        kind="bare"
        icon="chevron-right"
        label={t('orders.openDefect')}
        onPress={() => router.push(`/defects/${id}`)}
      />
    </Row>
  );
}
