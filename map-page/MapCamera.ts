import * as L from 'leaflet';

import type {GeographicPosition} from '@/domain/geodesy';
import {
  type Bounds,
  type CameraMove,
  type MapInsets,
  REGION_BOUNDS,
  createPositionBounds,
} from '@/domain/map';

import {projectBounds, toLatLng, toLatLngBounds} from './coordinates';
import {LEGEND_SIZE_PX} from './grid/EdgeLabels';
import {PIN_SIZE_PX} from './markers/pointMarkers';

/** Between a framed position and the app's controls: room for a pin and its label. */
const FRAME_PADDING_PX = 44;
/** A pin's radius above the scale bar. */
const BOTTOM_PADDING_PX = LEGEND_SIZE_PX.height + PIN_SIZE_PX / 2;
/** The most that two opposite paddings take of the uncovered width or height. */
const MAX_PADDING_RATIO = 0.7;

/** Moves the view within the part of the map that the app's controls leave uncovered. */
export class MapCamera {
  insets: MapInsets = {top: 0, bottom: 0, left: 0};
  hasView = false;
  /** Repeated after a layout change, until the user moves the map. */
  private activeMove: CameraMove | null = null;
  private selectedPosition: GeographicPosition | null = null;
  private isZooming = false;
  private frameRequestId = 0;
  private readonly map: L.Map;

  constructor(map: L.Map) {
    this.map = map;
    map.on('zoomanim', () => (this.isZooming = true));
    map.on('zoomend', () => (this.isZooming = false));
    for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
      window.addEventListener(eventName, () => (this.activeMove = null), {
        capture: true,
      });
    }
  }

  applyMove(move: CameraMove): void {
    this.activeMove = move;
    if (this.hasView) {
      this.scheduleUpdate();
    } else {
      this.updateView();
      this.hasView = true;
    }
  }

  /** Uncovers `position` now and after each layout change. */
  setSelectedPosition(position: GeographicPosition | null): void {
    this.selectedPosition = position;
    const isCentered =
      this.activeMove?.kind === 'center' &&
      position &&
      toLatLng(position).equals(toLatLng(this.activeMove.position));
    if (position && !isCentered) {
      this.activeMove = null;
      this.scheduleUpdate();
    }
  }

  setInsets(insets: MapInsets): void {
    this.insets = insets;
    this.scheduleUpdate();
  }

  updateSize(): void {
    this.map.invalidateSize();
    const regionSize = projectBounds(REGION_BOUNDS).getSize();
    const {x, y} = L.point(innerWidth, innerHeight).unscaleBy(regionSize);
    this.map.setMinZoom(Math.log2(Math.max(x, y)));
    this.scheduleUpdate();
  }

  /**
   * Leaflet starts a zoom animation one frame late, and loses any change of view
   * from then until it ends. So the latest state is applied in the next idle frame.
   */
  private scheduleUpdate(): void {
    cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = requestAnimationFrame(() =>
      this.isZooming ? this.scheduleUpdate() : this.updateView(),
    );
  }

  private updateView(): void {
    const {activeMove: move, map} = this;
    if (move?.kind === 'restore') {
      this.activeMove = null;
      map.setView(toLatLng(move.camera.center), move.camera.zoom);
    } else if (move?.kind === 'fit') {
      this.fitBounds(move.bounds, move.maxZoom, move.sidePadding);
    } else if (move?.kind === 'center') {
      const zoom = Math.max(move.minZoom, this.hasView ? map.getZoom() : 0);
      this.fitBounds(createPositionBounds(move.position), zoom);
    } else if (this.hasView && this.selectedPosition) {
      map.panInside(toLatLng(this.selectedPosition), this.getPadding());
    }
  }

  private fitBounds(
    bounds: Bounds,
    maxZoom: number,
    sidePadding?: number,
  ): void {
    this.map.fitBounds(toLatLngBounds(bounds), {
      ...this.getPadding(sidePadding),
      maxZoom,
    });
  }

  private getPadding(sidePadding = FRAME_PADDING_PX) {
    const {top, bottom, left} = this.insets;
    const maxPadding = this.map
      .getSize()
      .subtract([left, top + bottom])
      .multiplyBy(MAX_PADDING_RATIO);
    // The controls cover everything, and Leaflet cannot fit a negative size.
    if (maxPadding.x <= 0 || maxPadding.y <= 0) {
      return {};
    }
    const x = Math.min(sidePadding, maxPadding.x / 2);
    // In a short map the top padding shrinks first, since nothing covers a pin there.
    const topPadding = Math.min(FRAME_PADDING_PX, maxPadding.y / 3);
    const bottomPadding = Math.min(
      BOTTOM_PADDING_PX,
      maxPadding.y - topPadding,
    );
    return {
      paddingTopLeft: L.point(left + x, top + topPadding),
      paddingBottomRight: L.point(x, bottom + bottomPadding),
    };
  }
}
