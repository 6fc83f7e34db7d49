import {writeFileSync} from 'node:fs';
import seedrandom from 'seedrandom';

import {
  type PointRecord,
  deriveFromGrid,
  serializeDataset,
} from '@/domain/dataset';
import {convertGeographicToGrid, detectZone} from '@/domain/geodesy';

import {SAMPLE_DATASET_PATH} from './assets/writeDatasetAssets';
import {type Town, listMunicipalSeats} from './dataset/gazetteer';

const POINTS_PER_TOWN = 2;
const POINTS_PER_METRO_MANILA_CITY = 12;
const MAX_OFFSET_METRES = 900;
const ORDERS = ['2nd order', '3rd order', '4th order'];

const random = seedrandom('sample');
const lastNumberByPrefix = new Map<string, number>();

function createMonumentId(province: string): string {
  const prefix = province.replace(/\W/g, '').slice(0, 3).toUpperCase();
  const number = (lastNumberByPrefix.get(prefix) ?? 0) + 1;
  lastNumberByPrefix.set(prefix, number);
  return `SAMPLE-${prefix}-${number}`;
}

function addRandomOffset(metres: number): number {
  return Number((metres + (2 * random() - 1) * MAX_OFFSET_METRES).toFixed(3));
}

function createTownPoints(town: Town, townIndex: number): PointRecord[] {
  const zone = detectZone(town.longitude);
  const centre = convertGeographicToGrid(town, zone);
  const length =
    town.province === 'Metro Manila'
      ? POINTS_PER_METRO_MANILA_CITY
      : POINTS_PER_TOWN;

  return Array.from({length}, () => {
    const isPrs92 = random() < 0.75;
    return {
      monumentId: createMonumentId(town.province),
      surveyNumber: `SMP-${townIndex + 1}`,
      province: town.province,
      municipality: town.name,
      barangay: random() < 0.3 ? 'Poblacion' : null,
      datum: isPrs92 ? 'PRS92' : 'Luzon 1911',
      ...deriveFromGrid(
        {
          easting: addRandomOffset(centre.easting),
          northing: addRandomOffset(centre.northing),
        },
        zone,
      ),
      elevation: random() < 0.4 ? Number((2 + random() * 90).toFixed(3)) : null,
      order: isPrs92
        ? (ORDERS[Math.floor(random() * ORDERS.length)] ?? null)
        : null,
      remarks: null,
    };
  });
}

/** Returns the irregular records of real tables: superseded at a shared position, and conflicting. */
function createIrregularPoints(points: PointRecord[]): PointRecord[] {
  const [shared, conflicting] = points
    .filter(point => point.municipality === 'Las Piñas')
    .slice(-2);
  if (!shared || !conflicting) {
    throw new Error('The gazetteer has no entry for Las Piñas');
  }
  const conflictingGrid = {
    easting: addRandomOffset(conflicting.easting),
    northing: addRandomOffset(conflicting.northing - 2 * MAX_OFFSET_METRES),
  };
  return [
    {
      ...shared,
      monumentId: createMonumentId(shared.province),
      surveyNumber: null,
      remarks: `For new data see ${shared.surveyNumber}`,
    },
    {...conflicting, ...deriveFromGrid(conflictingGrid, conflicting.zone)},
  ];
}

const townPoints = listMunicipalSeats().flatMap(createTownPoints);
const points = [...townPoints, ...createIrregularPoints(townPoints)];

writeFileSync(
  SAMPLE_DATASET_PATH,
  serializeDataset({
    version: '0.0.1',
    // Constant, so that the output is reproducible.
    publishedAt: '2027-01-01T00:00:00.000Z',
    source:
      'Generated sample, not real monuments. Towns: GeoNames (CC BY 4.0) and PSA.',
    isSample: true,
    points,
  }),
);
console.log(`Wrote ${points.length} points to ${SAMPLE_DATASET_PATH}`);
