import type {Locator, Page} from '@playwright/test';

import {getButton, openTab} from './app';

export function getUpdateButton(page: Page): Locator {
  return getButton(page, 'Check for database update');
}

export async function startUpdate(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getUpdateButton(page).click();
}
