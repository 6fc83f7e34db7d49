import type {GeographicPosition} from '@/domain/geodesy';
import {formatNumber} from '@/domain/geodesy/formatNumber';
import type {Bounds, MapSelection, PointCell} from '@/domain/map';

import {createElement, createImage, createPinSymbol} from '../elements';
import type {MarkerLayout} from './MarkerLayout';
import {type Cluster, abbreviateCount, clusterCells} from './clusterCells';

/** The size of a touch target. Closer points form a cluster at any zoom. */
export const MIN_PIN_SPACING_PX = 48;
/** Zoomed out, clusters leave room for place names. */
const OVERVIEW_SPACING_PX = 76;
const OVERVIEW_ZOOM_RANGE = {min: 6.5, max: 13};
/** As in styles.css. */
export const PIN_SIZE_PX = 30;
const SELECTED_PIN_SIZE_PX = 56;
const SELECTED_Z_INDEX = 2;

interface PointHandlers {
  onPressPoint: (pointId: string) => void;
  onPressCluster: (bounds: Bounds) => void;
}

function createButton(label: string, content: HTMLElement): HTMLElement {
  const button = createElement('button', 'touch-target', content);
  button.setAttribute('aria-label', label);
  return button;
}

export function addPinLabel(
  layout: MarkerLayout,
  text: string,
  position: GeographicPosition,
  symbolSize = PIN_SIZE_PX,
): void {
  layout.tryAddLabel({text, style: 'monument', position, symbolSize});
}

function addCluster(
  layout: MarkerLayout,
  {point, pointCount, position, bounds}: Cluster,
  {onPressPoint, onPressCluster}: PointHandlers,
): void {
  if (point) {
    const label = `${point.monumentId}, ${point.description}`;
    layout.addSymbol(
      {
        contentKey: `pin ${point.id}`,
        position,
        createContent: () => createButton(label, createPinSymbol()),
        onPress: () => onPressPoint(point.id),
      },
      PIN_SIZE_PX,
    );
    return;
  }

  const text = abbreviateCount(pointCount);
  const size = PIN_SIZE_PX + 3 * (text.length - 1);
  layout.addSymbol(
    {
      contentKey: `cluster ${pointCount} ${JSON.stringify(bounds)}`,
      position,
      createContent() {
        const disc = createElement('span', 'cluster', text);
        disc.style.width = disc.style.height = `${size}px`;
        return createButton(
          `${formatNumber(pointCount, 0, ',')} control points`,
          disc,
        );
      },
      onPress: () => onPressCluster(bounds),
    },
    size,
  );
}

/** It takes no presses, so that a cluster at the same position stays reachable. */
function addSelectedPin(
  layout: MarkerLayout,
  {pointId, monumentId, position}: MapSelection,
): void {
  layout.addSymbol(
    {
      contentKey: `selected ${pointId}`,
      position,
      createContent: () =>
        createImage(`${monumentId}, selected`, 'selected', createPinSymbol()),
      zIndex: SELECTED_Z_INDEX,
    },
    SELECTED_PIN_SIZE_PX,
  );
  addPinLabel(layout, monumentId, position, SELECTED_PIN_SIZE_PX);
}

/** Adds every cluster and pin, then the IDs of the pins that have room for them. */
export function addPointMarkers(
  layout: MarkerLayout,
  cells: readonly PointCell[],
  selection: MapSelection | null,
  handlers: PointHandlers,
): void {
  const isOverview =
    layout.zoom >= OVERVIEW_ZOOM_RANGE.min &&
    layout.zoom < OVERVIEW_ZOOM_RANGE.max;
  const clusters = clusterCells(
    cells.filter(({point}) => !point || point.id !== selection?.pointId),
    position => layout.projectPosition(position),
    isOverview ? OVERVIEW_SPACING_PX : MIN_PIN_SPACING_PX,
  );
  for (const cluster of clusters) {
    addCluster(layout, cluster, handlers);
  }
  if (selection) {
    addSelectedPin(layout, selection);
  }
  for (const {point, position} of clusters) {
    if (point) {
      addPinLabel(layout, point.monumentId, position);
    }
  }
}
