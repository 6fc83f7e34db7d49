import {computeLot} from '@/domain/lot/traverse';
import type {BearingBasis, Lot, LotCourse} from '@/domain/lot/types';

import type {SqlExecutor} from './connection';
import {insertRows} from './insertRows';
import {parseJsonColumn, serializeJsonColumn} from './jsonColumn';

const TIE_LINE_SEQ = 0;

/** ISO 8601 timestamps. */
interface LotTimestamps {
  createdAt: string;
  updatedAt: string;
}

export interface SavedLot extends LotTimestamps {
  lot: Lot;
}

interface LotRow {
  id: string;
  name: string;
  tie_point: string | null;
  bearing_basis: BearingBasis;
  declared_area: number | null;
  has_computed_closing_course: number;
  is_adjusted: number;
  created_at: string;
  updated_at: string;
}

interface CourseRow {
  id: string;
  lot_id: string;
  seq: number;
  bearing_deg: number;
  bearing_text: string;
  distance: number;
  correction: string | null;
}

function mapCourseRow(row: CourseRow): LotCourse {
  return {
    id: row.id,
    bearingDeg: row.bearing_deg,
    bearingText: row.bearing_text,
    distance: row.distance,
    correction: parseJsonColumn(row.correction),
  };
}

function mapLotRow(row: LotRow): SavedLot {
  return {
    lot: {
      id: row.id,
      name: row.name,
      tiePoint: parseJsonColumn(row.tie_point),
      tieLine: null,
      courses: [],
      hasComputedClosingCourse: row.has_computed_closing_course === 1,
      bearingBasis: row.bearing_basis,
      declaredArea: row.declared_area,
      isAdjusted: row.is_adjusted === 1,
    },
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** Reads the lot with `lotId`, or every lot, most recently saved first. */
export async function selectLots(
  transaction: SqlExecutor,
  lotId?: string,
): Promise<SavedLot[]> {
  const parameters = lotId === undefined ? [] : [lotId];
  const lotRows = await transaction.execute<LotRow>(
    `SELECT * FROM lots
     ${lotId === undefined ? '' : 'WHERE lots.id = ?'}
     ORDER BY updated_at DESC, rowid DESC`,
    parameters,
  );
  const courseRows = await transaction.execute<CourseRow>(
    `SELECT * FROM courses ${lotId === undefined ? '' : 'WHERE lot_id = ?'} ORDER BY lot_id, seq`,
    parameters,
  );

  const savedLots = lotRows.map(mapLotRow);
  const lotsById = new Map(savedLots.map(({lot}) => [lot.id, lot]));
  for (const row of courseRows) {
    const lot = lotsById.get(row.lot_id);
    if (lot && row.seq === TIE_LINE_SEQ) {
      lot.tieLine = mapCourseRow(row);
    } else {
      lot?.courses.push(mapCourseRow(row));
    }
  }
  return savedLots;
}

export async function insertLot(
  transaction: SqlExecutor,
  lot: Lot,
  {createdAt, updatedAt}: LotTimestamps,
): Promise<void> {
  const {area, perimeter, misclosure} = computeLot(lot);
  const row = {
    id: lot.id,
    name: lot.name.trim().normalize('NFC'),
    tie_point_id: lot.tiePoint?.pointId ?? null,
    tie_point: serializeJsonColumn(lot.tiePoint),
    zone: lot.tiePoint?.zone ?? null,
    bearing_basis: lot.bearingBasis,
    declared_area: lot.declaredArea,
    has_computed_closing_course: Number(lot.hasComputedClosingCourse),
    is_adjusted: Number(lot.isAdjusted),
    area,
    perimeter,
    misclosure,
    created_at: createdAt,
    updated_at: updatedAt,
  };
  await insertRows(transaction, 'lots', Object.keys(row), [Object.values(row)]);
  await insertRows(
    transaction,
    'courses',
    [
      'id',
      'lot_id',
      'seq',
      'bearing_deg',
      'bearing_text',
      'distance',
      'correction',
    ],
    [lot.tieLine, ...lot.courses].flatMap((course, seq) =>
      course
        ? [
            [
              course.id,
              lot.id,
              seq,
              course.bearingDeg,
              course.bearingText,
              course.distance,
              serializeJsonColumn(course.correction),
            ],
          ]
        : [],
    ),
  );
}
