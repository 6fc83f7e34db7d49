import type {Locator, Page} from '@playwright/test';

import {serializeDataset} from '@/domain/dataset';

import {
  createDataset,
  createPointRecord,
  generatePoints,
} from '../../dev/testing/generatePoints';
import {bundleDataset, getButton} from './app';

const CAPAS = {
  surveyNumber: 'CAD 118',
  municipality: 'Capas',
  province: 'Tarlac',
  northing: 1_695_000,
};

/** Metro Manila and Tarlac have only the records that are listed here. */
const SEARCH_POINTS = [
  createPointRecord(),
  createPointRecord({monumentId: 'BLLM 10', northing: 1_598_100}),
  createPointRecord({
    monumentId: 'BLLM 2',
    municipality: 'Las Pinas',
    northing: 1_599_500,
    remarks: 'For new data see Cad No. 900',
  }),
  createPointRecord({
    monumentId: 'MMA-39',
    surveyNumber: null,
    municipality: 'Makati',
    barangay: 'Poblacion',
    datum: 'PRS92',
    easting: 503_000,
    northing: 1_610_000,
    elevation: 14.25,
    order: '2nd order',
  }),
  createPointRecord({...CAPAS, easting: 455_000}),
  createPointRecord({...CAPAS, easting: 456_800}),
  createPointRecord({
    ...CAPAS,
    monumentId: 'Triangulation Station Church Bell Tower (Old)',
    surveyNumber: 'Hacienda Estate, Northern Parcel, Cad 1234-D',
    municipality: 'Santa Ignacia (Poblacion East)',
    easting: 440_000,
    remarks: 'On the north-west corner of the tower, 1.2 m above the pavement',
  }),
  ...generatePoints(2500).filter(
    ({province}) => province !== 'Metro Manila' && province !== 'Tarlac',
  ),
];

export const TOTAL_COUNT_TEXT = `${SEARCH_POINTS.length.toLocaleString('en')} control points`;

export function bundleSearchPoints(
  page: Page,
  version = '1.0.0',
): Promise<void> {
  return bundleDataset(
    page,
    serializeDataset(createDataset(SEARCH_POINTS, {version})),
  );
}

export function getPointRows(page: Page): Locator {
  return page.getByRole('button').and(page.getByTestId('point-row'));
}

/** Returns the rows' text from the top down. A recycling list's document order differs. */
export function readPointRows(page: Page): Promise<string[]> {
  return getPointRows(page).evaluateAll(rows =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top,
      )
      .map(row => row.textContent.replace(/\s+/g, ' ')),
  );
}

export function typeSearchText(page: Page, text: string): Promise<void> {
  return page
    .getByRole('searchbox', {name: 'Search monument or town'})
    .fill(text);
}

/** Searches for a monument in a municipality, and opens the first row that names both. */
export async function openPoint(
  page: Page,
  monumentId: string,
  municipality: string,
): Promise<void> {
  await typeSearchText(page, `${monumentId} ${municipality}`);
  await getPointRows(page)
    .filter({hasText: `${monumentId} `})
    .filter({hasText: municipality})
    .first()
    .click();
}

/** Chooses `name` in the open province or municipality picker. */
export async function selectPlace(page: Page, name: string): Promise<void> {
  await page
    .getByRole('searchbox', {name: /^Search (provinces|municipalities)$/})
    .fill(name);
  await page.getByRole('radio', {name: `${name},`}).click();
}

export async function sortByDistance(page: Page): Promise<void> {
  await getButton(page, 'Sort: Best match').click();
  await getButton(page, /^Nearest first/).click();
}
