import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { farApartM, ROUGH_ACCURACY_M } from '@/src/application/capture/place';
import type { DraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useFormat } from '@/src/hooks/use-format';
import { PinPicker } from '../map/PinPicker';
import { AppText, Button, Field, Notice, Row, Tag } from '../ui';
import { SettingsButton } from './SettingsButton';

interface PlaceFieldProps {
  pin: DraftPlace;
  error: string | undefined;
}

/** The pin, how good it is, and the ways to move it. */
export function PlaceField({ pin, error }: PlaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, here, wait, placeAt, moveToMe } = pin;
  const accuracyM = place?.accuracyM ?? null;
  const isRough = accuracyM !== null && accuracyM > ROUGH_ACCURACY_M;

  function status(): React.ComponentProps<typeof Tag> {
    if (!place)
      return wait === 'searching'
        ? { icon: 'loader', label: t('capture.place.searching') }
        : { icon: 'map-pin', tone: 'warning', label: t('capture.place.none') };
    const awayM = farApartM(place, here);
    if (place.isFromPhoto)
      return { icon: 'image', tone: 'info', label: t('capture.place.fromPhoto') };
    if (awayM !== null && !place.placedByHand)
      return {
        icon: 'map-pin',
        tone: 'warning',
        label: t('capture.place.away', { distance: format.distance(awayM) }),
      };
    if (accuracyM === null)
      return {
        icon: 'map-pin',
        tone: 'info',
        label: t(place.placedByHand ? 'capture.place.byHand' : 'capture.place.given'),
      };
    return {
      icon: 'crosshair',
      tone: isRough ? 'warning' : 'live',
      label: t('capture.place.gps', { accuracy: format.distance(Math.max(1, accuracyM)) }),
    };
  }

  return (
    <Field
      label={t('capture.place.label')}
      trailing={<Tag {...status()} testID="place-status" />}
      error={error}
    >
      {!place && wait !== 'searching' && (
        <Notice
          tone="warning"
          icon="map-pin"
          message={t(`capture.place.${wait}`)}
          testID={`place-${wait}`}
        >
          {wait === 'denied' && <SettingsButton />}
        </Notice>
      )}
      {isRough && (
        <Notice
          tone="warning"
          icon="crosshair"
          message={t('capture.place.rough')}
          testID="place-rough"
        />
      )}
      <PinPicker value={place} accuracyM={accuracyM} onChange={placeAt} height={220} />
      <Row spread wrap>
        {place && (
          <AppText variant="small" tone="muted">
            {t('capture.place.dragHint')}
          </AppText>
        )}
        {moveToMe && (
          <Button
            compact
            kind="tinted"
            icon="navigation"
            label={t('capture.place.useMine')}
            onPress={moveToMe}
            testID="place-use-mine"
          />
        )}
      </Row>
    </Field>
  );
}
