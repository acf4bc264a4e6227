import type { Bounds } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  estimateBytes,
  isTooWide,
  LONGEST_AREA_SIDE_M,
  MAX_AREA_FINDINGS,
  MAX_AREAS,
} from '@/src/application/saved-areas/area-extent';
import { areaIdOf } from '@/src/application/saved-areas/saved-areas';
import { useFormat } from '@/src/hooks/use-format';
import { useOpenFindingCount, useSavedAreas } from '@/src/hooks/saved-areas/use-saved-areas';
import { useOnline } from '@/src/hooks/use-session';
import { space } from '@/src/theme';
import { Button, Card, Column, Fact, Notice, QueryFallback } from '../ui';
import { AreaOutline, AreaProgress, useSidesText } from './AreaParts';

/** The map's view, with what saving it would take, or why it cannot be saved. */
export function NewAreaCard({ bounds }: { bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const sides = useSidesText(bounds);
  const { areas, download, savedAreas } = useSavedAreas();
  const query = useOpenFindingCount(bounds);
  const count = query.data;

  function blocker(): string | null {
    if (isTooWide(bounds))
      return t('offline.areas.tooWide', { most: format.distance(LONGEST_AREA_SIDE_M) });
    if ((count ?? 0) > MAX_AREA_FINDINGS)
      return t('offline.areas.tooMany', { most: format.number(MAX_AREA_FINDINGS) });
    if ((areas?.length ?? 0) >= MAX_AREAS) return t('offline.areas.full', { most: MAX_AREAS });
    return online ? null : t('offline.areas.needsConnection');
  }
  const reason = blocker();

  return (
    <Column gap={space.md}>
      <AreaOutline bounds={bounds} />
      <Card testID="new-area">
        <Fact label={t('offline.areas.extent')} value={sides} />
        {count !== undefined && count <= MAX_AREA_FINDINGS && (
          <>
            <Fact label={t('offline.areas.openFindings')} value={format.number(count)} />
            <Fact
              label={t('offline.areas.size')}
              value={t('offline.areas.about', { size: format.bytes(estimateBytes(bounds, count)) })}
            />
          </>
        )}
        <AreaProgress id={areaIdOf(bounds)}>
          {reason !== null ? (
            <Notice tone="warning" message={reason} testID="area-obstacle" />
          ) : count === undefined ? (
            <QueryFallback query={query} />
          ) : (
            <Button
              icon="download"
              label={t('offline.areas.save')}
              disabled={download !== null}
              onPress={() => void savedAreas.save(bounds)}
              testID="area-save"
            />
          )}
        </AreaProgress>
      </Card>
    </Column>
  );
}
