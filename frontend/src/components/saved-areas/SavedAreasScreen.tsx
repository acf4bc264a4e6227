import { boundsSchema } from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findingsFilterSchema } from '@/src/application/findings/findings-filter';
import { areaAround } from '@/src/application/saved-areas/area-extent';
import { areaIdOf } from '@/src/application/saved-areas/saved-areas';
import { filterFromParams } from '@/src/application/url-filter';
import { useSavedAreas } from '@/src/hooks/saved-areas/use-saved-areas';
import { useFormat } from '@/src/hooks/use-format';
import { AppText, EmptyNotice, Page, Section, Spinner } from '../ui';
import { NewAreaCard } from './NewAreaCard';
import { SavedAreaCard } from './SavedAreaCard';

/** `?bounds=w,s,e,n` is the map's view, which it offers to save. */
export function SavedAreasScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { areas } = useSavedAreas();
  const view = boundsSchema.safeParse(
    filterFromParams(findingsFilterSchema, useLocalSearchParams()).bounds,
  ).data;
  const offered = view && areaAround(view);
  const isOffered = offered !== undefined && !areas?.some(({ id }) => id === areaIdOf(offered));
  const heading = {
    eyebrow: t('offline.areas.eyebrow'),
    title: t('offline.areas.title'),
    subtitle: t('offline.areas.subtitle'),
  };
  if (!areas)
    return (
      <Page heading={heading}>
        <Spinner />
      </Page>
    );

  const total = (
    <AppText variant="caption" tone="muted">
      {format.bytes(areas.reduce((sum, { bytes }) => sum + bytes, 0))}
    </AppText>
  );
  return (
    <Page heading={heading} testID="saved-areas">
      {isOffered && <NewAreaCard bounds={offered} />}
      {areas.length > 0 && (
        <Section title={t('offline.areas.onPhone')} trailing={total}>
          {areas.map((area) => (
            <SavedAreaCard key={area.id} area={area} />
          ))}
        </Section>
      )}
      {areas.length === 0 && !isOffered && (
        <EmptyNotice
          icon="download-cloud"
          title={t('offline.areas.none')}
          hint={t('offline.areas.noneHint')}
          testID="saved-areas-none"
        />
      )}
    </Page>
  );
}
