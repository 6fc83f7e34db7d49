import placeNames from '../data/placeNames.json';
import type {MarkerLayout} from './MarkerLayout';
import type {LabelStyle} from './labelText';

type NameRow = [name: string, longitude: number, latitude: number];

interface NameLayer {
  rows: NameRow[];
  style: LabelStyle;
  minZoom: number;
  maxZoom: number;
}

const SEAS: NameRow[] = [
  ['Philippine\nSea', 125.4, 16.6],
  ['West\nPhilippine\nSea', 117.9, 14.2],
  ['Sulu Sea', 120.3, 8.4],
  ['Celebes Sea', 122.9, 4.9],
];

const {provinces, cities, towns, villages} = placeNames as Record<
  keyof typeof placeNames,
  NameRow[]
>;

/** In order of importance. */
const NAME_LAYERS: NameLayer[] = [
  {rows: SEAS, style: 'sea', minZoom: 5, maxZoom: 9},
  {
    rows: provinces.map(([name, ...position]) => [
      name.toUpperCase(),
      ...position,
    ]),
    style: 'province',
    minZoom: 6.5,
    maxZoom: 11,
  },
  {rows: cities, style: 'city', minZoom: 8, maxZoom: 17},
  {rows: towns, style: 'town', minZoom: 9.25, maxZoom: 17},
  {rows: villages, style: 'village', minZoom: 11.5, maxZoom: 17},
];

export function addPlaceNames(layout: MarkerLayout): void {
  for (const {rows, style, minZoom, maxZoom} of NAME_LAYERS) {
    if (layout.zoom < minZoom || layout.zoom >= maxZoom) {
      continue;
    }
    for (const [text, longitude, latitude] of rows) {
      layout.tryAddLabel({
        text,
        style,
        position: {latitude, longitude},
        isUnderTiles: true,
      });
    }
  }
}
