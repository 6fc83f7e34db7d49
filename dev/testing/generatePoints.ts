import {alea} from 'seedrandom';

import {type Dataset, type PointRecord, deriveFromGrid} from '@/domain/dataset';
import {decodePointRow} from '@/domain/dataset/pointRow';

import sampleDataset from '../../data/sample-dataset.json';

/** Repeats give each monument type roughly its share of real cadastral tables. */
const MONUMENT_TYPES = [
  ...['BBM', 'BBM', 'BBM', 'BBM', 'BBM', 'BBM', 'BLLM', 'BLLM', 'BLLM'],
  ...['MBM', 'MBM', 'P', 'BLBM', 'S'],
];
const SURVEY_PREFIXES = ['CAD ', 'CAD-', 'Cad. ', 'CADM-', 'PLS-', 'MCadm '];
const MEAN_SURVEY_SIZE = 60;
const SURVEY_RADIUS_METRES = 6000;

/** Returns a valid record in Las Piñas. Latitude and longitude follow the grid position. */
export function createPointRecord(
  overrides: Partial<PointRecord> = {},
): PointRecord {
  const {zone = 3, easting = 497495.895, northing = 1597685.402} = overrides;
  return {
    monumentId: 'BLLM 1',
    surveyNumber: 'MCadm 592-D',
    province: 'Metro Manila',
    municipality: 'Las Piñas',
    barangay: null,
    datum: 'Luzon 1911',
    ...deriveFromGrid({easting, northing}, zone),
    elevation: null,
    order: null,
    remarks: null,
    ...overrides,
  };
}

export function createDataset(
  points: PointRecord[],
  overrides: Partial<Dataset> = {},
): Dataset {
  return {
    version: '1.0.0',
    publishedAt: '2027-01-01T00:00:00.000Z',
    source: 'Generated test data',
    isSample: false,
    points,
    ...overrides,
  };
}

/**
 * Returns `count` distinct valid records, equal for equal seeds. As in real
 * tables, they cluster in surveys of uneven size around towns, some provinces
 * are far denser than others, and IDs such as `BLLM 1` recur in every survey.
 */
export function generatePoints(
  count: number,
  seed: string | number = 1,
): PointRecord[] {
  const random = alea(String(seed));
  const pickItem = <Item>(items: readonly Item[], skew = 1) =>
    items[Math.floor(random() ** skew * items.length)];
  const addRandomOffset = (metres: number) =>
    Math.round((metres + (random() - random()) * SURVEY_RADIUS_METRES) * 1000) /
    1000;

  const points: PointRecord[] = [];
  for (let surveyIndex = 1; points.length < count; surveyIndex++) {
    const town = decodePointRow(pickItem(sampleDataset.points, 1.5));
    const surveyNumber = `${pickItem(SURVEY_PREFIXES)}${surveyIndex}${random() < 0.5 ? '-D' : ''}`;
    const datum = random() < 0.8 ? 'Luzon 1911' : 'PRS92';
    const size = Math.ceil(-Math.log(1 - random()) * MEAN_SURVEY_SIZE);
    const lastNumberByType = new Map<string | undefined, number>();

    for (let index = 0; index < size && points.length < count; index++) {
      const type = pickItem(MONUMENT_TYPES);
      const number = (lastNumberByType.get(type) ?? 0) + 1;
      lastNumberByType.set(type, number);
      points.push(
        createPointRecord({
          monumentId: `${type} ${number}`,
          surveyNumber,
          province: town.province,
          municipality: town.municipality,
          datum,
          zone: town.zone,
          easting: addRandomOffset(town.easting),
          northing: addRandomOffset(town.northing),
          remarks:
            random() < 0.07
              ? `For new data see Cad No. ${surveyIndex + 1}`
              : null,
        }),
      );
    }
  }
  return points;
}
