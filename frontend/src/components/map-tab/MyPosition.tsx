import { discAround } from '@road-inspect/domain';
import { useFocusEffect } from 'expo-router';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import {
  collectionOf,
  NO_FEATURES,
  pointFeature,
  type MapSource,
} from '@/src/application/map/map-source';
import type { PositionState } from '@/src/application/position-tracker';
import { IconButton } from '@/src/components/ui';
import { useAppCore } from '@/src/context/app-core';
import { showToast } from '@/src/context/overlays';
import { usePosition } from '@/src/hooks/use-position';
import { useTheme } from '@/src/theme';
import { positionLayers } from '../map/layers/pin-layers';
import type { MapHandle } from '../map/MapCanvas';

const NEARBY_ZOOM = 16;

/** The user's dot and its accuracy. A new fix reaches the renderer without rendering the screen. */
export function useMyPositionSource(): MapSource {
  const theme = useTheme();
  const { position } = useAppCore();
  const [features] = useState(() => createStore(() => NO_FEATURES));
  useFocusEffect(
    useCallback(() => {
      const draw = ({ fix }: PositionState): void =>
        features.setState(
          fix
            ? collectionOf([discAround(fix, fix.accuracyM ?? 0), pointFeature(fix)])
            : NO_FEATURES,
          true,
        );
      draw(position.store.getState());
      const stops = [position.store.subscribe(draw), position.hold({ ask: false })];
      return () => stops.forEach((stop) => stop());
    }, [position, features]),
  );
  return useMemo(
    () => ({ id: 'position', features, layers: positionLayers(theme) }),
    [features, theme],
  );
}

interface RecenterProps {
  map: RefObject<MapHandle | null>;
  onRecenter?: () => void;
  onDenied(): void;
}

/** The first press is what asks for the location permission. */
export function RecenterButton({ map, onRecenter, onDenied }: RecenterProps): ReactElement {
  const { t } = useTranslation();
  const { status, fix, askPermission } = usePosition();
  const [isWaiting, setWaiting] = useState(false);

  useEffect(() => {
    if (!isWaiting || (!fix && status !== 'denied')) return;
    setWaiting(false);
    if (fix) {
      const zoom = Math.max(NEARBY_ZOOM, map.current?.view()?.camera.zoom ?? 0);
      return map.current?.moveTo({ lat: fix.lat, lng: fix.lng, zoom });
    }
    showToast({ message: t('map.locationOff'), tone: 'warning' });
    onDenied();
  }, [isWaiting, fix, status, map, onDenied, t]);

  function recenter(): void {
    if (isWaiting) showToast({ message: t('map.locating'), tone: 'info' });
    askPermission();
    setWaiting(true);
    onRecenter?.();
  }

  return (
    <IconButton
      kind="floating"
      icon="navigation"
      label={t('map.recenter')}
      isActive={isWaiting}
      onPress={recenter}
      testID="map-recenter"
    />
  );
}
