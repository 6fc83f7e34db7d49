// Group codes are from Autodesk's DXF Reference for Release 12.
import {type GridPosition, formatNumber} from '@/domain/geodesy';

import type {Bounds} from '../plot';

/** AutoCAD Color Index of each layer. */
const LAYER_COLORS = {
  BOUNDARY: 30,
  CORNERS: 7,
  LABELS: 7,
  TIE_LINE: 8,
  MISCLOSURE: 1,
  NOTES: 7,
};

type DxfLayer = keyof typeof LAYER_COLORS;

type Group = readonly [code: number, value: string | number];

interface DxfText {
  text: string;
  position: GridPosition;
  /** Metres. */
  height: number;
  /** Counterclockwise from east. */
  angleDeg?: number;
  /** Centres the text on `position`, which is otherwise the start of its baseline. */
  isCentered?: boolean;
}

/** $PDMODE for a circle around a dot. */
const POINT_STYLE = 32;

function formatGroups(...groups: Group[]): string {
  return groups
    .map(([code, value]) => `${String(code).padStart(3)}\r\n${value}\r\n`)
    .join('');
}

function formatReal(value: number): string {
  return formatNumber(value, 6);
}

function createPositionGroups(
  {easting, northing}: GridPosition,
  xCode = 10,
): Group[] {
  return [
    [xCode, formatReal(easting)],
    [xCode + 10, formatReal(northing)],
  ];
}

/** Limits `text` to Latin-1, and escapes the characters that start a control sequence. */
function escapeText(text: string): string {
  return text
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\^|%(?=%)/g, '$& ')

    .replace(
      /\\(?=[UuMm]\+)|[^ -\u00FF]/g,
      character =>
        `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
    );
}

export function formatPointEntity(
  layer: DxfLayer,
  position: GridPosition,
): string {
  return formatGroups(
    [0, 'POINT'],
    [8, layer],
    ...createPositionGroups(position),
  );
}

export function formatPolylineEntity(
  layer: DxfLayer,
  positions: readonly GridPosition[],
  {isClosed} = {isClosed: false},
): string {
  return [
    formatGroups(
      [0, 'POLYLINE'],
      [8, layer],
      [66, 1],
      [10, 0],
      [20, 0],
      [30, 0],
      [70, isClosed ? 1 : 0],
    ),
    ...positions.map(position =>
      formatGroups(
        [0, 'VERTEX'],
        [8, layer],
        ...createPositionGroups(position),
      ),
    ),
    formatGroups([0, 'SEQEND'], [8, layer]),
  ].join('');
}

export function formatTextEntity(
  layer: DxfLayer,
  {text, position, height, angleDeg = 0, isCentered = false}: DxfText,
): string {
  const alignment: Group[] = isCentered
    ? [[72, 1], ...createPositionGroups(position, 11), [73, 2]]
    : [];
  return formatGroups(
    [0, 'TEXT'],
    [8, layer],
    ...createPositionGroups(position),
    [40, formatReal(height)],
    [1, escapeText(text)],
    [50, formatReal(angleDeg)],
    ...alignment,
  );
}

function formatSection(name: string, parts: readonly string[]): string {
  return (
    formatGroups([0, 'SECTION'], [2, name]) +
    parts.join('') +
    formatGroups([0, 'ENDSEC'])
  );
}

function formatTable(
  type: string,
  entries: readonly (readonly [name: string, ...groups: Group[]])[],
): string {
  return [
    formatGroups([0, 'TABLE'], [2, type], [70, entries.length]),
    ...entries.map(([name, ...groups]) =>
      formatGroups([0, type], [2, name], [70, 0], ...groups),
    ),
    formatGroups([0, 'ENDTAB']),
  ].join('');
}

/** Returns a Windows-1252 file that opens on `view`. `pointSize` is metres. */
export function encodeDxf(
  entities: readonly string[],
  view: Bounds,
  pointSize: number,
): Uint8Array {
  const text = [
    formatSection('HEADER', [
      formatGroups([9, '$ACADVER'], [1, 'AC1009']),
      formatGroups([9, '$DWGCODEPAGE'], [3, 'ANSI_1252']),
      formatGroups([9, '$PDMODE'], [70, POINT_STYLE]),
      formatGroups([9, '$PDSIZE'], [40, formatReal(pointSize)]),
    ]),
    formatSection('TABLES', [
      formatTable('VPORT', [
        [
          '*ACTIVE',
          [10, 0],
          [20, 0],
          [11, 1],
          [21, 1],
          ...createPositionGroups(view.center, 12),
          [40, formatReal(view.height)],
          [41, formatReal(view.width / view.height)],
        ],
      ]),
      formatTable('LTYPE', [
        ['CONTINUOUS', [3, 'Solid line'], [72, 65], [73, 0], [40, 0]],
      ]),
      formatTable(
        'LAYER',
        Object.entries(LAYER_COLORS).map(([name, color]) => [
          name,
          [62, color],
          [6, 'CONTINUOUS'],
        ]),
      ),
    ]),
    formatSection('ENTITIES', entities),
    formatGroups([0, 'EOF']),
  ].join('');
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}
