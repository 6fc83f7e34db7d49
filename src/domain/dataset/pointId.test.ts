import {
  createPointRecord,
  generatePoints,
} from '../../../dev/testing/generatePoints';
import {createPointId} from './pointId';
import type {PointRecord} from './types';

const STORED_ID = 'fd8959725b564076';

describe('createPointId', () => {
  it('returns the ID that saved lots already store', () => {
    expect(createPointId(createPointRecord())).toBe(STORED_ID);
  });

  it.each<Partial<PointRecord>>([
    {remarks: 'Disturbed'},
    {elevation: 12, order: '3rd', barangay: 'Talon'},
    {municipality: 'LAS PIÑAS'},
  ])('is unchanged by %j', overrides => {
    expect(createPointId(createPointRecord(overrides))).toBe(STORED_ID);
  });

  it.each<Partial<PointRecord>>([
    {easting: 497495.896},
    {datum: 'PRS92'},
    {zone: 4},
    {monumentId: 'BLLM 2'},
    {surveyNumber: null},
  ])('changes with %j', overrides => {
    expect(createPointId(createPointRecord(overrides))).not.toBe(STORED_ID);
  });

  it('has no collision among 50,000 points', () => {
    expect(new Set(generatePoints(50_000).map(createPointId)).size).toBe(
      50_000,
    );
  });
});
