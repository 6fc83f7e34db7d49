import type {CollisionIndex} from './CollisionIndex';
import type {ProjectedBoundary} from './boundary';
import {
  type Corner,
  type CornerMarker,
  DOT_RADIUS,
  measureCornerSpacing,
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
import type {PlotDrawing, PlotLineId, PlotMedium} from './types';

/** Square plot units of frame for each badge. More badges would hide the lot's shape. */
const MIN_AREA_PER_BADGE = 7000;

/** Plot units between the corners that get a number. */
const NUMBER_SPACINGS: Record<PlotMedium, number> = {screen: 32, paper: 11};

/** Among many corners, one with no number gets a dot only if both its courses are this long, in plot units. */
const MIN_DOT_SPACING = 4 * DOT_RADIUS;

/** Up to this many corners in view, each is numbered however close it is to the next. */
const MAX_UNSAMPLED_CORNER_COUNT = 30;

/** Square plot units of frame for each sampled corner. Bounds the work for a very jagged boundary. */
const MIN_AREA_PER_SAMPLE = 700;

/** Returns the corners that are at least `spacing` from the previous one returned. */
function sampleCorners(
  corners: Corner[],
  spacing: number,
  frameArea: number,
): Corner[] {
  if (corners.length <= MAX_UNSAMPLED_CORNER_COUNT) {
    return corners;
  }
  let previous: Point | undefined;
  const samples = corners.filter(({point}) => {
    if (previous && measureDistance(previous, point) < spacing) {
      return false;
    }
    previous = point;
    return true;
  });
  const stride = Math.ceil((samples.length * MIN_AREA_PER_SAMPLE) / frameArea);
  return samples.filter((_, index) => index % stride === 0);
}

/** Numbers the corners in view, in the order in which the caller asks for them. */
export class CornerLayout {
  private readonly boundary: ProjectedBoundary;
  private readonly collisions: CollisionIndex;
  private readonly visibleCorners: Corner[] = [];
  private readonly sampledCorners: Corner[];
  private readonly hasBadges: boolean;
  private readonly markers = new Map<Corner, CornerMarker>();

  constructor(
    boundary: ProjectedBoundary,
    frame: Size,
    collisions: CollisionIndex,
    medium: PlotMedium,
  ) {
    this.boundary = boundary;
    this.collisions = collisions;
    const frameArea = frame.width * frame.height;
    boundary.vertices.forEach((point, index) => {
      if (index < boundary.cornerCount && isInsideFrame(point, frame)) {
        this.visibleCorners.push({index, point});
      }
    });
    this.sampledCorners = sampleCorners(
      this.visibleCorners,
      NUMBER_SPACINGS[medium],
      frameArea,
    );
    this.hasBadges =
      medium === 'screen' &&
      this.visibleCorners.length <= frameArea / MIN_AREA_PER_BADGE;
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

  /** Numbers both ends of a line, so that its label is not read as that of a longer span. */
  placeLineNumbers(id: PlotLineId): void {
    if (id !== 'tieLine') {
      this.placeNumber(id);
      this.placeNumber(id + 1);
    }
  }

  placeRemainingNumbers(): void {
    this.placeNumbers(this.sampledCorners);
  }

  drawMarkers(): PlotDrawing {
    const markers = [...this.markers.values()];
    const dots = [
      ...new Set([
        ...this.sampledCorners.filter(corner => this.hasRoomForDot(corner)),
        ...this.markers.keys(),
      ]),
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

  private hasRoomForDot(corner: Corner): boolean {
    return (
      this.hasBadges ||
      measureCornerSpacing(corner, this.boundary) >= MIN_DOT_SPACING
    );
  }
}
