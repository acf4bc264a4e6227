import { reliefOf } from '@road-inspect/domain';
import {
  BufferAttribute,
  BufferGeometry,
  Color,
  Mesh,
  MeshBasicMaterial,
  type Object3D,
} from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { DEPTH_COLOURS } from '@/src/theme/depth-colours';

const RAMP = DEPTH_COLOURS.map((colour) => new Color(colour));

function parseScene(glb: ArrayBuffer): Promise<{ scene: Object3D }> {
  // The mesh is shaded by depth, so its textures, which a phone could not decode here, are never read.
  const plain = new MeshBasicMaterial();
  return new GLTFLoader()
    .register(() => ({ name: 'no-textures', loadMaterial: () => Promise.resolve(plain) }))
    .parseAsync(glb, '');
}

function shapesOf(scene: Object3D): BufferGeometry[] {
  const shapes: BufferGeometry[] = [];
  scene.updateMatrixWorld(true);
  scene.traverse((part) => {
    if (!(part instanceof Mesh)) return;
    const geometry: BufferGeometry = part.geometry;
    // Cloning also unpacks positions that are interleaved with other data.
    const position = geometry.getAttribute('position').clone();
    const corners = geometry.index?.array ?? new Uint32Array(position.count).map((_, at) => at);
    const shape = new BufferGeometry()
      .setAttribute('position', position)
      .setIndex(new BufferAttribute(new Uint32Array(corners), 1));
    shapes.push(shape.applyMatrix4(part.matrixWorld));
  });
  return shapes;
}

function coloursByDepth(positions: Float32Array): BufferAttribute {
  const { depths, texture } = reliefOf(positions);
  const deepest = depths.reduce((most, depth) => Math.max(most, depth), texture);
  const colours = new Float32Array(positions.length);
  const colour = new Color();
  depths.forEach((depth, vertex) => {
    const step = (Math.max(0, depth) / deepest) * (RAMP.length - 1);
    const [from = colour, to = from] = RAMP.slice(Math.floor(step));
    colour.lerpColors(from, to, step % 1).toArray(colours, vertex * 3);
  });
  return new BufferAttribute(colours, 3);
}

/** A scan as one geometry: coloured by depth below the road, centred, and scaled to radius 1. */
export async function scanGeometryOf(glb: ArrayBuffer): Promise<BufferGeometry> {
  const shapes = shapesOf((await parseScene(glb)).scene);
  if (shapes.length === 0) throw new Error('The scan has no triangles');
  const geometry = mergeGeometries(shapes);
  geometry.setAttribute(
    'color',
    coloursByDepth(new Float32Array(geometry.getAttribute('position').array)),
  );
  geometry.center().computeBoundingSphere();
  const scale = 1 / (geometry.boundingSphere?.radius || 1);
  geometry.scale(scale, scale, scale).computeVertexNormals();
  return geometry;
}
