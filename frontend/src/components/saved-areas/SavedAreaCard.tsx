import { centreOf } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedArea } from '@/src/application/saved-areas/saved-areas';
import { askToConfirm } from '@/src/context/overlays';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useSavedAreas } from '@/src/hooks/saved-areas/use-saved-areas';
import { useOnline } from '@/src/hooks/use-session';
import { AppText, Button, Card, Column, FigureStrip, IconButton, IconDisc, Row } from '../ui';
import { AreaProgress, useSidesText } from './AreaParts';

export function SavedAreaCard({ area }: { area: SavedArea }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const sides = useSidesText(area.bounds);
  const { download, savedAreas } = useSavedAreas();
  const name = area.name
    ? t('offline.areas.around', { road: area.name })
    : t('offline.areas.unnamed');

  async function remove(): Promise<void> {
    const question = {
      title: t('offline.areas.removeQuestion'),
      message: t('offline.areas.removeHint'),
      confirmLabel: t('offline.areas.remove'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await savedAreas.remove(area.id);
  }

  return (
    <Card testID="saved-area">
      <Row gap={12}>
        <IconDisc name="check" tone="live" />
        <Column fill gap={2}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="small" tone="muted">
            {sides}
          </AppText>
          <AppText variant="small" tone="muted">
            {t('offline.updated', { ago: format.ago(area.savedAt, now) })}
          </AppText>
        </Column>
      </Row>
      <FigureStrip
        figures={[
          { label: t('common.tabs.findings'), value: format.number(area.defects.length) },
          { label: t('offline.areas.assets'), value: format.number(area.assetCount) },
          { label: t('offline.areas.size'), value: format.bytes(area.bytes) },
        ]}
      />
      <AreaProgress id={area.id}>
        <Row>
          <Column fill>
            <Button
              kind="tinted"
              icon="refresh-cw"
              label={t('offline.areas.update')}
              disabled={!online || download !== null}
              onPress={() => void savedAreas.save(area.bounds)}
              testID="area-update"
            />
          </Column>
          <IconButton
            icon="map"
            label={t('common.missing.action')}
            onPress={() =>
              router.dismissTo({ pathname: '/map', params: { ...centreOf(area.bounds) } })
            }
            testID="area-show"
          />
          <IconButton
            icon="trash-2"
            label={t('common.remove', { name })}
            disabled={download !== null}
            onPress={() => void remove()}
            testID="area-remove"
          />
        </Row>
      </AreaProgress>
    </Card>
  );
}
