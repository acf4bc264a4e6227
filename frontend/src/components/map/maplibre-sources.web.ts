import type { Feature, FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import {
  collectionOf,
  currentFeatures,
  NO_FEATURES,
  onFeaturesChange,
  type MapLayer,
  type MapSource,
} from '@/src/application/map/map-source';
import { memoize } from '@/src/application/memoize';
import { toSpecification } from './maplibre-style.web';

/** Past this, loading a source whole is quicker than changing it feature by feature. */
const MAX_PATCHED_FEATURES = 20;

/** Two features that would be drawn alike get the same id. */
const withId = memoize((feature: Feature) => ({ ...feature, id: JSON.stringify(feature) }));
const byId = memoize(
  ({ features }: FeatureCollection) =>
    new Map(features.map(withId).map((feature) => [feature.id, feature])),
);

/** MapLibre then lays out only the tiles that a change touches, and none if the picture is the same. */
function patch(source: GeoJSONSource, before: FeatureCollection, after: FeatureCollection): void {
  const [drawn, wanted] = [byId(before), byId(after)];
  const remove = [...drawn.keys()].filter((id) => !wanted.has(id));
  const add = [...wanted.values()].filter(({ id }) => !drawn.has(id));
  const changes = remove.length + add.length;
  if (changes > MAX_PATCHED_FEATURES) void source.setData(collectionOf([...wanted.values()]));
  else if (changes > 0) void source.updateData({ remove, add });
}

/** Brings a map in line with a list of sources, touching only what has changed. */
export class SourceSync {
  private readonly drawn = new Map<string, { layers: MapLayer[]; data: FeatureCollection }>();
  private sources: readonly MapSource[] = [];
  private stops: (() => void)[] = [];
  private isWaiting = true;

  constructor(private readonly map: MapLibreMap) {}

  apply(sources: readonly MapSource[]): void {
    for (const stop of this.stops) stop();
    this.sources = sources;
    // Feeds change one after another, and are drawn together so that the pins can go first.
    this.stops = sources.map((source) =>
      onFeaturesChange(source, () => queueMicrotask(() => this.draw())),
    );
    this.draw();
  }

  /** Nothing is drawn until then, since the map must first have its style and icons. */
  resume(): void {
    this.isWaiting = false;
    this.draw();
  }

  /** The map is gone, and its sources with it. */
  stop(): void {
    this.drawn.clear();
    this.apply([]);
  }

  private draw(): void {
    if (this.isWaiting) return;
    const { sources } = this;
    for (const [id, { layers }] of this.drawn) {
      const next = sources.find((candidate) => candidate.id === id);
      if (next?.layers !== layers) for (const layer of layers) this.map.removeLayer(layer.id);
      if (next) continue;
      this.map.removeSource(id);
      this.drawn.delete(id);
    }
    let layerAbove: string | undefined;
    for (const source of [...sources].reverse()) {
      const { id, layers } = source;
      const [before, data] = [this.drawn.get(id), currentFeatures(source)];
      // Most sources start empty, and setting them up would hold up the first pins.
      if (!before && (data.features.length === 0 || this.isWaiting)) continue;
      this.drawn.set(id, { layers, data });
      if (data !== before?.data) this.load(source, before?.data, data);
      if (before?.layers !== layers)
        for (const layer of layers) this.map.addLayer(toSpecification(layer, id), layerAbove);
      if (!before && source.hasLivePoints) this.waitUntilDrawn(id);
      layerAbove = layers[0]?.id ?? layerAbove;
    }
  }

  /** One worker lays out every source in turn, and the first pins should not queue behind the roads. */
  private waitUntilDrawn(id: string): void {
    this.isWaiting = true;
    const { unsubscribe } = this.map.on('render', () => {
      if (!this.map.isSourceLoaded(id)) return;
      unsubscribe();
      setTimeout(() => this.resume());
    });
  }

  private load(
    { id, hasLivePoints }: MapSource,
    before: FeatureCollection | undefined,
    data: FeatureCollection,
  ): void {
    const source = this.map.getSource<GeoJSONSource>(id);
    if (source && hasLivePoints) patch(source, before ?? NO_FEATURES, data);
    else if (source) void source.setData(data);
    else if (!hasLivePoints) this.map.addSource(id, { type: 'geojson', data });
    // A point is drawn whole by the tile that holds it, so its neighbours need no copy.
    else
      this.map.addSource(id, {
        type: 'geojson',
        data: collectionOf([...byId(data).values()]),
        buffer: 1,
      });
  }
}
