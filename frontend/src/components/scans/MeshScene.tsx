import { useEffect, type ReactNode } from 'react';
import { DoubleSide, type BufferGeometry } from 'three';
import type { StoreApi } from 'zustand/vanilla';
import { spun, type Orbit } from '@/src/application/scans/orbit';
import { useFrame, useThree } from './fiber-canvas';

interface MeshSceneProps {
  geometry: BufferGeometry;
  orbit: StoreApi<Orbit>;
  isSpinning: boolean;
}

/** After a pause, the first frame's delay is the length of the pause. */
const LONGEST_FRAME_SECONDS = 0.1;

/** Draws a frame only when the camera has moved, to save the battery. */
export function MeshScene({ geometry, orbit, isSpinning }: MeshSceneProps): ReactNode {
  const redraw = useThree(({ invalidate }) => invalidate);
  useEffect(() => {
    redraw();
    return orbit.subscribe(() => redraw());
  }, [orbit, redraw, isSpinning]);

  useFrame(({ camera, size }, seconds) => {
    if (isSpinning)
      orbit.setState(spun(orbit.getState(), Math.min(seconds, LONGEST_FRAME_SECONDS)));
    const { yaw, pitch, distance } = orbit.getState();
    const toFitWidth = Math.max(1, size.height / size.width);
    camera.position.setFromSphericalCoords(distance * toFitWidth, Math.PI / 2 - pitch, yaw);
    // A little low, since perspective enlarges the near edge.
    camera.lookAt(0, -0.15, 0);
  });

  return (
    <>
      <ambientLight intensity={1.1} />
      <directionalLight position={[2, 2.2, 1]} intensity={2.4} />
      <mesh geometry={geometry}>
        <meshLambertMaterial vertexColors side={DoubleSide} />
      </mesh>
    </>
  );
}
