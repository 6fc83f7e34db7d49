import {MIN_CORNER_COUNT, computeClosingCourse} from '../traverse';
import type {Lot} from '../types';

/** Keyed by file extension. */
export const EXPORT_FORMATS = {
  pdf: {mimeType: 'application/pdf', needsLocation: false},
  txt: {mimeType: 'text/plain', needsLocation: false},
  csv: {mimeType: 'text/csv', needsLocation: false},
  kml: {mimeType: 'application/vnd.google-earth.kml+xml', needsLocation: true},
  dxf: {mimeType: 'application/dxf', needsLocation: true},
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export type MissingInput = 'courses' | 'tiePoint' | 'tieLine';

/** At four UTF-8 bytes a character, this stays under the file systems' 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns what `lot` lacks for `format`; null if it can be exported. */
export function getMissingInput(
  lot: Lot,
  format: ExportFormat,
): MissingInput | null {
  const {courses, hasComputedClosingCourse, tieLine, tiePoint} = lot;
  if (
    courses.length < MIN_CORNER_COUNT &&
    !(hasComputedClosingCourse && computeClosingCourse(courses))
  ) {
    return 'courses';
  }
  if (!EXPORT_FORMATS[format].needsLocation || (tiePoint && tieLine)) {
    return null;
  }
  return tiePoint ? 'tieLine' : 'tiePoint';
}

/** Returns a name that is valid on Android, iOS and Windows, and unambiguous in a file URI. */
export function createFileName(lotName: string, format: ExportFormat): string {
  const safeName = lotName
    .replace(/[/\\]/g, '-')
    .replace(/[:*?"<>|#%\s]+/g, ' ');
  const baseName = [...safeName]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Lot'}.${format}`;
}
