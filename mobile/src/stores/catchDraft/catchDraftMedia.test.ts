import { MAX_MEDIA_COUNT } from '@/constants/limits';
import type { PickResult } from '@/device/mediaPicker';

import { buildFix, listSavedCatches, queuePickedMedia } from '../../../test/catchLoggingFixtures';
import { openTestAccount, restartApp } from '../../../test/testAccount';
import {
  createEditDraft,
  createNewDraft,
  discardDraft,
  restoreDraft,
  saveDraft,
  startDraft,
} from './catchDraftActions';
import { pickDraftMedia, removeDraftMedia } from './catchDraftMedia';
import { getCatchDraftStore, getOpenDraft, updateDraft } from './catchDraftStore';

async function openDraftWithPhoto() {
  const app = await openTestAccount({ isPro: true, isOnline: false });
  app.device.location.lastKnownFix = buildFix();
  startDraft(app.account, await createNewDraft(app.account));
  queuePickedMedia(app.device);
  await pickDraftMedia(app.account, 'camera');
  return app;
}

test('keeps one file when a second photo replaces the first', async () => {
  const { account, device } = await openDraftWithPhoto();
  const [firstPath] = device.files.storedFiles.keys();
  queuePickedMedia(device);
  await pickDraftMedia(account, 'camera');
  const draftPaths = getOpenDraft(account)?.addedMedia.map((item) => item.relativePath);
  expect(draftPaths).toEqual([...device.files.storedFiles.keys()]);
  expect(draftPaths).toEqual([expect.not.stringContaining(firstPath!)]);
});

test('replaces the photo of a catch that holds the maximum number of items', async () => {
  const { account, device } = await openDraftWithPhoto();
  for (const source of ['clipFiles', 'clipFiles', 'clipFiles', 'camera'] as const) {
    queuePickedMedia(device);
    await pickDraftMedia(account, source);
  }
  expect(getCatchDraftStore(account).getState().mediaRefusal).toBeUndefined();
  expect(getOpenDraft(account)?.addedMedia).toHaveLength(MAX_MEDIA_COUNT);
});

test('deletes the files of a discarded draft', async () => {
  const { account, device } = await openDraftWithPhoto();
  discardDraft(account);
  expect(device.files.storedFiles.size).toBe(0);
});

test('keeps a removed photo when the edit is discarded', async () => {
  const { account, device } = await openDraftWithPhoto();
  await saveDraft(account);
  const [record] = await listSavedCatches(account);
  startDraft(account, createEditDraft(account, record!));
  removeDraftMedia(account, record!.media[0]!.id);
  discardDraft(account);
  expect(await listSavedCatches(account)).toEqual([record]);
  expect(device.files.storedFiles.size).toBe(1);
});

test('drops a clip that arrives after its pick was cancelled', async () => {
  const { account, device } = await openDraftWithPhoto();
  queuePickedMedia(device, { kind: 'video', extension: 'mp4' });
  const pick = pickDraftMedia(account, 'clipLibrary');
  updateDraft(account, { pendingPick: undefined });
  await pick;
  expect(getOpenDraft(account)?.addedMedia).toHaveLength(1);
  expect(device.files.storedFiles.size).toBe(1);
});

test('persists the draft before the camera opens', async () => {
  const { account, device } = await openDraftWithPhoto();
  const events: string[] = [];
  jest.spyOn(account.storage, 'setItem').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('persisted');
  });
  jest.spyOn(device.mediaPicker, 'takePhoto').mockImplementation(async (): Promise<PickResult> => {
    events.push('opened');
    return { status: 'cancelled' };
  });
  await pickDraftMedia(account, 'camera');
  expect(events[0]).toBe('persisted');
});

test('does not restore a draft that was saved just before the process died', async () => {
  const app = await openDraftWithPhoto();
  jest.spyOn(app.account.storage, 'removeItem').mockResolvedValue();
  await saveDraft(app.account);
  const { account, device } = await restartApp(app);
  await restoreDraft(account);
  expect(getOpenDraft(account)).toBeUndefined();
  expect(device.files.storedFiles.size).toBe(1);
});
