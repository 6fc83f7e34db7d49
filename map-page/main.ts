import * as L from 'leaflet';

import {MAX_ZOOM, REGION_BOUNDS} from '@/domain/map';

import {MapCamera} from './MapCamera';
import {MapPage} from './MapPage';
import {listenToApp, sendMessage} from './bridge';
import {toLatLngBounds} from './coordinates';
import {loadLabelFont} from './markers/labelText';

const map = L.map('map', {
  attributionControl: false,
  zoomControl: false,
  zoomSnap: 0,
  maxZoom: MAX_ZOOM,
  bounceAtZoomLimits: false,
  maxBounds: toLatLngBounds(REGION_BOUNDS),
  maxBoundsViscosity: 1,
});
const camera = new MapCamera(map);
const page = new MapPage(map, camera);
listenToApp(message => page.handleMessage(message));

// A web view has no size when it starts, nor while its screen is hidden.
const firstLayout = new Promise<void>(resolve => {
  const container = map.getContainer();
  new ResizeObserver(() => {
    if (container.clientWidth > 0 && container.clientHeight > 0) {
      camera.updateSize();
      resolve();
    }
  }).observe(container);
});

void Promise.allSettled([firstLayout, loadLabelFont()]).then(() =>
  sendMessage({type: 'ready'}),
);
