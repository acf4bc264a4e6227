import { centreOf, isProblem, type Bounds, type Geometry } from '@road-inspect/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_AREA_FINDINGS, sidesOf } from '@/src/application/saved-areas/area-extent';
import { Unreachable } from '@/src/application/unreachable';
import { useErrorText } from '@/src/hooks/use-error-text';
import { useFormat } from '@/src/hooks/use-format';
import { useSavedAreas } from '@/src/hooks/saved-areas/use-saved-areas';
import { MiniMap } from '../map/MiniMap';
import { AppText, Button, Column, Notice, ProgressBar, Row } from '../ui';

export function useSidesText(bounds: Bounds): string {
  const { distance } = useFormat();
  const { widthM, heightM } = sidesOf(bounds);
  return `${distance(widthM)} × ${distance(heightM)}`;
}

export function AreaOutline({ bounds }: { bounds: Bounds }): ReactNode {
  const [west, south, east, north] = bounds;
  const outline = useMemo(
    (): Geometry => ({
      type: 'Polygon',
      coordinates: [
        [
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ],
      ],
    }),
    [west, south, east, north],
  );
  return <MiniMap point={centreOf(bounds)} geometry={outline} />;
}

/** An area's progress while it downloads; otherwise why it last failed, if it did, and its `children`. */
export function AreaProgress({ id, children }: { id: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { download, failure, savedAreas } = useSavedAreas();

  function reasonOf(error: unknown): string {
    if (isProblem(error, 'too_large'))
      return t('offline.areas.tooMany', { most: format.number(MAX_AREA_FINDINGS) });
    return isProblem(error) || error instanceof Unreachable
      ? errorText(error)
      : t('offline.areas.failed');
  }

  if (download?.id === id) {
    return (
      <Column testID="area-progress">
        <Row spread>
          <AppText variant="label" tabular>
            {t('offline.areas.saving', { percent: format.percent(download.fraction) })}
          </AppText>
          <Button
            compact
            kind="bare"
            label={t('common.cancel')}
            onPress={() => savedAreas.cancel()}
            testID="area-cancel"
          />
        </Row>
        <ProgressBar fraction={download.fraction} label={t('offline.areas.save')} />
      </Column>
    );
  }
  return (
    <>
      {failure?.id === id && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={reasonOf(failure.error)}
          testID="area-failure"
        />
      )}
      {children}
    </>
  );
}
