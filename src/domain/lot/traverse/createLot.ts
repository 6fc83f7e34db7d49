import {v4 as createUuid} from 'uuid';

import type {ControlPoint} from '@/domain/dataset/types';

import type {Course, Lot, LotCourse, TiePoint} from '../types';
import {formatBearing} from './formatBearing';
import {formatLotName} from './lotText';

export function createLot(id: string, tiePoint: TiePoint | null = null): Lot {
  return {
    id,
    name: '',
    tiePoint,
    tieLine: null,
    courses: [],
    hasComputedClosingCourse: false,
    bearingBasis: 'grid',
    declaredArea: null,
    isAdjusted: false,
  };
}

export function createLotCourse(
  {bearingDeg, distance, bearingText}: Course,
  id: string = createUuid(),
): LotCourse {
  return {
    id,
    bearingDeg,
    bearingText: bearingText ?? formatBearing(bearingDeg),
    distance,
    correction: null,
  };
}

export function createTiePoint(point: ControlPoint): TiePoint {
  return {
    pointId: point.id,
    name: point.monumentId,
    surveyNumber: point.surveyNumber,
    municipality: point.municipality,
    province: point.province,
    datum: point.datum,
    zone: point.zone,
    easting: point.easting,
    northing: point.northing,
    isSample: point.origin === 'sample',
  };
}

export function copyLot(lot: Lot): Lot {
  const copyCourse = (course: LotCourse) => ({...course, id: createUuid()});
  return {
    ...lot,
    id: createUuid(),
    name: `${formatLotName(lot)} (copy)`,
    tieLine: lot.tieLine && copyCourse(lot.tieLine),
    courses: lot.courses.map(copyCourse),
  };
}
