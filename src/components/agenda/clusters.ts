import Supercluster from "supercluster";

import type { Coordinates } from "@/adapters/location";
import type { MapViewport } from "@/adapters/views";

const TILE_SIZE_POINTS = 256;
const CLUSTER_RADIUS_POINTS = 56;
/** Street level. Items still together at this zoom are listed instead of separated. */
const MAX_ZOOM = 17;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

const MIN_SPAN_DEGREES = 0.01;
const MAX_LAT_SPAN_DEGREES = 160;
const MAX_LNG_SPAN_DEGREES = 360;
const SPAN_PADDING_FACTOR = 1.6;

export interface Cluster<Item> extends Coordinates {
  items: Item[];
  /** The zoom at which the items separate, or null if they never do. */
  expansionZoom: number | null;
}

type ClusterIndex<Item> = Supercluster<{ item: Item }, object>;

export function createClusterIndex<Item extends Coordinates>(items: Item[]): ClusterIndex<Item> {
  const index: ClusterIndex<Item> = new Supercluster({
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    items.map((item) => ({
      type: "Feature",
      properties: { item },
      geometry: { type: "Point", coordinates: [item.lng, item.lat] },
    })),
  );
}

/** Covers the whole world, so that no marker appears late during a pan. An agenda is small. */
export function listClusters<Item>(index: ClusterIndex<Item>, zoom: number): Cluster<Item>[] {
  return index.getClusters(WORLD_BOUNDS, zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if ("item" in properties) return { lat, lng, items: [properties.item], expansionZoom: null };
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      lat,
      lng,
      items: leaves.map((leaf) => leaf.properties.item),
      expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
    };
  });
}

/** Returns the whole-number web-map zoom at which `region` fills a map `width` points wide. */
export function computeZoom(region: MapViewport, width: number): number {
  const zoom = Math.log2((360 * width) / (TILE_SIZE_POINTS * Math.abs(region.lngSpan)));
  return Math.min(MAX_ZOOM, Math.max(0, Math.round(zoom)));
}

export function createRegionAtZoom(
  { lat, lng }: Coordinates,
  zoom: number,
  width: number,
): MapViewport {
  const lngSpan = (360 * width) / (TILE_SIZE_POINTS * 2 ** zoom);
  return { lat, lng, lngSpan, latSpan: lngSpan * Math.cos((lat * Math.PI) / 180) };
}

function fitAxis(values: number[], maxSpan: number): [centre: number, span: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_PADDING_FACTOR);
  return [(min + max) / 2, Math.min(maxSpan, span)];
}

/** `points` must not be empty. */
export function fitRegion(points: Coordinates[]): MapViewport {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const [lat, latSpan] = fitAxis(latitudes, MAX_LAT_SPAN_DEGREES);
  const [lng, lngSpan] = fitAxis(longitudes, MAX_LNG_SPAN_DEGREES);
  // MapKit throws for a region that extends past a pole.
  return { lat, lng, lngSpan, latSpan: Math.min(latSpan, 2 * (90 - Math.abs(lat))) };
}
