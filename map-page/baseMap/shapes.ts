import type {
  FeatureCollection,
  MultiLineString,
  MultiPolygon,
  Position,
} from 'geojson';
import * as L from 'leaflet';

import background from '../data/background.json';
import provinces from '../data/provinces.json';
import type {CanvasFrame} from './ViewportCanvas';

export type LayerName = 'provinces' | 'neighbors' | 'lakes' | 'roads';

type LayerData = FeatureCollection<MultiPolygon | MultiLineString>;

/** A ring or a line in Web Mercator pixels at zoom 0. */
interface Shape {
  points: L.Point[];
  bounds: L.Bounds;
}

/** A vertex this close to the previous one changes nothing visible. */
const MIN_SEGMENT_LENGTH_PX = 1.5;

const shapesByLayer = new Map<LayerName, Shape[]>();

function projectShape(positions: Position[]): Shape {
  const points = positions.map(([longitude = 0, latitude = 0]) =>
    L.CRS.EPSG3857.latLngToPoint(L.latLng(latitude, longitude), 0),
  );
  return {points, bounds: L.bounds(points)};
}

function projectLayer(layerName: LayerName): Shape[] {
  const features =
    layerName === 'provinces'
      ? (provinces as LayerData).features
      : (background as LayerData).features.filter(
          ({properties}) => properties?.layer === layerName,
        );
  return features
    .flatMap(({geometry}) =>
      geometry.type === 'MultiPolygon'
        ? geometry.coordinates.flat()
        : geometry.coordinates,
    )
    .map(projectShape);
}

/** Projects a layer at its first use, so that the first view does not pay for the roads. */
function getShapes(layerName: LayerName): Shape[] {
  const shapes = shapesByLayer.get(layerName) ?? projectLayer(layerName);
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
