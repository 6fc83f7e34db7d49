import {
  type LocalDatum,
  type Zone,
  parseDatum,
  parseZone,
} from '@/domain/geodesy';
import {memoizeByText} from '@/domain/memoizeByText';

import {formatPlaceName} from '../placeName';
import {findProvinceName} from '../province';
import {MAX_TEXT_LENGTH, normalizeToNfc} from '../text';
import type {PointRecord} from '../types';
import type {PointField} from './columns';
import {readCoordinates, readElevation} from './rowCoordinates';
import {RowError, createCellError, unwrapCell} from './rowError';
import {type CsvRow, type PointTable, getCellText} from './table';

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

function readLocalDatum(text: string, headerDatum?: LocalDatum): LocalDatum {
  const datum = unwrapCell('Datum', text, parseDatum(text));
  if (datum === 'WGS84') {
    throw createCellError('Datum', text, 'Convert the point to PRS92 first');
  }
  if (headerDatum && datum !== headerDatum) {
    throw createCellError('Datum', text, `The column names say ${headerDatum}`);
  }
  return datum;
}

/** Returns a function that converts a row of `table`, or throws a RowError. */
export function createRowReader(table: PointTable, defaults: PointDefaults) {
  const [headerDatum] = table.headerDatums;
  // These texts repeat in thousands of rows, so each is parsed once.
  const readDatum = memoizeByText(text =>
    readLocalDatum(text || headerDatum || defaults.datum || '', headerDatum),
  );
  const readZone = memoizeByText(text =>
    !text && defaults.zone
      ? defaults.zone
      : unwrapCell('Zone', text, parseZone(text.replace(/[.,]0+$/, ''))),
  );
  const formatPlace = memoizeByText(formatPlaceName);
  const readProvince = memoizeByText(text =>
    readRequiredText(
      'Province',
      findProvinceName(text) ?? formatPlaceName(text),
    ),
  );
  const readMunicipality = memoizeByText(text =>
    readRequiredText('Municipality', formatPlaceName(text)),
  );

  return (row: CsvRow): PointRecord => {
    const getText = (field: PointField) => getCellText(table, row, field);
    const coordinateCells = {
      easting: getText('easting'),
      northing: getText('northing'),
      latitude: getText('latitude'),
      longitude: getText('longitude'),
    };
    const elevationText = getText('elevation');
    return {
      monumentId: readRequiredText('Monument ID', getText('monumentId')),
      surveyNumber: readOptionalText('Survey number', getText('surveyNumber')),
      province: readProvince(getText('province') || (defaults.province ?? '')),
      municipality: readMunicipality(
        getText('municipality') || (defaults.municipality ?? ''),
      ),
      barangay: readOptionalText('Barangay', formatPlace(getText('barangay'))),
      datum: readDatum(getText('datum')),
      ...readCoordinates(coordinateCells, readZone(getText('zone'))),
      elevation: elevationText
        ? readElevation(elevationText, coordinateCells)
        : null,
      order: readOptionalText('Order', getText('order')),
      remarks: readOptionalText('Remarks', getText('remarks')),
    };
  };
}
