import { z } from 'zod';
import { messageOf, refusal } from '../faults';
import { tableOfFeatures, type SourceTable } from './source-table';

const namedCrsSchema = z.object({ properties: z.object({ name: z.string() }) });

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw refusal(`The file is not complete, valid JSON. ${messageOf(error)}`);
  }
}

function featuresOf(document: unknown): unknown[] {
  if (Array.isArray(document)) return document;
  if (isObject(document) && Array.isArray(document.features)) return document.features;
  if (isObject(document) && document.type === 'Feature') return [document];
  throw refusal('The file is JSON but not GeoJSON: it has no list of "features".');
}

export function readGeoJson(text: string): SourceTable {
  const document = parseJson(text);
  const features = featuresOf(document).map((feature) => {
    if (!isObject(feature)) return { properties: {}, geometry: null };
    const properties = isObject(feature.properties) ? feature.properties : {};
    if (feature.id !== undefined) properties.id ??= feature.id;
    return { properties, geometry: feature.geometry };
  });
  const crs = namedCrsSchema.safeParse(isObject(document) && document.crs).data?.properties.name;
  return tableOfFeatures(features, crs);
}
