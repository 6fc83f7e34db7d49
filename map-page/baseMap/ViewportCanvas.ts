import * as L from 'leaflet';

import {VIEWPORT_MARGIN_PX, computeLayerOrigin} from '../coordinates';

/** A higher ratio costs memory and shows no more detail in hairlines. */
const MAX_PIXEL_RATIO = 2;

/** `pixelBounds` is the area of the canvas, in Web Mercator pixels at `zoom`. */
export interface CanvasFrame {
  context: CanvasRenderingContext2D;
  pixelBounds: L.Bounds;
  zoom: number;
}

/**
 * A canvas over the viewport and its margin. It follows a gesture by CSS
 * transform and is redrawn after it, so it is sharp at fractional zoom.
 */
export class ViewportCanvas {
  private readonly canvas = L.DomUtil.create('canvas', 'leaflet-zoom-animated');
  private readonly map: L.Map;
  private readonly drawFrame: (frame: CanvasFrame) => void;
  private frame: CanvasFrame | null = null;

  constructor(map: L.Map, drawFrame: (frame: CanvasFrame) => void) {
    this.map = map;
    this.drawFrame = drawFrame;
    map.createPane('base').append(this.canvas);
    map.on('zoomanim', ({center, zoom}) =>
      this.applyZoomTransform(center, zoom),
    );
    map.on('zoom', () =>
      this.applyZoomTransform(map.getCenter(), map.getZoom()),
    );
    map.on('move', () => {
      if (this.frame?.zoom === map.getZoom()) {
        this.updateFrame();
      }
    });
    map.on('moveend', () => this.updateFrame());
  }

  redraw(): void {
    const {canvas, map} = this;
    const context = canvas.getContext('2d', {alpha: false});
    if (!context) {
      return;
    }
    const margin = L.point(VIEWPORT_MARGIN_PX, VIEWPORT_MARGIN_PX);
    const origin = map.getPixelBounds().getTopLeft().subtract(margin).round();
    const size = map.getSize().add(margin.multiplyBy(2));
    const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);

    canvas.width = size.x * pixelRatio;
    canvas.height = size.y * pixelRatio;
    canvas.style.width = `${size.x}px`;
    canvas.style.height = `${size.y}px`;
    L.DomUtil.setPosition(canvas, origin.subtract(map.getPixelOrigin()));
    context.scale(pixelRatio, pixelRatio);

    this.frame = {
      context,
      pixelBounds: L.bounds(origin, origin.add(size)),
      zoom: map.getZoom(),
    };
    this.drawFrame(this.frame);
  }

  /** Redraws only if the view has left the canvas or its zoom. */
  private updateFrame(): void {
    const {frame, map} = this;
    if (
      frame?.zoom === map.getZoom() &&
      frame.pixelBounds.contains(map.getPixelBounds())
    ) {
      L.DomUtil.setPosition(
        this.canvas,
        frame.pixelBounds.getTopLeft().subtract(map.getPixelOrigin()),
      );
    } else {
      this.redraw();
    }
  }

  private applyZoomTransform(center: L.LatLng, zoom: number): void {
    const {frame, map} = this;
    if (!frame) {
      return;
    }
    const scale = map.getZoomScale(zoom, frame.zoom);
    const offset = frame.pixelBounds
      .getTopLeft()
      .multiplyBy(scale)
      .subtract(computeLayerOrigin(map, center, zoom));
    L.DomUtil.setTransform(this.canvas, offset, scale);
  }
}
