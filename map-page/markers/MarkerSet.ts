import * as L from 'leaflet';

import type {GeographicPosition} from '@/domain/geodesy';

import {toLatLng} from '../coordinates';

export interface MarkerSpec {
  /** Equal for markers that look and act the same. */
  contentKey: string;
  position: GeographicPosition;
  /** The element is centred on `position`. */
  createContent: () => HTMLElement;
  onPress?: () => void;
  zIndexOffset?: number;
  /** For place names, since tiles have their own. */
  isUnderTiles?: boolean;
}

function createMarker(spec: MarkerSpec): L.Marker {
  const marker = L.marker(toLatLng(spec.position), {
    icon: L.divIcon({
      html: spec.createContent(),
      className: 'marker',
      iconSize: [0, 0],
    }),
    interactive: Boolean(spec.onPress),
    // The content is a button, which the browser makes focusable.
    keyboard: false,
    pane: spec.isUnderTiles ? 'names' : 'markerPane',
    zIndexOffset: spec.zIndexOffset ?? 0,
  });
  return spec.onPress ? marker.on('click', spec.onPress) : marker;
}

/** Keeps unchanged markers in place, so that they neither flicker nor lose focus. */
export class MarkerSet {
  private readonly markers = new Map<string, L.Marker>();
  private readonly map: L.Map;

  constructor(map: L.Map) {
    this.map = map;
    map.createPane('names');
  }

  replaceMarkers(specs: readonly MarkerSpec[]): void {
    const specsByKey = new Map(
      specs.map(spec => [
        `${spec.position.latitude} ${spec.position.longitude} ${spec.contentKey}`,
        spec,
      ]),
    );
    for (const [key, marker] of this.markers) {
      if (!specsByKey.has(key)) {
        marker.remove();
        this.markers.delete(key);
      }
    }
    for (const [key, spec] of specsByKey) {
      if (!this.markers.has(key)) {
        this.markers.set(key, createMarker(spec).addTo(this.map));
      }
    }
  }
}
