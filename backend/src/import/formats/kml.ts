import { kmlWithFolders, type F as Placemark, type Folder, type Root } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { refusal } from '../faults';
import type { ReadOptions } from '../options';
import { chooseLayer, listZip, unlessDamaged, unzip } from './archive';
import { isObject } from './geojson';
import { tableOfFeatures, type SourceFeature, type SourceTable } from './source-table';
import { decodeText } from './text';

/** How a placemark is drawn, which says nothing about the thing itself. */
const STYLE =
  /^(style(Url|Hash|MapHash)|visibility|coordinateProperties|(stroke|fill|icon)(-.+)?|label-.+)$/;
const TABLE_ROW = /<tr[^<>]*>\s*<t[dh][^<>]*>([^<]*)<\/t[dh]>\s*<td[^<>]*>([^<]*)<\/td>\s*<\/tr>/gi;

function plainText(html: string): string {
  const text = html.replace(/<br\s*\/?>/gi, '\n').replace(/<\/?[a-z!][^<>]*>/gi, '');
  if (!text.includes('&')) return text;
  const parser = new DOMParser({ onError: () => undefined });
  const paragraph = parser.parseFromString(`<p>${text.replaceAll('<', '&lt;')}</p>`, 'text/html');
  return paragraph.documentElement?.textContent ?? '';
}

/** ArcGIS writes a feature's columns into its description, as a table of names and values. */
function columnsOfDescription(description: unknown): Record<string, unknown> {
  if (!isObject(description)) return description ? { description } : {};
  const html = String(description.value);
  const rows = [...html.matchAll(TABLE_ROW)].map(([, name = '', value = '']) => [
    plainText(name).trim(),
    plainText(value),
  ]);
  return rows.length > 0 ? Object.fromEntries(rows) : { description: plainText(html) };
}

function featureOf({ properties, geometry }: Placemark, folder: string): SourceFeature {
  const { description, ...rest } = properties ?? {};
  const own = Object.entries(rest).filter(([name]) => !STYLE.test(name));
  return {
    properties: {
      ...(folder && { folder }),
      ...Object.fromEntries(own),
      ...columnsOfDescription(description),
    },
    geometry,
  };
}

/** Each has its folder's name as a column, since people sort placemarks by type or status. */
function featuresIn({ children }: Root | Folder, folder = ''): SourceFeature[] {
  return children.flatMap((child) => {
    if (child.type === 'folder') return featuresIn(child, String(child.meta.name ?? folder));
    // Pictures laid over the map, and links to other files.
    return child.properties?.['@geometry-type'] ? [] : [featureOf(child, folder)];
  });
}

export function readKml(bytes: Uint8Array, { encoding, layer }: ReadOptions): SourceTable {
  const text = decodeText(bytes, encoding).trimStart();
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const features = unlessDamaged('KML', () =>
    featuresIn(kmlWithFolders(parser.parseFromString(text, 'text/xml'))),
  );
  if (features.length === 0)
    throw refusal('The file holds no placemarks. If it only links to another, import that one.');
  const folders = [...new Set(features.map(({ properties }) => String(properties.folder ?? '')))];
  const folder =
    layer &&
    chooseLayer(
      folders.map((name) => ({ name })),
      layer,
    ).name;
  return tableOfFeatures(
    features.filter(({ properties }) => !folder || properties.folder === folder),
    undefined,
  );
}

export function readKmz(zip: Uint8Array, options: ReadOptions): SourceTable {
  const paths = listZip('KMZ', zip, /\.kml$/i);
  // GDAL's doc.kml only links to a file for each layer.
  const layers = unzip('KMZ', zip, paths)
    .filter(([, bytes]) => Buffer.from(bytes).includes('Placemark'))
    .map(([path, bytes]) => ({ name: path.replace(/^.*\/|\.kml$/gi, ''), bytes }));
  const isLayered = layers.length > 1;
  const { bytes } = chooseLayer(layers, isLayered ? options.layer : undefined);
  return readKml(bytes, isLayered ? { ...options, layer: undefined } : options);
}
