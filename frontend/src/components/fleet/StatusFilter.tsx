import { VEHICLE_STATUSES, type Vehicle, type VehicleStatus } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVehicleCounts, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useFormat } from '@/src/hooks/use-format';
import { radii, sizes, space, themedStyles, toneFill } from '@/src/theme';
import { AppText, Icon, Row, Touchable } from '../ui';
import { STATUS_LOOKS } from './vehicle-looks';

interface StatusFilterProps {
  vehicles: Watched<Vehicle>;
  value: VehicleStatus | undefined;
  onChange(status: VehicleStatus | undefined): void;
}

/** The live count of each status. A tap shows only that status, and a second tap all of them again. */
export function StatusFilter({ vehicles, value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const counts = useVehicleCounts(vehicles);
  if (!counts) return null;
  return (
    <View role="group" aria-label={t('fleet.filter')} style={styles.strip}>
      {VEHICLE_STATUSES.map((status) => {
        const isOn = status === value;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isOn}
            onPress={() => onChange(isOn ? undefined : status)}
            style={[styles.count, isOn && styles.on]}
            testID={`fleet-count-${status}`}
          >
            <Row gap={6}>
              <Icon
                name={isOn ? 'check' : STATUS_LOOKS[status].icon}
                tone={isOn ? 'action' : STATUS_LOOKS[status].tone}
                size={14}
              />
              <AppText variant="strong" tabular>
                {format.number(counts[status])}
              </AppText>
            </Row>
            <AppText variant="caption" tone={isOn ? 'action' : 'secondary'} centred>
              {t(`terms.vehicleStatus.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.lg + 2,
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  on: toneFill(theme, 'action'),
}));
