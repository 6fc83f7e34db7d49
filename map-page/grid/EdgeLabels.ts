import * as L from 'leaflet';

import type {MapInsets} from '@/domain/map';

import {createElement} from '../elements';
import {type Box, isBoxClear} from '../markers/boxes';
import {createLabelElement, measureLabel} from '../markers/labelText';
import {projectGridLines} from './projectGridLines';

const LABEL_GAP_PX = 4;
/** The scale bar, which is wider than its caption, in the bottom left corner. */
export const LEGEND_SIZE_PX = {width: 130, height: 52};

/** What stays at the edges of the uncovered area: grid labels, the scale bar and the tile credit. */
export class EdgeLabels {
  private readonly map: L.Map;
  private readonly gridLabels = createElement('div', 'grid-labels');
  private readonly caption = createElement('div', 'legend-caption');

  constructor(map: L.Map) {
    this.map = map;
    this.gridLabels.setAttribute('aria-hidden', 'true');
    map.createPane('grid').append(this.gridLabels);
    L.control
      .scale({imperial: false, maxWidth: 96})
      .addTo(map)
      .getContainer()
      ?.append(this.caption);
    this.setTileAttribution('');
  }

  setTileAttribution(attribution: string): void {
    this.caption.textContent = ['WGS84 grid', attribution]
      .filter(Boolean)
      .join(' · ');
  }

  /** Returns the space that the labels and the scale bar take, in container pixels. */
  listBoxes(insets: MapInsets): Box[] {
    return [this.getLegendBox(insets), ...this.listGridLabels(insets)];
  }

  /** Leaves out each grid label that one of `symbolBoxes` would cover. */
  drawLabels(insets: MapInsets, symbolBoxes: readonly Box[] = []): void {
    const {map, gridLabels} = this;
    map
      .getContainer()
      .style.setProperty('--inset-bottom', `${insets.bottom}px`);
    map.getContainer().style.setProperty('--inset-left', `${insets.left}px`);
    // In a pane the labels lie under the pins, but they must not pan with it.
    L.DomUtil.setPosition(gridLabels, map.containerPointToLayerPoint([0, 0]));
    gridLabels.textContent = '';
    for (const label of this.listGridLabels(insets)) {
      if (isBoxClear(label, symbolBoxes)) {
        gridLabels.append(createLabelElement(label.text, 'grid', label));
      }
    }
  }

  private getLegendBox({bottom, left}: MapInsets): Box {
    return {
      x: left,
      y: this.map.getSize().y - bottom - LEGEND_SIZE_PX.height,
      ...LEGEND_SIZE_PX,
    };
  }

  private listGridLabels(insets: MapInsets): (Box & {text: string})[] {
    const {map} = this;
    const top = insets.top + LABEL_GAP_PX;
    const left = insets.left + LABEL_GAP_PX;
    const bottom = this.getLegendBox(insets).y;
    const {parallels, meridians} = projectGridLines(
      map.getPixelBounds(),
      map.getZoom(),
    );

    const topLabels = meridians
      .map(({offset, label: text}) => ({
        text,
        x: offset + LABEL_GAP_PX,
        y: top,
        ...measureLabel(text, 'grid'),
      }))
      .filter(({x, width}) => x >= left && x + width < map.getSize().x);
    const leftLabels = parallels
      .map(({offset, label: text}) => {
        const size = measureLabel(text, 'grid');
        return {text, x: left, y: offset - size.height, ...size};
      })
      .filter(({y, height}) => y > top + height && y + height < bottom);
    return [...topLabels, ...leftLabels];
  }
}
