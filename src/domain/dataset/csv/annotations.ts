import {
  type LocalDatum,
  type ParseResult,
  type Zone,
  findReferenceSystem,
} from '@/domain/geodesy';

import {type CsvRow, type CsvTable, hasValues} from './cells';
import {COORDINATE_FIELDS, getHeader} from './columns';

const HEADER_DATUMS: [LocalDatum, RegExp][] = [
  ['PRS92', /prs/i],
  ['Luzon 1911', /luzon/i],
];

/** A zone counts only beside one of these words or alone, because an address can have one too. */
const SYSTEM_MENTION = /PRS|WGS|ITRF|1911|datum|[PU]TM|EPSG|^zone\W+\S+$/i;

/** Rows of text around the points. */
interface Annotations {
  /** Titles and footers, which describe the whole file. */
  fileRows: CsvRow[];
  /** Headings between points, which describe only the points after them. */
  sectionRows: CsvRow[];
}

/** What a title, a footer or a header such as `Easting (PRS92)` states for all points. */
export interface FileReferenceSystem {
  fileDatum: LocalDatum | undefined;
  fileZone: Zone | undefined;
}

function readHeaderSystem(table: CsvTable): ParseResult<FileReferenceSystem> {
  const text = COORDINATE_FIELDS.map(field => getHeader(table, field)).join();
  const [match, otherMatch] = HEADER_DATUMS.filter(([, pattern]) =>
    pattern.test(text),
  );
  const system = findReferenceSystem(text);
  return otherMatch || 'error' in system
    ? {
        error:
          'The coordinate columns name different datums or zones. Keep those of one.',
      }
    : {value: {fileDatum: match?.[0], fileZone: system.value.zone}};
}

function createLineError({lineNumber}: CsvRow, reason: string) {
  return {
    error: `Line ${lineNumber}: ${reason}. If that line does not describe the points, remove it.`,
  };
}

/**
 * Returns the datum and zone that the headers or the annotations state.
 * Refuses a file whose annotations name an unsupported system or several
 * systems, unless its columns settle the datum and the zone.
 */
export function readFileReferenceSystem(
  table: CsvTable,
  annotations: Annotations,
): ParseResult<FileReferenceSystem> {
  const headerSystem = readHeaderSystem(table);
  const hasRowDatums = hasValues(table, 'datum');
  const needsZone = hasValues(table, 'easting') && !hasValues(table, 'zone');
  if ('error' in headerSystem || (hasRowDatums && !needsZone)) {
    return headerSystem;
  }

  let {fileDatum, fileZone} = headerSystem.value;
  // A title such as "PRS92 and WGS84" also covers the columns that are ignored.
  const fileRows = fileDatum && !needsZone ? [] : annotations.fileRows;
  for (const [index, row] of [
    ...fileRows,
    ...annotations.sectionRows,
  ].entries()) {
    const text = row.cells.join(' ').trim();
    if (!SYSTEM_MENTION.test(text)) {
      continue;
    }
    const system = findReferenceSystem(text);
    if ('error' in system) {
      return createLineError(row, system.error);
    }
    const datum = hasRowDatums ? undefined : system.value.datum;
    const zone = needsZone ? system.value.zone : undefined;
    if (datum === 'WGS84') {
      return createLineError(row, 'WGS84 coordinates are not supported');
    }
    if (index < fileRows.length) {
      fileDatum ??= datum;
      fileZone ??= zone;
    }
    if ((datum && datum !== fileDatum) || (zone && zone !== fileZone)) {
      return {
        error: `The datum or the zone changes at line ${row.lineNumber}. Add the columns “Datum” and “Zone”, or split the file there.`,
      };
    }
  }
  return {value: {fileDatum, fileZone}};
}
