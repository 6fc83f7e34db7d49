import * as L from 'leaflet';

import type {GeographicPosition} from '@/domain/geodesy';

import {computeLayerOrigin, toLatLng} from '../coordinates';
import {createElement} from '../elements';

export interface MarkerSpec {
  /** Equal for markers that look and act the same. */
  contentKey: string;
  position: GeographicPosition;
  /** The element is centred on `position`. */
  createContent: () => HTMLElement;
  onPress?: () => void;
  zIndex?: number;
  /** For place names, since tiles have their own. */
  isUnderTiles?: boolean;
}

interface Marker {
  spec: MarkerSpec;
  element: HTMLElement;
}

/**
 * Keeps unchanged markers in place, so that they neither flicker nor lose focus.
 * A marker is one element: `L.Marker` is too slow to create dozens after a pan.
 */
export class MarkerSet {
  private readonly markers = new Map<string, Marker>();
  private readonly map: L.Map;
  private readonly namesPane: HTMLElement;

  constructor(map: L.Map, onPressBackground: () => void) {
    this.map = map;
    this.namesPane = map.createPane('names');
    map.on('zoomanim', ({center, zoom}) =>
      this.positionMarkers(
        this.markers.values(),
        zoom,
        computeLayerOrigin(map, center, zoom),
      ),
    );
    map.on('zoom viewreset', () => this.positionMarkers(this.markers.values()));
    // Unlike a DOM listener, the map does not take the end of a drag for a click.
    map.on('click', ({originalEvent}) => {
      const path = originalEvent.composedPath();
      const marker = [...this.markers.values()].find(({element}) =>
        path.includes(element),
      );
      (marker?.spec.onPress ?? onPressBackground)();
    });
  }

  replaceMarkers(specs: readonly MarkerSpec[]): void {
    const specsByKey = new Map(
      specs.map(spec => [
        `${spec.position.latitude} ${spec.position.longitude} ${spec.contentKey}`,
        spec,
      ]),
    );
    for (const [key, {element}] of this.markers) {
      if (!specsByKey.has(key)) {
        element.remove();
        this.markers.delete(key);
      }
    }
    for (const [key, spec] of specsByKey) {
      if (!this.markers.has(key)) {
        this.markers.set(key, this.addMarker(spec));
      }
    }
  }

  private addMarker(spec: MarkerSpec): Marker {
    const element = createElement(
      'div',
      'marker leaflet-zoom-animated',
      spec.createContent(),
    );
    element.style.zIndex = String(spec.zIndex ?? 0);
    const marker = {spec, element};
    this.positionMarkers([marker]);
    (spec.isUnderTiles
      ? this.namesPane
      : this.map.getPanes().markerPane
    ).append(element);
    return marker;
  }

  private positionMarkers(
    markers: Iterable<Marker>,
    zoom = this.map.getZoom(),
    layerOrigin = this.map.getPixelOrigin(),
  ): void {
    for (const {spec, element} of markers) {
      const pixel = this.map.project(toLatLng(spec.position), zoom);
      L.DomUtil.setPosition(element, pixel.subtract(layerOrigin).round());
    }
  }
}
