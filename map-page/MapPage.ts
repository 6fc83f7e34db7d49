import * as L from 'leaflet';

import {COLORS, type ThemeName} from '@/constants/tokens';
import {
  type AppMessage,
  type Bounds,
  type LotScene,
  MAX_ZOOM,
  type MapFix,
  type MapSelection,
  type PointCell,
  getBoundsCenter,
} from '@/domain/map';

import type {MapCamera} from './MapCamera';
import {ViewportCanvas} from './baseMap/ViewportCanvas';
import {PLAIN_GRID_ZOOM, drawBaseMap} from './baseMap/drawBaseMap';
import {sendMessage} from './bridge';
import {getViewportBounds, projectBounds} from './coordinates';
import {addFixMarker, createAccuracyCircle} from './fix';
import {EdgeLabels} from './grid/EdgeLabels';
import {addLotMarkers, createLotPaths} from './lotScene';
import {MarkerLayout} from './markers/MarkerLayout';
import {MarkerSet} from './markers/MarkerSet';
import {addPlaceNames} from './markers/placeNames';
import {MIN_PIN_SPACING_PX, addPointMarkers} from './markers/pointMarkers';

/** Most providers have no tiles above this zoom; Leaflet enlarges these instead. */
const MAX_TILE_ZOOM = 19;
/** Points that span this many pixels are too far apart for one cluster. */
const SPLIT_EXTENT_PX = 240;
/** After a move, the layout waits this long for new cells, so that labels move only once. */
const CELL_TIMEOUT_MS = 200;

function replaceLayers(group: L.LayerGroup, layers: readonly L.Layer[]): void {
  group.clearLayers();
  layers.forEach(layer => group.addLayer(layer));
}

/** Holds what the app has sent, and draws it on `map`. */
export class MapPage {
  private theme: ThemeName = 'light';
  private cells: PointCell[] = [];
  private selection: MapSelection | null = null;
  private fix: MapFix | null = null;
  private lotScene: LotScene | null = null;
  private viewportId = 0;
  private reportedBounds: L.LatLngBounds | null = null;
  private isAwaitingCells = false;
  private layoutTimer = 0;

  private readonly tileLayers = L.layerGroup();
  private readonly fixLayers = L.layerGroup();
  private readonly lotLayers = L.layerGroup();
  private readonly map: L.Map;
  private readonly camera: MapCamera;
  private readonly baseMap: ViewportCanvas;
  private readonly edgeLabels: EdgeLabels;
  private readonly markerSet: MarkerSet;

  constructor(map: L.Map, camera: MapCamera) {
    this.map = map;
    this.camera = camera;
    // Registered first, so that the app queries while the base map is drawn.
    map.on('moveend', () => this.handleMoveEnd());
    // Leaflet takes its final view right after this event, so the app can query during the animation.
    map.on('zoomanim', () => queueMicrotask(() => this.reportViewport()));
    map.on('move', () => this.edgeLabels.drawLabels(camera.insets));
    map
      .addLayer(this.tileLayers)
      .addLayer(this.fixLayers)
      .addLayer(this.lotLayers);
    this.baseMap = new ViewportCanvas(map, frame => {
      drawBaseMap(frame, COLORS[this.theme]);
      document.body.classList.toggle(
        'plain-grid',
        frame.zoom >= PLAIN_GRID_ZOOM,
      );
    });
    this.edgeLabels = new EdgeLabels(map);
    this.markerSet = new MarkerSet(map, () =>
      sendMessage({type: 'backgroundPressed'}),
    );
  }

  handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'setTheme':
        return this.applyTheme(message.theme);
      case 'moveCamera':
        return this.camera.applyMove(message.move);
      case 'setTileLayer': {
        const {tileLayer} = message;
        const options = {maxZoom: MAX_ZOOM, maxNativeZoom: MAX_TILE_ZOOM};
        replaceLayers(
          this.tileLayers,
          tileLayer ? [L.tileLayer(tileLayer.urlTemplate, options)] : [],
        );
        return this.edgeLabels.setTileAttribution(tileLayer?.attribution ?? '');
      }
      case 'setCells':
        if (message.viewportId !== this.viewportId) {
          return;
        }
        this.cells = message.cells;
        this.isAwaitingCells = false;
        break;
      case 'setInsets':
        this.camera.setInsets(message.insets);
        break;
      case 'setSelection':
        this.selection = message.selection;
        this.camera.setSelectedPosition(message.selection?.position ?? null);
        break;
      case 'setFix':
        this.fix = message.fix;
        replaceLayers(
          this.fixLayers,
          this.fix ? [createAccuracyCircle(this.fix)] : [],
        );
        break;
      case 'setLotScene':
        this.lotScene = message.lotScene;
        replaceLayers(this.lotLayers, createLotPaths(this.lotScene));
        break;
    }
    this.layOutMarkers();
  }

  private applyTheme(theme: ThemeName): void {
    this.theme = theme;
    for (const [name, color] of Object.entries(COLORS[theme])) {
      document.documentElement.style.setProperty(`--${name}`, color);
    }
    if (this.camera.hasView) {
      this.baseMap.redraw();
    }
  }

  private reportViewport(): void {
    if (this.reportedBounds?.equals(this.map.getBounds())) {
      return;
    }
    this.reportedBounds = this.map.getBounds();
    this.isAwaitingCells = !this.lotScene;
    const {lat: latitude, lng: longitude} = this.map.getCenter();
    sendMessage({
      type: 'viewportChanged',
      viewport: {
        id: ++this.viewportId,
        camera: {center: {latitude, longitude}, zoom: this.map.getZoom()},
        bounds: getViewportBounds(this.map),
      },
    });
  }

  private handleMoveEnd(): void {
    this.reportViewport();
    clearTimeout(this.layoutTimer);
    this.layoutTimer = window.setTimeout(
      () => this.layOutMarkers(),
      this.isAwaitingCells ? CELL_TIMEOUT_MS : 0,
    );
  }

  private layOutMarkers(): void {
    if (!this.camera.hasView) {
      return;
    }
    clearTimeout(this.layoutTimer);
    const {insets} = this.camera;
    const layout = new MarkerLayout(
      this.map,
      this.edgeLabels.listBoxes(insets),
    );
    if (this.fix) {
      addFixMarker(layout, this.fix);
    }
    if (this.lotScene) {
      addLotMarkers(layout, this.lotScene);
    }
    addPointMarkers(layout, this.cells, this.selection, {
      onPressPoint: pointId => sendMessage({type: 'pointPressed', pointId}),
      onPressCluster: bounds => this.expandCluster(bounds),
    });
    addPlaceNames(layout);
    this.markerSet.replaceMarkers(layout.markers);
    this.edgeLabels.drawLabels(insets, layout.symbolBoxes);
  }

  /** Zooms until the points in `bounds` split, or has the app list them if they never do. */
  private expandCluster(bounds: Bounds): void {
    const size = projectBounds(bounds).getSize();
    const extent = Math.max(size.x, size.y);
    const zoom = this.map.getZoom();
    if (zoom >= MAX_ZOOM || extent * 2 ** MAX_ZOOM < MIN_PIN_SPACING_PX) {
      sendMessage({type: 'coincidentPointsPressed', bounds});
      return;
    }
    // Larger steps when zoomed out, so that a town is four taps from the country.
    const minZoomStep = zoom < PLAIN_GRID_ZOOM ? 2 : 1;
    this.camera.applyMove({
      kind: 'center',
      position: getBoundsCenter(bounds),
      minZoom: Math.max(
        zoom + minZoomStep,
        Math.log2(SPLIT_EXTENT_PX / extent),
      ),
    });
  }
}
