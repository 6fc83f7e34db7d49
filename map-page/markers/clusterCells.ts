import type {GeographicPosition} from '@/domain/geodesy';
import {
  type Bounds,
  type PointCell,
  getBoundsCenter,
  mergeBounds,
} from '@/domain/map';

interface Pixel {
  x: number;
  y: number;
}

export interface Cluster extends Pick<PointCell, 'pointCount' | 'point'> {
  position: GeographicPosition;
  pixel: Pixel;
  bounds: Bounds;
}

function findNearestCluster(
  clusters: readonly Cluster[],
  pixel: Pixel,
  radiusPx: number,
): Cluster | null {
  let nearest: Cluster | null = null;
  let minSquaredDistance = radiusPx ** 2;
  for (const cluster of clusters) {
    const squaredDistance =
      (cluster.pixel.x - pixel.x) ** 2 + (cluster.pixel.y - pixel.y) ** 2;
    if (squaredDistance < minSquaredDistance) {
      nearest = cluster;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

/**
 * Merges `cells` into clusters at least `radiusPx` apart. A cluster stays on its
 * fullest cell: a centroid could overlap a neighbor or fall between two islands.
 */
export function clusterCells(
  cells: readonly PointCell[],
  projectPosition: (position: GeographicPosition) => Pixel,
  radiusPx: number,
): Cluster[] {
  const clusters: Cluster[] = [];
  // The position breaks ties, so that the order of `cells` does not change the result.
  const sortedCells = [...cells].sort(
    (first, second) =>
      second.pointCount - first.pointCount ||
      first.south - second.south ||
      first.west - second.west,
  );
  for (const {pointCount, point, south, west, north, east} of sortedCells) {
    const bounds = {south, west, north, east};
    const position = getBoundsCenter(bounds);
    const pixel = projectPosition(position);
    const cluster = findNearestCluster(clusters, pixel, radiusPx);
    if (cluster) {
      cluster.pointCount += pointCount;
      cluster.point = null;
      cluster.bounds = mergeBounds(cluster.bounds, bounds);
    } else {
      clusters.push({pointCount, point, position, pixel, bounds});
    }
  }
  return clusters;
}

/** At most four characters: `116`, `3.9k`, `45k`. */
export function abbreviateCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return `${(count / 1000).toFixed(count <= 9950 ? 1 : 0)}k`;
}
