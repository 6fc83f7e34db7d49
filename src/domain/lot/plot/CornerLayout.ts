import type {CollisionIndex} from './CollisionIndex';
import type {ProjectedBoundary} from './boundary';
import {
  type Corner,
  type CornerMarker,
  DOT_RADIUS,
  placeCenteredMarker,
  placeOffsetMarker,
} from './cornerMarker';
import {
  type Point,
  type Size,
  isInsideFrame,
  measureDistance,
} from './geometry';
import {formatCirclePath, formatSegmentPath} from './pathData';
import type {PlotDrawing} from './types';

/** Square plot units of frame for each badge. More badges would hide the lot's shape. */
const MIN_AREA_PER_BADGE = 7000;

/** Plot units between the corners that get a number, and between those that get a dot. */
const NUMBER_SPACING = 16;
const DOT_SPACING = 3 * DOT_RADIUS;

/** Up to this many corners in view, each is numbered however close it is to the next. */
const MAX_UNSAMPLED_CORNER_COUNT = 30;

/** Square plot units of frame for each sampled corner. Bounds the work for a very jagged boundary. */
const MIN_AREA_PER_SAMPLE = 700;

/** Numbers the corners in view, in the order in which the caller asks for them. */
export class CornerLayout {
  private readonly boundary: ProjectedBoundary;
  private readonly collisions: CollisionIndex;
  private readonly frameArea: number;
  private readonly visibleCorners: Corner[] = [];
  private readonly hasBadges: boolean;
  private readonly markers = new Map<Corner, CornerMarker>();

  constructor(
    boundary: ProjectedBoundary,
    frame: Size,
    collisions: CollisionIndex,
    canUseBadges: boolean,
  ) {
    this.boundary = boundary;
    this.collisions = collisions;
    this.frameArea = frame.width * frame.height;
    boundary.vertices.forEach((point, index) => {
      if (index < boundary.cornerCount && isInsideFrame(point, frame)) {
        this.visibleCorners.push({index, point});
      }
    });
    this.hasBadges =
      canUseBadges &&
      this.visibleCorners.length <= this.frameArea / MIN_AREA_PER_BADGE;
  }

  /** Call it before the lines are added to the collision index, because a badge covers its own. */
  placeCenteredBadges(): void {
    for (const corner of this.hasBadges ? this.visibleCorners : []) {
      this.addMarker(
        corner,
        placeCenteredMarker(corner, this.boundary, this.collisions),
      );
    }
  }

  placeNumber(cornerIndex: number): void {
    this.placeNumbers(
      this.visibleCorners.filter(({index}) => index === cornerIndex),
    );
  }

  placeRemainingNumbers(): void {
    this.placeNumbers(this.sampleCorners(NUMBER_SPACING));
  }

  drawMarkers(): PlotDrawing {
    const markers = [...this.markers.values()];
    const dots = [
      ...new Set([...this.sampleCorners(DOT_SPACING), ...this.markers.keys()]),
    ];
    return {
      paths: {
        cornerDots: dots
          .map(({point}) => formatCirclePath(point, DOT_RADIUS))
          .join(''),
        leaders: markers
          .map(({leader}) => (leader ? formatSegmentPath(leader) : ''))
          .join(''),
        cornerBadges: markers
          .map(({label, badgeRadius}) =>
            badgeRadius ? formatCirclePath(label.center, badgeRadius) : '',
          )
          .join(''),
      },
      labels: markers.map(({label}) => label),
    };
  }

  private placeNumbers(corners: readonly Corner[]): void {
    for (const corner of corners) {
      if (!this.markers.has(corner)) {
        this.addMarker(
          corner,
          placeOffsetMarker(
            corner,
            this.boundary,
            this.hasBadges,
            this.collisions,
          ),
        );
      }
    }
  }

  private addMarker(corner: Corner, marker: CornerMarker | null): void {
    if (marker) {
      this.markers.set(corner, marker);
    }
  }

  /** Returns the visible corners that are at least `spacing` from the previous one returned. */
  private sampleCorners(spacing: number): Corner[] {
    if (this.visibleCorners.length <= MAX_UNSAMPLED_CORNER_COUNT) {
      return this.visibleCorners;
    }
    let previous: Point | undefined;
    const samples = this.visibleCorners.filter(({point}) => {
      if (previous && measureDistance(previous, point) < spacing) {
        return false;
      }
      previous = point;
      return true;
    });
    const stride = Math.ceil(
      (samples.length * MIN_AREA_PER_SAMPLE) / this.frameArea,
    );
    return samples.filter((_, index) => index % stride === 0);
  }
}
