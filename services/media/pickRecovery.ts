import { assertVideoDuration } from '@/domain/media/fileRules';
import type { LocalFile, MediaPurpose } from '@/domain/media/types';
import type { FilePicker } from '@/services/files/FileServices';
import type { DraftStore } from '@/services/storage/DraftStore';
import type { LocalFiles } from './LocalFiles';

export const PENDING_PICK_KIND = 'pendingPick';

/** A draft that exists while a picker is open, during which Android may end the app. */
export interface PendingPick {
  /** The id of the form that opened the picker. */
  id: string;
  purpose: MediaPurpose;
  /** Milliseconds since the epoch. Null for any other source than the camera. */
  cameraOpenedAt: number | null;
  /** Set after a restart, until the form takes them. */
  recoveredFiles: LocalFile[] | null;
}

/** Stores the result of an interrupted pick in its draft, because the system reports it only once. */
export async function recoverInterruptedPick(
  filePicker: FilePicker,
  localFiles: LocalFiles,
  drafts: DraftStore,
): Promise<void> {
  const interruptedPick = drafts
    .getValue()
    .filter(({ kind }) => kind === PENDING_PICK_KIND)
    .map(({ draft }) => draft as PendingPick)
    .find((pick) => pick.recoveredFiles === null);
  if (!interruptedPick) {
    return;
  }

  await drafts.removeDraft(PENDING_PICK_KIND, interruptedPick.id);
  const recoveredFiles: LocalFile[] = [];
  for (const pickedFile of await filePicker.recoverPendingFiles(interruptedPick.cameraOpenedAt)) {
    assertVideoDuration(interruptedPick.purpose, pickedFile.durationMs ?? 0);
    recoveredFiles.push(await localFiles.importFile(pickedFile));
  }
  if (recoveredFiles.length > 0) {
    const recoveredPick: PendingPick = { ...interruptedPick, recoveredFiles };
    await drafts.saveDraft(PENDING_PICK_KIND, recoveredPick);
  }
}
