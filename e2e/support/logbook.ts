import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { pickFile } from './catches';
import { getButton, signInToMap } from './navigation';
import type { ServerAccount } from './ServerAccount';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../mobile/test/fixtures/catchImport');

export async function signInToLogbook(page: Page, account: ServerAccount): Promise<void> {
  await signInToMap(page, account);
  await getButton(page, 'Logbook').click();
}

export function getTripHeadings(page: Page): Locator {
  return getButton(page, /^Trip: /);
}

export async function openImport(page: Page): Promise<void> {
  await getButton(page, 'Import and export').click();
  await getButton(page, 'Import catches').click();
}

export function pickSample(page: Page, fileName: string): Promise<void> {
  return pickFile(page, 'Choose a CSV file', path.join(SAMPLE_DIRECTORY, fileName));
}

export function pickCsvText(page: Page, text: string, name = 'fishing-log.csv'): Promise<void> {
  return pickFile(page, 'Choose a CSV file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

/** Exports from the Logbook and returns the file's text. */
export async function exportCatches(page: Page, format: 'CSV' | 'GPX'): Promise<string> {
  await getButton(page, 'Import and export').click();
  const download = page.waitForEvent('download');
  await getButton(page, new RegExp(`^Export .*${format}`)).click();
  const text = await readFile(await (await download).path(), 'utf8');
  await getButton(page, 'Close').click();
  return text;
}
