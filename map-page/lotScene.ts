import * as L from 'leaflet';

import {type LotScene, computeBounds, getBoundsCenter} from '@/domain/map';

import {toLatLng} from './coordinates';
import {createElement, createImage, createPinSymbol} from './elements';
import type {MarkerLayout} from './markers/MarkerLayout';
import {PIN_SIZE_PX, addPinLabel} from './markers/pointMarkers';

/** A disc with one or two digits, and what each further digit adds. */
const CORNER_SIZE_PX = 22;
const CORNER_DIGIT_WIDTH_PX = 7;

export function createLotPaths({
  monument,
  corners,
  endPoint,
  otherLots,
}: LotScene): L.Path[] {
  const boundary = [...corners, endPoint].map(toLatLng);
  const getOptions = (className: string) => ({className, interactive: false});
  return [
    ...otherLots.map(lot =>
      L.polygon(lot.corners.map(toLatLng), getOptions('other-lot')),
    ),
    L.polyline(
      [toLatLng(monument.position), ...boundary.slice(0, 1)],
      getOptions('tie-line'),
    ),
    L.polygon(boundary, getOptions('lot-area')),
    // A line, not a ring, so that the gap of a lot that does not close shows.
    L.polyline(boundary, getOptions('lot-boundary')),
  ];
}

export function addLotMarkers(
  layout: MarkerLayout,
  {monument, corners, otherLots}: LotScene,
): void {
  layout.addSymbol(
    {
      contentKey: `monument ${monument.name}`,
      position: monument.position,
      createContent: () =>
        createImage(`Tie point ${monument.name}`, '', createPinSymbol()),
    },
    PIN_SIZE_PX,
  );
  corners.forEach((position, index) => {
    const text = String(index + 1);
    layout.tryAddSymbol(
      {
        contentKey: `corner ${text}`,
        position,
        createContent: () => createElement('span', 'corner', text),
      },
      CORNER_SIZE_PX + CORNER_DIGIT_WIDTH_PX * Math.max(text.length - 2, 0),
    );
  });
  addPinLabel(layout, monument.name, monument.position);
  for (const lot of otherLots) {
    layout.tryAddLabel({
      text: lot.name,
      style: 'lot',
      position: getBoundsCenter(computeBounds(lot.corners)),
    });
  }
}
