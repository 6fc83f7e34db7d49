import {decode} from '@googlemaps/polyline-codec';
import * as L from 'leaflet';

import type {CanvasFrame} from './ViewportCanvas';
import {
  COORDINATE_DECIMALS,
  type EncodedLayers,
  type LayerName,
} from './layers';

/** The GeoJSON in data/, which scripts/assets/writeMapPage.ts encodes and defines. */
declare const ENCODED_LAYERS: EncodedLayers;

/** A ring or a line in Web Mercator pixels at zoom 0. */
interface Shape {
  points: L.Point[];
  bounds: L.Bounds;
}

/** A vertex this close to the previous one changes nothing visible. */
const MIN_SEGMENT_LENGTH_PX = 1.5;

const shapesByLayer = new Map<LayerName, Shape[]>();

function projectShape(polyline: string): Shape {
  const points = decode(polyline, COORDINATE_DECIMALS).map(([lat, lng]) =>
    L.CRS.EPSG3857.latLngToPoint({lat, lng}, 0),
  );
  return {points, bounds: L.bounds(points)};
}

/** Projects a layer at its first use, so that the first view does not pay for the roads. */
function getShapes(layerName: LayerName): Shape[] {
  const shapes =
    shapesByLayer.get(layerName) ?? ENCODED_LAYERS[layerName].map(projectShape);
  shapesByLayer.set(layerName, shapes);
  return shapes;
}

/** Makes each visible shape of a layer the current path, and calls `paintPath` for it. */
export function traceLayer(
  {context, pixelBounds, zoom}: CanvasFrame,
  layerName: LayerName,
  paintPath: () => void,
): void {
  const scale = 2 ** zoom;
  const origin = pixelBounds.getTopLeft();
  const visibleBounds = L.bounds(
    origin.divideBy(scale),
    pixelBounds.getBottomRight().divideBy(scale),
  );

  for (const {points, bounds} of getShapes(layerName)) {
    if (!bounds.intersects(visibleBounds)) {
      continue;
    }
    context.beginPath();
    let previousX = Infinity;
    let previousY = Infinity;
    points.forEach((point, index) => {
      const x = point.x * scale - origin.x;
      const y = point.y * scale - origin.y;
      const length = Math.abs(x - previousX) + Math.abs(y - previousY);
      if (length >= MIN_SEGMENT_LENGTH_PX || index === points.length - 1) {
        context.lineTo(x, y);
        previousX = x;
        previousY = y;
      }
    });
    paintPath();
  }
}
