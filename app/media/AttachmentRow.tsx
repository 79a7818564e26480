import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormatters } from '@/components/useFormatters';
import { useLoadable } from '@/contexts/data/useLoadable';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { getFileId, isLocalFile } from '@/domain/media/files';
import { getFileKind, isPhoto, removeFileExtension } from '@/domain/media/fileTypes';
import type { AnyFile } from '@/domain/media/types';
import type { CacheName } from '@/services/media/MediaSession';
import { getFileIcon } from './fileIcons';
import { PhotoViewer } from './PhotoViewer';
import { useDownloadPercent } from './useDownloadPercent';

interface AttachmentRowProps {
  file: AnyFile;
  action?: ReactNode;
  cacheName?: CacheName;
}

/** Opens a photo in the app and any other file in the system's viewer, after downloading it once. */
export function AttachmentRow({
  file,
  action,
  cacheName = 'attachmentCache',
}: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize, formatPercent } = useFormatters();
  const { fileViewer } = useServices();
  const { media } = useSession().session;
  const { showError } = useSnackbar();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const downloadPercent = useDownloadPercent(file, cacheName);
  const cachedQuery = useLoadable({
    queryKey: ['isFileCached', cacheName, getFileId(file)],
    queryFn: async () => !isLocalFile(file) && media[cacheName].hasFile(file),
  });

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const uri = await media.getUri(file, cacheName);
      await cachedQuery.refetch();
      return isPhoto(file) ? setIsViewerOpen(true) : fileViewer.openFile(uri, file);
    },
  });

  function openFile(): void {
    mutate(undefined, {
      onError: (error) => showError({ title: t('media.openError'), error, onRetry: openFile }),
    });
  }

  const details = {
    kind: t(`media.kinds.${getFileKind(file)}`),
    size: formatFileSize(file.sizeBytes),
  };
  const isDownloadOffered = !action && cachedQuery.data === false && !isLocalFile(file);
  return (
    <>
      <ListRow
        leading={<IconTile icon={getFileIcon(file)} tone="figure" />}
        title={removeFileExtension(file.name)}
        subtitle={t(cachedQuery.data ? 'media.savedFileDetails' : 'media.fileDetails', details)}
        trailing={isDownloadOffered && <Icon name="tray-arrow-down" color="textSecondary" />}
        action={action}
        onPress={isPending ? undefined : openFile}
      >
        {isPending && !cachedQuery.data && (
          <ProgressBar
            percent={downloadPercent}
            color="info"
            label={t('media.downloading', { percent: formatPercent(downloadPercent) })}
          />
        )}
      </ListRow>
      {isViewerOpen && (
        <PhotoViewer photos={[file]} cacheName={cacheName} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
