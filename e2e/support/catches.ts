import path from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import type { Catch } from '@/types/api';

import { API_URL } from './environment';
import { getButton, getField, getToast } from './navigation';
import type { ServerAccount } from './ServerAccount';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export const PHOTO_PATH = path.join(FIXTURE_DIRECTORY, 'photo.jpg');
/** Tagged 2024-04-13 06:42:00, without a UTC offset, at 27.05 N 80.8 W. */
export const EXIF_PHOTO_PATH = path.join(FIXTURE_DIRECTORY, 'photo-with-exif.jpg');
const CLIP_PATH = path.join(FIXTURE_DIRECTORY, 'clip.mp4');
export const SYNC_TIMEOUT_MS = 60_000;

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export async function openLogCatch(page: Page): Promise<void> {
  await getButton(page, 'Log catch').click();
  await expect(page.getByRole('heading', { name: 'Log catch' })).toBeVisible();
}

/** Answers the file chooser that the named button opens. */
export async function pickFile(page: Page, buttonName: string, file: ChosenFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function addClip(page: Page, file: ChosenFile = CLIP_PATH): Promise<void> {
  await getButton(page, 'Action camera').click();
  await pickFile(page, 'Files', file);
  await expect(getButton(page, 'Save catch')).toBeEnabled();
}

export async function saveCatch(page: Page): Promise<void> {
  await getButton(page, 'Save catch').click();
  await getToast(page).waitFor();
  await expect(getButton(page, 'Save catch')).toBeHidden();
}

/** Logs a catch from the Map, at the browser's position. */
export async function logCatch(
  page: Page,
  weight: { pounds: number; ounces: number },
): Promise<void> {
  await openLogCatch(page);
  await page.getByText(/^GPS/).waitFor();
  await getField(page, 'Weight').fill(String(weight.pounds));
  await getField(page, 'Ounces').fill(String(weight.ounces));
  await saveCatch(page);
}

/** Waits until the account's only catch on the server matches `expected`, and returns it. */
export async function waitForServerCatch(
  account: ServerAccount,
  expected: Partial<Record<keyof Catch, unknown>>,
): Promise<Catch> {
  await expect
    .poll(() => account.listCatches(), { timeout: SYNC_TIMEOUT_MS })
    .toEqual([expect.objectContaining(expected)]);
  const [serverCatch] = await account.listCatches();
  return serverCatch!;
}

export async function downloadMedia(account: ServerAccount, key?: string): Promise<Buffer> {
  const response = await fetch(`${API_URL}/media/${key}`, {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}
