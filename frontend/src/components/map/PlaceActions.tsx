import { coordinatesText, type LatLng, type OrderPlace } from '@road-inspect/domain';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { logError } from '@/src/application/log';
import { showToast, showUnexpectedError } from '@/src/context/overlays';
import { placeText } from '@/src/i18n/place-text';
import { navigateTo, sharePlace, type HandOff } from '@/src/services/place-hand-off';
import { Button, Row, type ButtonProps } from '../ui';

function tellOfCopy(handOff: HandOff): void {
  if (handOff === 'copied') showToast({ tone: 'live', message: i18next.t('crew.copied') });
}

/** Hands a position to the phone's own maps app. */
export function NavigateButton({
  place,
  ...button
}: { place: LatLng } & Pick<ButtonProps, 'kind' | 'compact'>): ReactNode {
  const { t } = useTranslation();
  const navigate = (): void =>
    void navigateTo(place).then(tellOfCopy, (error: unknown) => {
      logError('open a maps app', error);
      showToast({
        tone: 'warning',
        message: t('crew.noMapsApp', { coordinates: coordinatesText(place) }),
      });
    });
  return (
    <Button
      kind="tinted"
      tone="action"
      icon="navigation"
      label={t('crew.navigate')}
      onPress={navigate}
      style={styles.action}
      testID="place-navigate"
      {...button}
    />
  );
}

/** Navigate and Share. `title` names the thing, with its number. */
export function PlaceActions({ title, place }: { title: string; place: OrderPlace }): ReactNode {
  const { t } = useTranslation();
  const message = [title, placeText(t, place), coordinatesText(place)].filter(Boolean).join('\n');
  return (
    <Row wrap>
      <NavigateButton compact place={place} />
      <Button
        compact
        kind="tinted"
        icon="share-2"
        label={t('crew.share')}
        onPress={() => void sharePlace(message).then(tellOfCopy, showUnexpectedError)}
        style={styles.action}
        testID="place-share"
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
