import type { Vehicle, VehicleStatus } from '@road-inspect/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePicked, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useErrorText } from '@/src/hooks/use-error-text';
import { useOnline } from '@/src/hooks/use-session';
import { radii, themedStyles } from '@/src/theme';
import { Button, Column, IconButton, Notice, Row } from '../ui';
import { LivePause } from './LivePause';
import { StatusFilter } from './StatusFilter';

const USUAL_HEIGHT = 64;

interface FleetHeaderProps {
  vehicles: Watched<Vehicle>;
  status: VehicleStatus | undefined;
  onStatusChange(status: VehicleStatus | undefined): void;
  /** Is given the height that the header covers. */
  onShowAll(height: number): void;
}

/** Over the map: the counts that filter it, or why there are none. */
export function FleetHeader({
  vehicles,
  status,
  onStatusChange,
  onShowAll,
}: FleetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const styles = useStyles();
  const online = useOnline();
  const height = useRef(USUAL_HEIGHT);
  const { size, error } = usePicked(vehicles, ({ byId, error }) => ({ size: byId?.size, error }));

  function notice(): ReactNode {
    if (size) return <LivePause list={vehicles} />;
    if (size === 0)
      return <Notice icon="truck" message={`${t('fleet.none')}. ${t('fleet.noneHint')}`} />;
    if (!online)
      return (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t('fleet.needsConnection')}
          testID="fleet-offline"
        />
      );
    if (!error) return <Notice icon="loader" message={t('common.loading')} />;
    return (
      <Notice tone="danger" icon="alert-triangle" message={errorText(error)}>
        <Button
          compact
          kind="tinted"
          label={t('common.retry')}
          onPress={() => void vehicles.refetch()}
        />
      </Notice>
    );
  }

  return (
    <Column
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
    >
      {size ? (
        <Row>
          <Column fill>
            <StatusFilter vehicles={vehicles} value={status} onChange={onStatusChange} />
          </Column>
          <IconButton
            kind="floating"
            icon="maximize"
            label={t('fleet.showAll')}
            onPress={() => onShowAll(height.current)}
            testID="fleet-show-all"
          />
        </Row>
      ) : null}
      <View style={styles.ground}>{notice()}</View>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  ground: { borderRadius: radii.md, backgroundColor: theme.surface },
}));
