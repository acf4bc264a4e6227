// Redraws frontend/assets/map/icons.json. Run it with `npx tsx` after changing the art or the theme's colours.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MAP_ICON_ART } from '../lib/map-icon-art';
import { FRONTEND } from '../lib/run';

const SCALE = 3;

const icons = await Promise.all(
  MAP_ICON_ART.map(async ([name, { width, height, shapes }]) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SCALE}" height="${height * SCALE}" viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
    const png = await sharp(Buffer.from(svg))
      .png({ palette: true, colours: 16, dither: 0 })
      .toBuffer();
    return [
      name,
      { width, height, scale: SCALE, uri: `data:image/png;base64,${png.toString('base64')}` },
    ];
  }),
);
writeFileSync(
  join(FRONTEND, 'assets/map/icons.json'),
  `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
);
