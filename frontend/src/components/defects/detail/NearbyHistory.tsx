import { NEARBY_RADIUS_M, type Defect } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyDefects } from '@/src/hooks/use-defect';
import { useFormat } from '@/src/hooks/use-format';
import { AppText, Section, Spinner, Tag } from '../../ui';
import { DefectCard } from '../DefectCard';

export function NearbyHistory({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, isPartial } = useNearbyDefects(defect);
  const distance = format.distance(NEARBY_RADIUS_M);
  const remark = isPartial
    ? t('findings.partial')
    : items?.length === 0 && t('defects.nothingNearby', { distance });
  return (
    <Section
      title={t('defects.nearby')}
      trailing={<Tag label={t('findings.filter.within', { distance })} />}
    >
      {!items && <Spinner />}
      {remark && (
        <AppText variant="small" tone={isPartial ? 'warning' : 'muted'}>
          {remark}
        </AppText>
      )}
      {items?.map((other) => (
        <DefectCard
          key={other.id}
          defect={other}
          origin={defect}
          when={format.date(other.lastSeenAt)}
        />
      ))}
    </Section>
  );
}
