import type {GridPosition} from '@/domain/geodesy';

export interface Segment {
  start: GridPosition;
  end: GridPosition;
}

/** A bounding-box hierarchy over consecutive segments of a path. */
type TreeNode<Item> = {
  west: number;
  east: number;
  south: number;
  north: number;
  size: number;
} & ({segment: Item} | {left: TreeNode<Item>; right: TreeNode<Item>});

function createLeaf<Item extends Segment>(
  segment: Item,
  padding: number,
): TreeNode<Item> {
  const {start, end} = segment;
  return {
    west: Math.min(start.easting, end.easting) - padding,
    east: Math.max(start.easting, end.easting) + padding,
    south: Math.min(start.northing, end.northing) - padding,
    north: Math.max(start.northing, end.northing) + padding,
    size: 1,
    segment,
  };
}

function buildTree<Item>(leaves: TreeNode<Item>[]): TreeNode<Item> | undefined {
  if (leaves.length <= 1) {
    return leaves[0];
  }
  const middleIndex = leaves.length >> 1;
  const left = buildTree(leaves.slice(0, middleIndex));
  const right = buildTree(leaves.slice(middleIndex));
  return (
    left &&
    right && {
      west: Math.min(left.west, right.west),
      east: Math.max(left.east, right.east),
      south: Math.min(left.south, right.south),
      north: Math.max(left.north, right.north),
      size: leaves.length,
      left,
      right,
    }
  );
}

/**
 * Returns whether `predicate` holds for any two segments whose bounding boxes,
 * enlarged by `padding` metres, overlap. O(n log n) for a typical boundary.
 */
export function hasMatchingPair<Item extends Segment>(
  segments: readonly Item[],
  padding: number,
  predicate: (first: Item, second: Item) => boolean,
): boolean {
  function searchBetween(
    first: TreeNode<Item>,
    second: TreeNode<Item>,
  ): boolean {
    if (
      first.west > second.east ||
      second.west > first.east ||
      first.south > second.north ||
      second.south > first.north
    ) {
      return false;
    }
    if (first.size < second.size) {
      return searchBetween(second, first);
    }
    if ('left' in first) {
      return (
        searchBetween(first.left, second) || searchBetween(first.right, second)
      );
    }
    return 'segment' in second && predicate(first.segment, second.segment);
  }

  function searchWithin(node: TreeNode<Item> | undefined): boolean {
    return (
      node !== undefined &&
      'left' in node &&
      (searchWithin(node.left) ||
        searchWithin(node.right) ||
        searchBetween(node.left, node.right))
    );
  }

  return searchWithin(
    buildTree(segments.map(segment => createLeaf(segment, padding))),
  );
}
