import { useEffect, useEffectEvent, useState } from 'react';
import { useDrafts } from '@/contexts/data/useDrafts';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { assertFileSelection, assertVideoDuration } from '@/domain/media/fileRules';
import type { AnyFile, LocalFile, MediaPurpose } from '@/domain/media/types';
import {
  MediaPermissionError,
  type MediaPermission,
  type PickedFile,
} from '@/services/files/FileServices';
import { findDeniedPermission, pickFiles, type FileSource } from '@/services/media/fileSources';
import { PENDING_PICK_KIND, type PendingPick } from '@/services/media/pickRecovery';

export interface MediaCaptureOptions {
  purpose: MediaPurpose;
  files: readonly AnyFile[];
  onChange: (files: AnyFile[]) => void;
  /** Identifies the form across a restart, so that it receives the result of an interrupted pick. */
  ownerId: string;
  /** Awaited before a picker opens, during which Android may end the app. */
  onBeforePick?: () => unknown;
  /** A form must not be submitted while isBusy is true, because more files are on their way. */
  onBusyChange?: (isBusy: boolean) => void;
}

interface MediaCapture {
  isBusy: boolean;
  isRecorderOpen: boolean;
  deniedPermission: MediaPermission | null;
  /** Why the last pick was refused. */
  error: unknown;
  addFrom(source: FileSource): void;
  removeFile(file: AnyFile): void;
  addRecording(file: PickedFile): void;
  closeRecorder(error?: unknown): void;
}

export function useMediaCapture({
  purpose,
  files,
  onChange,
  ownerId,
  onBeforePick,
  onBusyChange,
}: MediaCaptureOptions): MediaCapture {
  const { clock, filePicker } = useServices();
  const { localFiles } = useSession().session.media;
  const { drafts, saveDraft, removeDraft } = useDrafts<PendingPick>(PENDING_PICK_KIND);
  const [isBusy, setIsBusy] = useState(false);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState<MediaPermission | null>(null);
  const [error, setError] = useState<unknown>(null);

  const recoveredFiles = drafts.find((pick) => pick.id === ownerId)?.recoveredFiles;
  const addRecoveredFiles = useEffectEvent((newFiles: LocalFile[]) => {
    onChange([...files, ...newFiles]);
    void removeDraft(ownerId);
  });
  useEffect(() => {
    if (recoveredFiles) {
      addRecoveredFiles(recoveredFiles);
    }
  }, [recoveredFiles]);

  /** Keeps the files before the first one that is refused. */
  async function addPickedFiles(pickedFiles: PickedFile[]): Promise<void> {
    let newFiles = [...files];
    for (const pickedFile of pickedFiles) {
      assertFileSelection(purpose, [...newFiles, pickedFile]);
      assertVideoDuration(purpose, pickedFile.durationMs ?? 0);
      newFiles = [...newFiles, await localFiles.importFile(pickedFile)];
      onChange(newFiles);
    }
  }

  async function openSource(source: FileSource): Promise<void> {
    const permission = await findDeniedPermission(filePicker, source);
    setDeniedPermission(permission);
    if (permission) {
      return;
    }
    await onBeforePick?.();
    if (source === 'recorder') {
      return setIsRecorderOpen(true);
    }
    const cameraOpenedAt = source === 'camera' ? clock.getNow().getTime() : null;
    await saveDraft({ id: ownerId, purpose, cameraOpenedAt, recoveredFiles: null });
    const pickedFiles = await pickFiles(filePicker, source, purpose, files).finally(() =>
      removeDraft(ownerId),
    );
    await addPickedFiles(pickedFiles);
  }

  function changeBusyState(isNowBusy: boolean): void {
    setIsBusy(isNowBusy);
    onBusyChange?.(isNowBusy);
  }

  function showFailure(failure: unknown): void {
    if (failure instanceof MediaPermissionError) {
      setDeniedPermission(failure.permission);
    } else {
      setError(failure);
    }
  }

  function trackTask(task: Promise<void>): void {
    setError(null);
    changeBusyState(true);
    void task.catch(showFailure).then(() => changeBusyState(false));
  }

  function closeRecorder(recorderError: unknown = null): void {
    setIsRecorderOpen(false);
    setError(recorderError);
  }

  return {
    isBusy,
    isRecorderOpen,
    deniedPermission,
    error,
    closeRecorder,
    addFrom: (source) => trackTask(openSource(source)),
    removeFile: (removedFile) => {
      setError(null);
      onChange(files.filter((file) => file !== removedFile));
    },
    addRecording: (file) => {
      closeRecorder();
      trackTask(addPickedFiles([file]));
    },
  };
}
