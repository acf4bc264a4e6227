import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Row, Sheet, type IconName } from '@/src/components/ui';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';

type Toggle = 'showsDefects' | 'showsAssets' | 'showsRoadNames';

function LayerChip({ name, icon }: { name: Toggle; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const isOn = useMapSetting(name);
  const changeSettings = useChangeMapSettings();
  return (
    <Chip
      role="checkbox"
      aria-checked={isOn}
      isOn={isOn}
      icon={isOn ? 'check' : icon}
      label={t(`map.layers.${name}`)}
      onPress={() => changeSettings({ [name]: !isOn })}
      testID={`map-layer-${name}`}
    />
  );
}

export function LayersSheet({
  isOpen,
  onClose,
  onSaveArea,
  legend,
}: {
  isOpen: boolean;
  onClose(): void;
  onSaveArea(): void;
  legend: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const isFleet = useMapSetting('mode') === 'fleet';
  return (
    <Sheet
      isOpen={isOpen}
      title={t('map.layers.title')}
      onClose={onClose}
      footer={
        <Button
          kind="tinted"
          tone="action"
          icon="download-cloud"
          label={t('offline.areas.save')}
          onPress={onSaveArea}
          testID="map-save-area"
        />
      }
      testID="map-layers-sheet"
    >
      <Row wrap role="group" aria-label={t('map.layers.title')}>
        {!isFleet && (
          <>
            <LayerChip name="showsDefects" icon="alert-triangle" />
            <LayerChip name="showsAssets" icon="box" />
          </>
        )}
        <LayerChip name="showsRoadNames" icon="type" />
      </Row>
      {legend}
    </Sheet>
  );
}
