// Draws the clip that the demo's cameras play. It needs ffmpeg: npx tsx scripts/draw-demo-clip.ts
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  CLIP_FOLDER,
  CLIP_SEGMENTS,
  SEGMENT_SECONDS,
} from '../backend/src/demo/fleet/camera-stream';

const [WIDTH, HEIGHT, HORIZON] = [640, 360, 168];
const FOCAL_PX = 430;
const CAMERA_HEIGHT_M = 1.7;
const FRAMES_A_SECOND = 24;
const FRAMES = CLIP_SEGMENTS * SEGMENT_SECONDS * FRAMES_A_SECOND;
/** The scenery repeats after the distance driven in one clip, so that the loop has no seam. */
const LOOP_M = 72;
const [NEAR_M, FAR_M] = [1.5, 3 * LOOP_M];
const WALLS = ['#c9b79c', '#b98f74', '#d8cfc0', '#9fa8ad', '#c7a27c', '#b5b9a6'];

/** Metres to the right of the camera, above the road, and ahead. */
type Point = [right: number, up: number, ahead: number];

function project([right, up, ahead]: Point): [number, number] {
  const scale = FOCAL_PX / Math.max(ahead, NEAR_M);
  return [WIDTH / 2 + right * scale, HORIZON + (CAMERA_HEIGHT_M - up) * scale];
}

function face(fill: string, ...corners: Point[]): string {
  return `<polygon fill="${fill}" points="${corners.map(project).join(' ')}"/>`;
}

function strip(fill: string, left: number, right: number, from = NEAR_M, to = FAR_M): string {
  return face(fill, [left, 0, from], [right, 0, from], [right, 0, to], [left, 0, to]);
}

function wall(
  fill: string,
  side: number,
  low: number,
  high: number,
  from: number,
  to: number,
): string {
  return face(fill, [side, low, from], [side, high, from], [side, high, to], [side, low, to]);
}

function board(fill: string, left: number, right: number, high: number, ahead: number): string {
  return face(fill, [left, 0, ahead], [left, high, ahead], [right, high, ahead], [right, 0, ahead]);
}

function house(side: number, ahead: number, index: number): string {
  const colour = WALLS[(index + (side > 0 ? 3 : 0)) % WALLS.length] ?? '';
  const floors = 2 + ((index * (side > 0 ? 5 : 2)) % 3);
  const height = floors * 3 + 0.8;
  const windows = Array.from({ length: floors * 3 }, (_, pane) => {
    const [low, from] = [1.1 + Math.floor(pane / 3) * 3, ahead + 1.2 + (pane % 3) * 3.2];
    return wall('#41505e', side, low, low + 1.5, from, from + 1.5);
  });
  const gable = (fill: string): string => board(fill, side, side * 2, height, ahead);
  return (
    gable(colour) +
    gable('#0003') +
    wall(colour, side, 0, height, ahead, ahead + 10.4) +
    windows.join('')
  );
}

function tree(side: number, ahead: number): string {
  if (ahead < NEAR_M) return '';
  const crown = (fill: string, right: number, up: number, radius: number): string => {
    const [x, y] = project([side + right, up, ahead]);
    return `<circle cx="${x}" cy="${y}" r="${(radius * FOCAL_PX) / ahead}" fill="${fill}"/>`;
  };
  const trunk = board('#4d3d30', side - 0.11, side + 0.11, 3.2, ahead);
  return (
    trunk +
    crown('#3e6640', 0.3, 3.9, 1.3) +
    crown('#4f7d49', -0.4, 4.3, 1.1) +
    crown('#62925a', 0.1, 4.9, 0.8)
  );
}

function pothole(ahead: number): string {
  if (ahead < 2) return '';
  const rim = (fill: string, size: number): string =>
    face(
      fill,
      ...Array.from({ length: 14 }, (_, corner): Point => {
        const [angle, radius] = [
          (corner / 7) * Math.PI,
          size * (1 + 0.18 * Math.sin(corner * 2.4)),
        ];
        return [0.5 + radius * Math.cos(angle), 0, ahead + 1.4 * radius * Math.sin(angle)];
      }),
    );
  return rim('#6b6c6e', 0.5) + rim('#26272a', 0.4);
}

function frameAt(drivenM: number): string {
  /** Far to near, so that nearer things cover those behind them. */
  const every = (spacingM: number, draw: (ahead: number, index: number) => string): string =>
    Array.from({ length: (FAR_M + LOOP_M) / spacingM }, (_, index) => ({
      index,
      ahead: index * spacingM - drivenM,
    }))
      .filter(({ ahead }) => ahead > -spacingM && ahead < FAR_M)
      .reverse()
      .map(({ ahead, index }) => draw(ahead, index))
      .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6fa3d4"/><stop offset="1" stop-color="#dfe8ec"/></linearGradient>
    <radialGradient id="haze"><stop stop-color="#dfe8ec"/><stop offset="1" stop-color="#dfe8ec" stop-opacity="0"/></radialGradient>
    <rect width="${WIDTH}" height="${HORIZON + 4}" fill="url(#sky)"/>
    ${strip('#a5a29a', -40, 40)}${strip('#c9c7c0', -5.7, 2.3)}${strip('#4b4e53', -5.45, 2.05)}
    ${strip('#d9d9d2', 1.7, 1.8)}${strip('#d9d9d2', -5.2, -5.1)}
    ${every(6, (ahead) => strip('#e8e8e0', -1.77, -1.63, ahead, ahead + 2.5))}
    ${every(LOOP_M, (ahead) => pothole(ahead + 40))}
    ${every(12, (ahead, index) => house(-11, ahead, index) + house(7.5, ahead, index))}
    ${every(18, (ahead) => tree(-7, ahead + 9) + tree(3.6, ahead))}
    <ellipse cx="${WIDTH / 2}" cy="${HORIZON - 6}" rx="80" ry="50" fill="url(#haze)"/>
    <path d="M0 ${HEIGHT}V346Q${WIDTH / 2} 312 ${WIDTH} 346V${HEIGHT}z" fill="#141b26"/>
    <text x="${WIDTH / 2}" y="353" text-anchor="middle" font-family="sans-serif" font-size="16" font-weight="bold" letter-spacing="4" fill="#f5f7fa">SIMULATED</text>
  </svg>`;
}

const frames: Buffer[] = [];
for (let frame = 0; frame < FRAMES; frame++)
  frames.push(
    await sharp(Buffer.from(frameAt((frame / FRAMES) * LOOP_M)))
      .removeAlpha()
      .raw()
      .toBuffer(),
  );

const ffmpegArguments = `-loglevel error -y
  -f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FRAMES_A_SECOND} -i -
  -c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 31 -preset slow
  -g ${SEGMENT_SECONDS * FRAMES_A_SECOND} -sc_threshold 0
  -f hls -hls_time ${SEGMENT_SECONDS} -hls_segment_type fmp4 -hls_segment_filename %d.m4s unused.m3u8`;
execFileSync('ffmpeg', ffmpegArguments.split(/\s+/), {
  cwd: fileURLToPath(CLIP_FOLDER),
  input: Buffer.concat(frames),
});
rmSync(new URL('unused.m3u8', CLIP_FOLDER));
