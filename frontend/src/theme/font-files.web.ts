import Feather from '@expo/vector-icons/Feather';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import { fonts } from './tokens';

const SCRIPTS = [
  [latinExtended, 'U+0100-02FF, U+1E00-1EFF'],
  [cyrillic, 'U+0400-04FF, U+2116'],
  [greek, 'U+0370-03FF'],
  [latin, 'U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-22FF'],
] as const;
const WEIGHTS = { [fonts.regular]: '400', [fonts.medium]: '500', [fonts.semibold]: '600' };

// A browser fetches only the scripts that it shows, and one file holds every weight.
for (const [family, weight] of Object.entries(WEIGHTS))
  for (const [file, unicodeRange] of SCRIPTS) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { weight, unicodeRange, display: 'swap' }));
  }

export const FONT_FILES = Feather.font;
