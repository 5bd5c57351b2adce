import { MAX_MEDIA_COUNT, MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@/constants/limits';
import type { MediaPicker, PickedMedia, PickResult } from '@/device/mediaPicker';
import type { MediaType } from '@/types/api';
import type { CatchDraft } from '@/types/catchDraft';
import type { MediaAttachment, MediaRecord } from '@/types/records';
import { getDraftContext } from '@/utils/catchDraft/catchContext';
import { createPhotoOffer } from '@/utils/catchDraft/photoOffer';

import type { Account } from '../account';
import { storeMediaFile } from '../mediaActions';
import {
  getOpenDraft,
  type MediaRefusal,
  persistDraft,
  setDraftState,
  updateDraft,
} from './catchDraftStore';

export const MAX_MEDIA_BYTES = { image: MAX_PHOTO_BYTES, video: MAX_VIDEO_BYTES };

export type PickSource = 'camera' | 'photoLibrary' | 'clipLibrary' | 'clipFiles';

const PICKERS: Record<
  PickSource,
  { mediaType: MediaType; openPicker: (picker: MediaPicker) => Promise<PickResult> }
> = {
  camera: { mediaType: 'photo', openPicker: (picker) => picker.takePhoto() },
  photoLibrary: { mediaType: 'photo', openPicker: (picker) => picker.pickPhoto() },
  clipLibrary: {
    mediaType: 'action_camera',
    openPicker: (picker) => picker.pickActionCameraMedia('library'),
  },
  clipFiles: {
    mediaType: 'action_camera',
    openPicker: (picker) => picker.pickActionCameraMedia('files'),
  },
};

type PickOutcome =
  | { attachment: MediaAttachment; picked: PickedMedia; refusal?: undefined }
  | { attachment?: undefined; refusal?: MediaRefusal };

/** The media that the catch will have once saved, with the photo first. */
export function listDraftMedia(draft: CatchDraft): MediaRecord[] {
  const { original, addedMedia, removedMediaIds, catchId } = draft;
  const media = [
    ...(original?.media ?? []).filter(({ id }) => !removedMediaIds.includes(id)),
    ...addedMedia.map((item): MediaRecord => ({ ...item, catchId, syncState: 'local' })),
  ];
  return [
    ...media.filter(({ mediaType }) => mediaType === 'photo'),
    ...media.filter(({ mediaType }) => mediaType !== 'photo'),
  ];
}

/** A file that cannot be deleted only wastes space, so failures are ignored. */
export function deleteDraftFiles({ device }: Account, attachments: MediaAttachment[]): void {
  void Promise.allSettled(attachments.map((item) => device.files.deleteFile(item.relativePath)));
}

export function removeDraftMedia(account: Account, mediaId: string): void {
  const draft = getOpenDraft(account);
  if (!draft) {
    return;
  }
  const added = draft.addedMedia.find(({ id }) => id === mediaId);
  if (!added) {
    updateDraft(account, { removedMediaIds: [...draft.removedMediaIds, mediaId], isDirty: true });
    return;
  }
  updateDraft(account, {
    addedMedia: draft.addedMedia.filter((item) => item !== added),
    photoOffer: added.mediaType === 'photo' ? undefined : draft.photoOffer,
  });
  deleteDraftFiles(account, [added]);
}

function findReplacedPhoto(draft: CatchDraft, mediaType: MediaType): MediaRecord | undefined {
  return mediaType === 'photo'
    ? listDraftMedia(draft).find((item) => item.mediaType === 'photo')
    : undefined;
}

/** Checks the picked file and copies it out of the picker's cache. */
async function storePickedFile(
  account: Account,
  mediaType: MediaType,
  pick: Promise<PickResult>,
): Promise<PickOutcome> {
  const result = await pick.catch(() => ({ status: 'unreadable' as const }));
  if (result.status !== 'picked') {
    return result.status === 'cancelled' ? {} : { refusal: { reason: result.status } };
  }
  const picked = result.media;
  if (picked.sizeBytes === 0) {
    return { refusal: { reason: 'unreadable' } };
  }
  if (picked.sizeBytes > MAX_MEDIA_BYTES[picked.kind]) {
    return { refusal: { reason: 'tooLarge', kind: picked.kind, sizeBytes: picked.sizeBytes } };
  }
  try {
    return { attachment: await storeMediaFile(account, { ...picked, mediaType }), picked };
  } catch {
    return { refusal: { reason: 'storageFailed' } };
  }
}

function addAttachment(
  account: Account,
  draft: CatchDraft,
  attachment: MediaAttachment,
  { capture }: PickedMedia,
): void {
  const replacedPhoto = findReplacedPhoto(draft, attachment.mediaType);
  updateDraft(account, { addedMedia: [...draft.addedMedia, attachment], isDirty: true });
  if (replacedPhoto) {
    removeDraftMedia(account, replacedPhoto.id);
  }
  if (capture && attachment.mediaType === 'photo') {
    const { timeZone } = getDraftContext(account.snapshot.getState(), draft);
    const nowMs = account.device.clock.getTimeMs();
    updateDraft(account, { photoOffer: createPhotoOffer(capture, draft, timeZone, nowMs) });
  }
}

async function completePick(
  account: Account,
  pendingPick: NonNullable<CatchDraft['pendingPick']>,
  pick: Promise<PickResult>,
): Promise<void> {
  const outcome = await storePickedFile(account, pendingPick.mediaType, pick);
  const draft = getOpenDraft(account);
  const wasCancelled = !draft || draft.pendingPick?.id !== pendingPick.id;
  if (wasCancelled) {
    deleteDraftFiles(account, outcome.attachment ? [outcome.attachment] : []);
    return;
  }
  if (outcome.attachment) {
    addAttachment(account, draft, outcome.attachment, outcome.picked);
  }
  setDraftState(account, { mediaRefusal: outcome.refusal });
  updateDraft(account, { pendingPick: undefined });
}

/** Adds an item to the open draft. It never rejects: a failure sets `mediaRefusal`. */
export async function pickDraftMedia(account: Account, source: PickSource): Promise<void> {
  const draft = getOpenDraft(account);
  if (!draft || draft.pendingPick) {
    return;
  }
  const { mediaType, openPicker } = PICKERS[source];
  if (listDraftMedia(draft).length >= MAX_MEDIA_COUNT && !findReplacedPhoto(draft, mediaType)) {
    setDraftState(account, { mediaRefusal: { reason: 'tooMany' } });
    return;
  }
  const pendingPick = { id: account.device.createUuid(), mediaType };
  setDraftState(account, { mediaRefusal: undefined });
  updateDraft(account, { pendingPick });
  // Android may kill the process as soon as the picker covers the app.
  await persistDraft(account, getOpenDraft(account));
  await completePick(account, pendingPick, openPicker(account.device.mediaPicker));
}

/** Collects the result of a picker that was open when the process was killed. */
export async function resumePendingPick(account: Account): Promise<void> {
  const pendingPick = getOpenDraft(account)?.pendingPick;
  if (pendingPick) {
    await completePick(account, pendingPick, account.device.mediaPicker.getPendingResult());
  }
}
