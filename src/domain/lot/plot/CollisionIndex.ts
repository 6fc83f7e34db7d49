import {
  type Point,
  type Rect,
  type Segment,
  type Size,
  clamp,
  findIntersection,
  isInsideFrame,
  measureDistanceToSegment,
} from './geometry';

/** Every point within `radius` of a segment: one shape for lines, circles and rotated text. */
export interface Capsule extends Segment {
  radius: number;
}

const CELL_SIZE = 32;

export function createCircleCapsule(center: Point, radius: number): Capsule {
  return {start: center, end: center, radius};
}

/** Returns the four sides and the inscribed capsule of `rect`. */
export function createRectCapsules({x, y, width, height}: Rect): Capsule[] {
  const radius = Math.min(width, height) / 2;
  const right = x + width;
  const bottom = y + height;
  return [
    {
      start: {x: x + radius, y: y + radius},
      end: {x: right - radius, y: bottom - radius},
      radius,
    },
    {start: {x, y}, end: {x: right, y}, radius: 0},
    {start: {x, y}, end: {x, y: bottom}, radius: 0},
    {start: {x: right, y}, end: {x: right, y: bottom}, radius: 0},
    {start: {x, y: bottom}, end: {x: right, y: bottom}, radius: 0},
  ];
}

function isOverlapping(first: Capsule, second: Capsule): boolean {
  const clearance = first.radius + second.radius;
  return (
    measureDistanceToSegment(second.start, first) < clearance ||
    measureDistanceToSegment(second.end, first) < clearance ||
    measureDistanceToSegment(first.start, second) < clearance ||
    measureDistanceToSegment(first.end, second) < clearance ||
    findIntersection(first, second) !== null
  );
}

/** A uniform grid of what a plot has drawn, so that a label is tested only against its neighbours. */
export class CollisionIndex {
  private readonly frame: Size;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Capsule[][];

  constructor(frame: Size) {
    this.frame = frame;
    this.columnCount = Math.ceil(frame.width / CELL_SIZE);
    this.rowCount = Math.ceil(frame.height / CELL_SIZE);
    this.cells = Array.from(
      {length: this.columnCount * this.rowCount},
      () => [],
    );
  }

  addCapsule(capsule: Capsule): void {
    this.findCells(capsule).forEach(cell => cell.push(capsule));
  }

  /** Tests whether `capsule` is inside the frame and overlaps nothing added so far. */
  isFree(capsule: Capsule): boolean {
    return (
      isInsideFrame(capsule.start, this.frame, capsule.radius) &&
      isInsideFrame(capsule.end, this.frame, capsule.radius) &&
      !this.findCells(capsule).some(cell =>
        cell.some(other => isOverlapping(capsule, other)),
      )
    );
  }

  /** Adds all of `capsules` if all are free. Returns whether it did. */
  tryAddCapsules(capsules: readonly Capsule[]): boolean {
    const isFree = capsules.every(capsule => this.isFree(capsule));
    if (isFree) {
      capsules.forEach(capsule => this.addCapsule(capsule));
    }
    return isFree;
  }

  private findCells({start, end, radius}: Capsule): Capsule[][] {
    const {columnCount, rowCount} = this;
    const firstColumn = findCellIndex(
      Math.min(start.x, end.x) - radius,
      columnCount,
    );
    const lastColumn = findCellIndex(
      Math.max(start.x, end.x) + radius,
      columnCount,
    );
    const firstRow = findCellIndex(Math.min(start.y, end.y) - radius, rowCount);
    const lastRow = findCellIndex(Math.max(start.y, end.y) + radius, rowCount);
    const cells: Capsule[][] = [];
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        cells.push(this.cells[row * columnCount + column] ?? []);
      }
    }
    return cells;
  }
}

function findCellIndex(coordinate: number, cellCount: number): number {
  return clamp(Math.floor(coordinate / CELL_SIZE), 0, cellCount - 1);
}
