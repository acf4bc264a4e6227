import { NEARBY_RADIUS_M, type Defect } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyDefects } from '@/src/hooks/use-defect';
import { useFormat } from '@/src/hooks/use-format';
import { AppText, Button, QueryFallback, Section, Tag } from '../../ui';
import { DefectCard } from '../DefectCard';

/** One page of the history, and after it the way to the next. */
function NearbyPage({ defect, cursor }: { defect: Defect; cursor?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, nextCursor, query, isPartial } = useNearbyDefects(defect, cursor);
  const [isContinued, setContinued] = useState(false);
  if (!items) return <QueryFallback query={query} />;
  const remark = isPartial
    ? t('findings.partial')
    : !cursor &&
      items.length === 0 &&
      t('defects.nothingNearby', { distance: format.distance(NEARBY_RADIUS_M) });
  return (
    <>
      {remark && (
        <AppText variant="small" tone={isPartial ? 'warning' : 'muted'}>
          {remark}
        </AppText>
      )}
      {items.map((other) => (
        <DefectCard
          key={other.id}
          defect={other}
          origin={defect}
          when={format.date(other.lastSeenAt)}
        />
      ))}
      {nextCursor &&
        (isContinued ? (
          <NearbyPage defect={defect} cursor={nextCursor} />
        ) : (
          <Button
            kind="tinted"
            icon="chevron-down"
            label={t('common.showMore')}
            onPress={() => setContinued(true)}
            testID="nearby-more"
          />
        ))}
    </>
  );
}

export function NearbyHistory({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const distance = useFormat().distance(NEARBY_RADIUS_M);
  return (
    <Section
      title={t('defects.nearby')}
      trailing={<Tag label={t('findings.filter.within', { distance })} />}
    >
      <NearbyPage key={defect.id} defect={defect} />
    </Section>
  );
}
