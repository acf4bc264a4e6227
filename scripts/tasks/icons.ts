import { join } from 'node:path';
import sharp from 'sharp';
import { LOGO } from '../../frontend/src/theme/logo-shapes';
import { ROOT } from '../lib/run';

const NIGHT = `<linearGradient id="night" x2="1" y2="1"><stop stop-color="#16243A"/><stop offset="1" stop-color="#050A12"/></linearGradient>`;

interface Picture {
  pixels: number;
  /** The share of the picture's width that the logo takes. */
  share: number;
  hasGround: boolean;
}

const PICTURES: Record<string, Picture> = {
  'icon.png': { pixels: 1024, share: 0.72, hasGround: true },
  // Android may crop its icon to a circle of 61% of the width.
  'adaptive-icon.png': { pixels: 1024, share: 0.5, hasGround: false },
  'splash.png': { pixels: 512, share: 1, hasGround: false },
  'favicon.png': { pixels: 96, share: 0.9, hasGround: true },
};

function svgOf({ pixels, share, hasGround }: Picture): string {
  const margin = (100 - 100 * share) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${hasGround ? `${NIGHT}<rect width="100" height="100" fill="url(#night)"/>` : ''}
    <g transform="translate(${margin} ${margin}) scale(${share})">
      <path d="${LOGO.frame}" fill="none" stroke="#D4AF37" stroke-width="${LOGO.frameWidth}" stroke-linecap="round"/>
      <path d="${LOGO.road}" fill="#F5F7FA" fill-rule="evenodd"/>
    </g>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(svgOf(picture)));
  // The App Store refuses an icon with an alpha channel.
  if (picture.hasGround) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(ROOT, 'frontend/assets', name));
}
