import Papa from 'papaparse';

import {createMonumentKey, createPlaceKey} from '@/domain/search';

import {type LookupZone, inferZone} from './inferZone';
import type {LookupRecord, Refusal} from './lookupFile';
import {type PlaceChecks, createPlaceChecks} from './placeChecks';

type ZonedRecord = LookupRecord & {zone: LookupZone};
type Outcome = ZonedRecord | Refusal;

function isRecord(outcome: Outcome): outcome is ZonedRecord {
  return !('reason' in outcome);
}

function countKeys(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function assignZones(rows: (LookupRecord | Refusal)[]): Outcome[] {
  const checksByProvince = new Map<string, PlaceChecks>();
  return rows.map(row => {
    if ('reason' in row) {
      return row;
    }
    const checks =
      checksByProvince.get(row.province) ?? createPlaceChecks(row.province);
    checksByProvince.set(row.province, checks);
    const inference = inferZone(row, checks);
    return 'reason' in inference ? inference : {...row, ...inference};
  });
}

/** The first of equal records is kept, with the remarks of all: one may say that it is superseded. */
function mergeDuplicates(outcomes: Outcome[]): Outcome[] {
  const firstRecords = new Map<string, ZonedRecord>();
  return outcomes.map(outcome => {
    if (!isRecord(outcome)) {
      return outcome;
    }
    const {monumentId, zone, easting, northing, municipality, remarks} =
      outcome;
    const key = [
      monumentId,
      outcome.surveyNumber,
      createPlaceKey(municipality),
      zone,
      easting,
      northing,
    ]
      .join('\n')
      .toUpperCase();
    const first = firstRecords.get(key);
    if (!first) {
      firstRecords.set(key, outcome);
      return outcome;
    }
    if (!first.remarks.includes(remarks)) {
      first.remarks = [first.remarks, remarks].filter(Boolean).join('; ');
    }
    return {reason: 'Duplicate'};
  });
}

function createSurveyKey({
  province,
  surveyNumber,
  municipality,
}: ZonedRecord): string {
  // Without a number, the survey column holds a barrio name, which recurs between towns.
  const scope = /\d/.test(surveyNumber) ? '' : createPlaceKey(municipality);
  return [province, scope, createMonumentKey(surveyNumber)].join('/');
}

/**
 * Compares each zone with the rest of its survey. A mistyped easting can reach
 * the province by way of a wrong zone, and an outlying zone I-A point can pass
 * for zone II, which is only 55 km away.
 */
function checkSurveyZones(outcomes: Outcome[]): Outcome[] {
  const records = outcomes.filter(isRecord);
  const surveyCounts = countKeys(records.map(createSurveyKey));
  const zoneCounts = countKeys(
    records.map(record => `${createSurveyKey(record)}/${record.zone}`),
  );
  return outcomes.map(outcome => {
    if (!isRecord(outcome)) {
      return outcome;
    }
    const surveyKey = createSurveyKey(outcome);
    if (zoneCounts.has(`${surveyKey}/I-A`)) {
      return {reason: 'Surveyed on the unsupported zone I-A'};
    }
    return zoneCounts.get(`${surveyKey}/${outcome.zone}`) === 1 &&
      surveyCounts.get(surveyKey) !== 1
      ? {reason: 'Alone in a zone that the rest of its survey does not use'}
      : outcome;
  });
}

export function convertRecords(rows: (LookupRecord | Refusal)[]) {
  const outcomes = checkSurveyZones(mergeDuplicates(assignZones(rows)));
  return {
    records: outcomes.filter(isRecord),
    refusalCounts: countKeys(
      outcomes.flatMap(outcome => (isRecord(outcome) ? [] : outcome.reason)),
    ),
  };
}

/** Returns the CSV that `dataset:build` and the phone import read. */
export function serializeRecords(records: ZonedRecord[]): string {
  const rows = records.map(record => ({
    monument_id: record.monumentId,
    survey_number: record.surveyNumber,
    province: record.province,
    municipality: record.municipality,
    datum: 'Luzon 1911',
    zone: record.zone,
    easting: record.easting,
    northing: record.northing,
    remarks: record.remarks,
  }));
  return `${Papa.unparse(rows, {newline: '\n'})}\n`;
}
