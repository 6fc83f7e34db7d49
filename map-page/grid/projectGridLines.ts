import * as L from 'leaflet';

import {computePixelsPerDegree} from '@/domain/map';

import {listGridLines, selectGridInterval} from './gridLines';

interface ProjectedGridLine {
  /** Pixels from the top edge for a parallel, and from the left edge for a meridian. */
  offset: number;
  label: string;
}

/** Returns the WGS84 parallels and meridians that cross `pixelBounds` at `zoom`. */
export function projectGridLines(
  pixelBounds: L.Bounds,
  zoom: number,
): Record<'parallels' | 'meridians', ProjectedGridLine[]> {
  const crs = L.CRS.EPSG3857;
  const origin = pixelBounds.getTopLeft();
  const northWest = crs.pointToLatLng(origin, zoom);
  const southEast = crs.pointToLatLng(pixelBounds.getBottomRight(), zoom);
  const interval = selectGridInterval(computePixelsPerDegree(zoom));
  const getOffset = (latitude: number, longitude: number) =>
    crs
      .latLngToPoint(L.latLng(latitude, longitude), zoom)
      .subtract(origin)
      .round();

  return {
    parallels: listGridLines(southEast.lat, northWest.lat, interval, 'NS').map(
      ({angleDeg, label}) => ({offset: getOffset(angleDeg, 0).y, label}),
    ),
    meridians: listGridLines(northWest.lng, southEast.lng, interval, 'EW').map(
      ({angleDeg, label}) => ({offset: getOffset(0, angleDeg).x, label}),
    ),
  };
}
