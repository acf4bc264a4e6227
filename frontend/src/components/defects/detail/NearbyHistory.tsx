import { DEFAULT_PAGE_ROWS, NEARBY_RADIUS_M, type Defect } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defectRecords } from '@/src/application/defects/defect-records';
import { useFormat } from '@/src/hooks/use-format';
import { useRecordList } from '@/src/hooks/use-records';
import { AppText, Button, QueryFallback, Section, Tag } from '../../ui';
import { DefectCard } from '../DefectCard';

export function NearbyHistory({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = format.distance(NEARBY_RADIUS_M);
  // One more than a page, since the defect finds itself too.
  const around = {
    lat: defect.lat,
    lng: defect.lng,
    radiusM: NEARBY_RADIUS_M,
    limit: DEFAULT_PAGE_ROWS + 1,
  };
  const { items, query, isPartial } = useRecordList(defectRecords, around);
  const others = items?.filter(({ id }) => id !== defect.id);
  const remark = isPartial
    ? t('findings.partial')
    : others?.length === 0 && t('defects.nothingNearby', { distance });
  return (
    <Section
      title={t('defects.nearby')}
      trailing={<Tag label={t('findings.filter.within', { distance })} />}
    >
      {!others && <QueryFallback query={query} />}
      {remark && (
        <AppText variant="small" tone={isPartial ? 'warning' : 'muted'}>
          {remark}
        </AppText>
      )}
      {others?.map((other) => (
        <DefectCard
          key={other.id}
          defect={other}
          origin={defect}
          when={format.date(other.lastSeenAt)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          kind="tinted"
          icon="chevron-down"
          label={t('common.showMore')}
          status={query.isFetchingNextPage ? 'pending' : 'idle'}
          onPress={() => void query.fetchNextPage()}
          testID="nearby-more"
        />
      )}
    </Section>
  );
}
