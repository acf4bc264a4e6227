import { Document, Logger, NodeIO, Primitive, type GLTF, type mat4 } from '@gltf-transform/core';
import { isProblem, LIMITS, problem, type TriangleMesh } from '@road-inspect/domain';
import { isJsonWithin } from '../json-size';

const io = new NodeIO().setLogger(new Logger(Logger.Verbosity.SILENT));

const MISSING_CORNERS = 'The mesh has triangles with missing corners';
/** Each node, mesh or accessor costs the parser about 20 microseconds and 2 kB. */
const STRUCTURE_LIMITS = { depth: 32, containers: 10_000, values: 100_000 };
const MAX_PARTS = 10_000;
const JSON_LENGTH_AT = 12;
const JSON_START = 20;

interface PlacedPart extends TriangleMesh {
  matrix: mat4;
}

function refuse(reason: string): never {
  throw problem('invalid_mesh', reason);
}

function refuseAsTooLarge(): never {
  throw problem('too_large', 'A mesh may have at most 3 million triangles and 3 million vertices');
}

function refuseAsTooComplex(): never {
  throw problem('too_large', 'The file has too many nodes or parts. Join them into one mesh');
}

/** A few bytes of JSON can declare gigabytes of data, or files on other hosts. */
function checkDeclarations(json: GLTF.IGLTF): void {
  const { accessors = [], buffers = [], images = [], extensionsRequired = [] } = json;
  if (extensionsRequired.length > 0)
    refuse('Export the mesh without compression or other required extensions');
  if ([...buffers, ...images].some(({ uri }) => uri !== undefined))
    refuse('The mesh must hold all its data in its binary chunk, with no URI');
  const elements = accessors.reduce((sum, { count }) => sum + Math.abs(count), 0);
  if (!(elements <= LIMITS.meshBytes / 2)) refuseAsTooLarge();
}

function partsOf(document: Document): PlacedPart[] {
  const root = document.getRoot();
  const parts: PlacedPart[] = [];
  let vertices = 0;
  let corners = 0;
  let placed = 0;
  (root.getDefaultScene() ?? root.listScenes()[0])?.traverse((node) => {
    for (const primitive of node.getMesh()?.listPrimitives() ?? []) {
      if ((placed += 1) > MAX_PARTS) refuseAsTooComplex();
      const positions = primitive.getAttribute('POSITION')?.getArray();
      if (primitive.getMode() !== Primitive.Mode.TRIANGLES) continue;
      if (!(positions instanceof Float32Array)) continue;
      const count = positions.length / 3;
      const given = primitive.getIndices()?.getArray();
      vertices += count;
      corners += given?.length ?? count;
      if (Math.max(vertices, corners / 3) > LIMITS.meshTriangles) refuseAsTooLarge();
      const indices = given ? new Uint32Array(given) : new Uint32Array(count).map((_, at) => at);
      if (!Number.isInteger(count) || indices.length % 3 !== 0) refuse(MISSING_CORNERS);
      parts.push({ positions, indices, matrix: node.getWorldMatrix() });
    }
  });
  return parts;
}

function joinParts(parts: PlacedPart[]): TriangleMesh {
  const positions = new Float32Array(parts.reduce((sum, part) => sum + part.positions.length, 0));
  const indices = new Uint32Array(parts.reduce((sum, part) => sum + part.indices.length, 0));
  let written = 0;
  let corner = 0;
  for (const { matrix: m, ...part } of parts) {
    const firstVertex = written / 3;
    const count = part.positions.length / 3;
    for (let at = 0; at < part.indices.length; at += 1) {
      const index = part.indices[at] ?? count;
      if (index >= count) refuse(MISSING_CORNERS);
      indices[corner++] = firstVertex + index;
    }
    for (let start = 0; start < part.positions.length; start += 3) {
      const x = part.positions[start] ?? 0;
      const y = part.positions[start + 1] ?? 0;
      const z = part.positions[start + 2] ?? 0;
      positions[written++] = m[0] * x + m[4] * y + m[8] * z + m[12];
      positions[written++] = m[1] * x + m[5] * y + m[9] * z + m[13];
      positions[written++] = m[2] * x + m[6] * y + m[10] * z + m[14];
    }
  }
  return { positions, indices };
}

/** The triangles of a GLB file's scene, each where its node places it. Anything else is refused. */
export async function readGlb(content: Uint8Array): Promise<TriangleMesh> {
  try {
    // A copy that starts at byte 0, since the parser lays typed arrays over the whole buffer.
    const bytes = new Uint8Array(content);
    const header = new DataView(bytes.buffer);
    if (header.getUint32(8, true) !== bytes.length) throw problem('invalid_mesh');
    const jsonEnd = JSON_START + header.getUint32(JSON_LENGTH_AT, true);
    if (!isJsonWithin(bytes.subarray(JSON_START, jsonEnd), STRUCTURE_LIMITS)) refuseAsTooComplex();
    const file = await io.binaryToJSON(bytes);
    checkDeclarations(file.json);
    const mesh = joinParts(partsOf(await io.readJSON(file)));
    if (mesh.indices.length === 0) refuse('The file has no triangles');
    if (!mesh.positions.every(Number.isFinite))
      refuse('The mesh has a position that is not a number');
    return mesh;
  } catch (error) {
    throw isProblem(error) ? error : problem('invalid_mesh');
  }
}

export function writeGlb({ positions, indices }: TriangleMesh): Promise<Uint8Array> {
  const document = new Document();
  const buffer = document.createBuffer();
  const corners = document.createAccessor('', buffer).setArray(new Uint32Array(indices));
  const vertices = document
    .createAccessor('', buffer)
    .setType('VEC3')
    .setArray(new Float32Array(positions));
  const primitive = document
    .createPrimitive()
    .setAttribute('POSITION', vertices)
    .setIndices(corners);
  const node = document.createNode().setMesh(document.createMesh().addPrimitive(primitive));
  document.getRoot().setDefaultScene(document.createScene().addChild(node));
  return io.writeBinary(document);
}
