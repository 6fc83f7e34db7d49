/** Pixels from the top left corner of the map. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function createCenteredBox(
  center: {x: number; y: number},
  width: number,
  height = width,
): Box {
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
}

/** Tests whether `box` is at least `gap` pixels from each of `otherBoxes`. */
export function isBoxClear(
  box: Box,
  otherBoxes: readonly Box[],
  gap = 0,
): boolean {
  return !otherBoxes.some(
    other =>
      box.x < other.x + other.width + gap &&
      other.x < box.x + box.width + gap &&
      box.y < other.y + other.height + gap &&
      other.y < box.y + box.height + gap,
  );
}
