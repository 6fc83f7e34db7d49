import * as L from 'leaflet';

import type {GeographicPosition} from '@/domain/geodesy';
import {type Bounds, computePixelsPerDegree, isInBounds} from '@/domain/map';

import {getViewportBounds, toLatLng} from '../coordinates';
import type {MarkerSpec} from './MarkerSet';
import {type Box, createCenteredBox, isBoxClear} from './boxes';
import {type LabelStyle, createLabelElement, measureLabel} from './labelText';

const LABEL_GAP_PX = 4;
/** A name moves up or down from under a cluster. Sideways, it would move onto another place. */
const NAME_OFFSETS_PX = [0, 14, -14, 28, -28];
/** About 8 km. Any farther, a name would read as that of the next town or province. */
const MAX_NAME_OFFSET_DEG = 0.075;

interface LabelRequest extends Pick<MarkerSpec, 'position' | 'isUnderTiles'> {
  text: string;
  style: LabelStyle;
  /** Pixels. Puts the label beside a symbol of this size, instead of on `position`. */
  symbolSize?: number;
}

function listSideOffsets(
  symbolSize: number,
  width: number,
  height: number,
): L.Point[] {
  const x = Math.ceil((symbolSize + width) / 2) + 2;
  const y = Math.ceil((symbolSize + height) / 2) + 1;
  return [L.point(0, y), L.point(0, -y), L.point(x, 0), L.point(-x, 0)];
}

function listNameOffsets(zoom: number): L.Point[] {
  const maxOffset = MAX_NAME_OFFSET_DEG * computePixelsPerDegree(zoom);
  return NAME_OFFSETS_PX.filter(y => Math.abs(y) <= maxOffset).map(y =>
    L.point(0, y),
  );
}

/** Collects the markers of one view. What is added first gets the space. */
export class MarkerLayout {
  readonly markers: MarkerSpec[] = [];
  readonly symbolBoxes: Box[] = [];
  readonly zoom: number;
  private readonly labelBoxes: Box[];
  private readonly map: L.Map;
  private readonly bounds: Bounds;

  constructor(map: L.Map, edgeLabelBoxes: readonly Box[]) {
    this.map = map;
    this.zoom = map.getZoom();
    this.bounds = getViewportBounds(map);
    this.labelBoxes = [...edgeLabelBoxes];
  }

  projectPosition(position: GeographicPosition): L.Point {
    return this.map.latLngToContainerPoint(toLatLng(position));
  }

  /** Adds a symbol of `size` pixels, whatever it overlaps. */
  addSymbol(marker: MarkerSpec, size: number): void {
    this.symbolBoxes.push(
      createCenteredBox(this.projectPosition(marker.position), size),
    );
    this.markers.push(marker);
  }

  /** Adds a symbol of `size` pixels if it is in the viewport and overlaps no other. */
  tryAddSymbol(marker: MarkerSpec, size: number): void {
    const box = createCenteredBox(this.projectPosition(marker.position), size);
    if (
      isInBounds(marker.position, this.bounds) &&
      isBoxClear(box, this.symbolBoxes)
    ) {
      this.addSymbol(marker, size);
    }
  }

  /** Adds a label if it is in the viewport and there is room for it. */
  tryAddLabel(request: LabelRequest): void {
    const {text, style, position, isUnderTiles} = request;
    const offset =
      isInBounds(position, this.bounds) && this.reserveLabelBox(request);
    if (!offset) {
      return;
    }
    this.markers.push({
      contentKey: `${style} ${text} ${offset.x} ${offset.y}`,
      position,
      isUnderTiles,
      createContent: () => createLabelElement(text, style, offset),
    });
  }

  /** Returns the offset of the label's centre from its position, or null if it has no room. */
  private reserveLabelBox({
    text,
    style,
    position,
    symbolSize,
  }: LabelRequest): L.Point | null {
    const anchor = this.projectPosition(position);
    const {width, height} = measureLabel(text, style);
    const candidates = (
      symbolSize
        ? listSideOffsets(symbolSize, width, height)
        : listNameOffsets(this.zoom)
    )
      .map(offset => ({
        offset,
        box: createCenteredBox(anchor.add(offset), width, height),
      }))
      .filter(({box}) => isBoxClear(box, this.symbolBoxes));
    // A name is dropped, not moved, when another label has its place.
    const placement = (symbolSize ? candidates : candidates.slice(0, 1)).find(
      ({box}) => isBoxClear(box, this.labelBoxes, LABEL_GAP_PX),
    );
    if (!placement) {
      return null;
    }
    this.labelBoxes.push(placement.box);
    return placement.offset;
  }
}
