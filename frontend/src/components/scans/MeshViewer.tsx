import type { Scan } from '@road-inspect/domain';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import type { BufferGeometry } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineKey } from '@/src/application/cache/query-keys';
import { dragged, FIRST_ORBIT, zoomed, type Orbit } from '@/src/application/scans/orbit';
import { useApi } from '@/src/hooks/use-session';
import { space } from '@/src/theme';
import { AppText, Column, IconButton, Row, Spinner } from '../ui';
import { DepthLegend } from './DepthLegend';
import { Canvas } from './fiber-canvas';
import { MeshScene } from './MeshScene';
import { scanGeometryOf } from './scan-geometry';

const meshQueryKey = defineKey<BufferGeometry, [meshKey: string]>('mesh');

const ZOOM_STEP = 1.3;
const CAMERA = { fov: 38, near: 0.05, far: 50 };

/** Throws a failure, for the screen to show in this viewer's place. */
function useScanGeometry({ meshKey, meshUrl }: Scan): BufferGeometry | undefined {
  const api = useApi();
  return useQuery({
    queryKey: meshQueryKey(meshKey),
    async queryFn({ signal }) {
      const url = api.mediaUrl(meshUrl ?? '');
      const { data } = await axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer', signal });
      return scanGeometryOf(data);
    },
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  }).data;
}

function orbitGestures(orbit: StoreApi<Orbit>, onDrag: () => void): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .maxPointers(1)
    .onStart(onDrag)
    .onChange(({ changeX, changeY }) =>
      orbit.setState(dragged(orbit.getState(), changeX, changeY)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => orbit.setState(zoomed(orbit.getState(), scaleChange)));
  return Gesture.Simultaneous(drag, pinch);
}

export default function MeshViewer({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const geometry = useScanGeometry(scan);
  const [isSpinning, setSpinning] = useState(!useReducedMotion());
  const [orbit] = useState(() => createStore(() => FIRST_ORBIT));
  const gestures = useMemo(() => orbitGestures(orbit, () => setSpinning(false)), [orbit]);
  const zoom = (factor: number): void => orbit.setState(zoomed(orbit.getState(), factor));

  if (!geometry) return <Spinner />;
  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          accessible
          role="img"
          aria-label={t('scans.model')}
          collapsable={false}
          style={styles.fill}
          testID="scan-mesh"
        >
          {/* On a phone the canvas would claim every touch for itself. */}
          <View style={styles.untouchable}>
            <Canvas flat frameloop="demand" camera={CAMERA}>
              <MeshScene geometry={geometry} orbit={orbit} isSpinning={isSpinning} />
            </Canvas>
          </View>
        </View>
      </GestureDetector>
      <Column gap={space.md} style={styles.controls}>
        <DepthLegend depthMm={scan.depthMm} />
        <Row>
          <Column fill>
            <AppText variant="caption" tone="muted">
              {t('scans.gestures')}
            </AppText>
          </Column>
          <IconButton
            icon="minus"
            label={t('scans.zoomOut')}
            onPress={() => zoom(1 / ZOOM_STEP)}
            testID="scan-zoom-out"
          />
          <IconButton
            icon="plus"
            label={t('scans.zoomIn')}
            onPress={() => zoom(ZOOM_STEP)}
            testID="scan-zoom-in"
          />
          <IconButton
            icon={isSpinning ? 'pause' : 'play'}
            label={t(isSpinning ? 'scans.pause' : 'scans.spin')}
            onPress={() => setSpinning(!isSpinning)}
            testID="scan-spin"
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, minHeight: 200 },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  controls: { padding: space.md, paddingTop: space.sm },
});
