import * as L from 'leaflet';

import type {MapFix} from '@/domain/map';

import {toLatLng} from './coordinates';
import {createImage} from './elements';
import type {MarkerLayout} from './markers/MarkerLayout';

/** As in styles.css. */
const FIX_SIZE_PX = 18;
const FIX_Z_INDEX = 1;

export function createAccuracyCircle(fix: MapFix): L.Circle {
  return L.circle(toLatLng(fix), {
    radius: fix.accuracy,
    className: 'accuracy-circle',
    interactive: false,
  });
}

export function addFixMarker(layout: MarkerLayout, fix: MapFix): void {
  layout.addSymbol(
    {
      contentKey: 'fix',
      position: fix,
      createContent: () => createImage('Your position', 'fix'),
      zIndex: FIX_Z_INDEX,
    },
    FIX_SIZE_PX,
  );
}
