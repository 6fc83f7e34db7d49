import type {Locator, Page} from '@playwright/test';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

/** `text` is degrees, minutes and seconds, separated by spaces. */
export async function fillDms(
  page: Page,
  axis: 'Latitude' | 'Longitude',
  text: string,
): Promise<void> {
  const values = text.split(' ');
  for (const [index, part] of ['degrees', 'minutes', 'seconds'].entries()) {
    await getField(page, `${axis} ${part}`).fill(values[index] ?? '');
  }
}

/** Pastes `text`, or what the clipboard already holds, at the end of a field. */
export async function pasteIntoField(
  page: Page,
  name: string,
  text?: string,
): Promise<void> {
  if (text !== undefined) {
    await page.evaluate(value => navigator.clipboard.writeText(value), text);
  }
  await getField(page, name).press('End');
  await getField(page, name).press('ControlOrMeta+V');
}
