import {
  type LocalDatum,
  type Zone,
  findReferenceSystem,
  formatZone,
  parseDatum,
  parseZone,
} from '@/domain/geodesy';
import {memoizeByText} from '@/domain/memoizeByText';

import {formatPlaceName} from '../placeName';
import {findProvinceName, isFarFromProvince} from '../province';
import {MAX_TEXT_LENGTH, normalizeToNfc} from '../text';
import type {PointRecord} from '../types';
import {type CsvRow, getAngleText, getCellText} from './cells';
import type {PointField} from './columns';
import {readCoordinates, readElevation} from './rowCoordinates';
import {RowError, createCellError, unwrapCell} from './rowError';
import type {PointTable} from './table';

/** What the user states for rows that lack it. A value in the file always wins. */
export interface PointDefaults {
  datum?: LocalDatum;
  /** `auto` takes the zone from the longitude, for rows without a grid pair. */
  zone?: Zone | 'auto';
  province?: string;
  municipality?: string;
}

function readOptionalText(label: string, text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) {
    throw createCellError(
      label,
      text,
      `Longer than ${MAX_TEXT_LENGTH} characters`,
    );
  }
  return text ? normalizeToNfc(text.replace(/\s{2,}|[^\S ]/g, ' ')) : null;
}

function readRequiredText(label: string, text: string): string {
  const value = readOptionalText(label, text);
  if (value === null) {
    throw new RowError(`${label} is empty`);
  }
  return value;
}

/** Reads a datum cell, which may name the zone too, as `PRS92 / Philippines zone 3` does. */
function readDatumCell(text: string, fileDatum?: LocalDatum) {
  const system = unwrapCell('Datum', text, findReferenceSystem(text));
  const datum = system.datum ?? unwrapCell('Datum', text, parseDatum(text));
  if (datum === 'WGS84') {
    throw createCellError('Datum', text, 'Convert the point to PRS92 first');
  }
  if (fileDatum && datum !== fileDatum) {
    throw createCellError('Datum', text, `The column names say ${fileDatum}`);
  }
  return {datum, zone: system.zone};
}

/** A spreadsheet may format the zone as `3.00`. */
function readZoneCell(text: string): Zone {
  return unwrapCell('Zone', text, parseZone(text.replace(/[.,]0+$/, '')));
}

/** Returns a function that converts a row of `table`, or throws a RowError. */
export function createRowReader(table: PointTable, defaults: PointDefaults) {
  const {fileDatum} = table;
  // These texts repeat in thousands of rows, so each is parsed once.
  const readDatum = memoizeByText(text =>
    readDatumCell(text || fileDatum || defaults.datum || '', fileDatum),
  );
  const readZone = memoizeByText(readZoneCell);
  const readProvince = memoizeByText(text =>
    readRequiredText(
      'Province',
      findProvinceName(text) ?? formatPlaceName(text),
    ),
  );
  const readMunicipality = memoizeByText(text =>
    readRequiredText('Municipality', formatPlaceName(text)),
  );
  const readBarangay = memoizeByText(text =>
    readOptionalText('Barangay', formatPlaceName(text)),
  );

  return (row: CsvRow): PointRecord => {
    const getText = (field: PointField) => getCellText(table, row, field);
    const coordinateCells = {
      easting: getText('easting'),
      northing: getText('northing'),
      latitude: getAngleText(table, row, 'latitude'),
      longitude: getAngleText(table, row, 'longitude'),
    };
    // Checked first, so that a footer is not refused for an empty datum or zone.
    if (!Object.values(coordinateCells).some(Boolean)) {
      throw new RowError('The row has no coordinates');
    }
    const monumentId = readRequiredText('Monument ID', getText('monumentId'));
    const province = readProvince(
      getText('province') || (defaults.province ?? ''),
    );
    const {datum, zone: datumCellZone} = readDatum(getText('datum'));
    const zoneText = getText('zone');
    const coordinates = readCoordinates(
      coordinateCells,
      zoneText
        ? readZone(zoneText)
        : (datumCellZone ?? table.fileZone ?? defaults.zone),
    );
    const {zone, easting, northing, latitude, longitude} = coordinates;
    if (isFarFromProvince(coordinates, province)) {
      throw new RowError(
        coordinateCells.easting
          ? `In ${formatZone(zone)}, the point lies far outside ${province}. Check the zone, which value is the easting, and that the values are PTM, not UTM`
          : `The point lies far outside ${province}. Check the values and the province`,
      );
    }
    const elevationText = getText('elevation');
    return {
      monumentId,
      surveyNumber: readOptionalText('Survey number', getText('surveyNumber')),
      province,
      municipality: readMunicipality(
        getText('municipality') || (defaults.municipality ?? ''),
      ),
      barangay: readBarangay(getText('barangay')),
      datum,
      zone,
      easting,
      northing,
      latitude,
      longitude,
      elevation: elevationText
        ? readElevation(elevationText, coordinateCells)
        : null,
      order: readOptionalText('Order', getText('order')),
      remarks: readOptionalText('Remarks', getText('remarks')),
    };
  };
}
