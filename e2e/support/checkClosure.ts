import {type Page, expect} from '@playwright/test';

import {getButton} from './app';
import {type LotInput, TAGAYTAY_LOT, createLot} from './lotEditor';

const {name, courses} = TAGAYTAY_LOT;
const SOUND_LOT = {name, courses, declaredArea: '3400'};

export const CLOSURE_LOTS = {
  sound: SOUND_LOT,
  loose: {...SOUND_LOT, courses: courses.with(0, 'N 4 00 E 107.10')},
  wrongArea: {...SOUND_LOT, declaredArea: '4300'},
  wrongDigit: {...SOUND_LOT, courses: courses.with(2, 'N 83 13 E 14.83')},
  smallError: {...SOUND_LOT, courses: courses.with(2, 'N 83 13 E 24.33')},
  wrongLetter: {...SOUND_LOT, courses: courses.with(4, 'N 77 25 W 34.72')},
  repeatedCourse: {
    ...SOUND_LOT,
    courses: courses.toSpliced(2, 0, 'N 83 13 E 24.83'),
  },
  missingCourse: {...SOUND_LOT, courses: courses.toSpliced(2, 1)},
  twoErrors: {
    ...SOUND_LOT,
    courses: courses.with(2, 'S 83 13 E 24.83').with(4, 'S 77 25 W 39.72'),
  },
  ambiguous: {
    name: 'Rectangle',
    courses: ['Due North, 20', 'Due East, 32', 'Due South, 20', 'Due West, 30'],
  },
} satisfies Record<string, LotInput>;

/** Taps the verdict in the editor. */
export async function openClosureCheck(page: Page): Promise<void> {
  await getButton(page, /^(Closes|Does not close|Closure not checked)/).click();
  await expect(
    page.getByRole('heading', {name: 'Check closure'}),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

export async function checkNewLot(page: Page, lot: LotInput): Promise<void> {
  await createLot(page, lot);
  await openClosureCheck(page);
}
