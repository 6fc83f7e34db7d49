import {type Locator, type Page, expect} from '@playwright/test';

import {getButton, getVisibleText, openTab, selectSegment} from './app';

/** Courses are text for the hardware keyboard: `N 75 10 E 106.65` or `Due North, 20`. */
export interface LotInput {
  name?: string;
  tieLine?: string;
  courses: readonly string[];
  declaredArea?: string;
}

export const RECTANGLE_LOT = {
  name: 'Rectangle',
  tieLine: 'N 45 00 E 100',
  courses: ['Due North, 20', 'Due East, 30', 'Due South, 20', 'Due West, 30'],
} satisfies LotInput;

export const TAGAYTAY_LOT = {
  name: 'Tagaytay lot',
  tieLine: 'S 89 22 W 859.91',
  courses: [
    'N 4 00 E 107.00',
    'N 85 41 E 7.17',
    'N 83 13 E 24.83',
    'S 3 00 W 102.79',
    'S 77 25 W 34.72',
  ],
} satisfies LotInput;

export function getLotResult(
  page: Page,
  label: 'Area' | 'Perimeter' | 'Misclosure',
): Locator {
  return page.getByTestId(`result:${label}`);
}

/** `title` is `Tie line` or, for example, `Course 1–2`. */
export function getCourseRow(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${title}: `));
}

export async function openNewLot(page: Page): Promise<void> {
  await openTab(page, 'Lots');
  await getButton(page, 'New Lot').first().click();
}

/** Taps each named key of the open keypad. */
export async function tapKeys(
  page: Page,
  keyNames: readonly string[],
): Promise<void> {
  for (const name of keyNames) {
    await getButton(page, name === '.' ? 'Decimal point' : name).click();
  }
}

export function waitForKeypadFocus(page: Page): Promise<void> {
  return expect(page.getByLabel('Type the course on a keyboard')).toBeFocused();
}

/** Types one course into the open keypad and goes on to the next. */
export async function enterCourse(page: Page, course: string): Promise<void> {
  await waitForKeypadFocus(page);
  await page.keyboard.insertText(course);
  await page.keyboard.press('Enter');
}

/** Fills the empty lot in the editor, and ends on its Courses tab. */
export async function enterLot(
  page: Page,
  {name, tieLine, courses, declaredArea}: LotInput,
): Promise<void> {
  if (name || declaredArea) {
    await selectSegment(page, 'Details');
    await page.getByLabel('Lot name').fill(name ?? '');
    await page.getByLabel('Area on the title').fill(declaredArea ?? '');
  }
  await getButton(page, 'Add course').click();
  await (tieLine
    ? enterCourse(page, tieLine)
    : tapKeys(page, ['Skip tie line']));
  for (const course of courses) {
    await enterCourse(page, course);
  }
  await tapKeys(page, ['Done']);
}

/** Starts a lot from the Lots tab and fills it, without saving. */
export async function createLot(page: Page, lot: LotInput): Promise<void> {
  await openNewLot(page);
  await enterLot(page, lot);
}

/** Stays in the editor. */
export async function saveLot(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Lot saved')).toBeVisible();
}
