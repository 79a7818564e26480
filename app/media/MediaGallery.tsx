import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';
import { getFileId } from '@/domain/media/files';
import { isPhoto, isPhotoOrVideo } from '@/domain/media/fileTypes';
import type { AnyFile } from '@/domain/media/types';
import { AttachmentRow } from './AttachmentRow';
import { MediaPreview } from './MediaPreview';
import { MediaThumbnail } from './MediaThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface MediaGalleryProps {
  /** Photos, or one file of any kind. */
  files: readonly AnyFile[];
  /** Shown at the end of the thumbnail strip. */
  accessory?: ReactNode;
}

export function MediaGallery({ files, accessory }: MediaGalleryProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const selectedFile = files.find((file) => getFileId(file) === selectedId) ?? files[0];
  if (!selectedFile) {
    return null;
  }

  const photos = files.filter(isPhoto);
  const stripFiles = files.length > 1 ? files : [];
  return (
    <Stack>
      {isPhotoOrVideo(selectedFile) ? (
        <MediaPreview file={selectedFile} onPhotoPress={() => setIsViewerOpen(true)} />
      ) : (
        <RowGroup>
          <AttachmentRow file={selectedFile} cacheName="cache" />
        </RowGroup>
      )}
      {(stripFiles.length > 0 || !!accessory) && (
        <Row wrap gap={spacing.small}>
          {stripFiles.map((file, index) => (
            <Touchable
              key={getFileId(file)}
              aria-label={t('media.photoNumber', { number: index + 1 })}
              aria-selected={file === selectedFile}
              onPress={() => setSelectedId(getFileId(file))}
            >
              <MediaThumbnail file={file} size={56} />
              {file === selectedFile && (
                <View
                  style={[
                    StyleSheet.absoluteFill,
                    styles.selection,
                    { borderColor: colors.accent },
                  ]}
                />
              )}
            </Touchable>
          ))}
          {!!accessory && <View style={styles.accessory}>{accessory}</View>}
        </Row>
      )}
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={photos.indexOf(selectedFile)}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  selection: { borderWidth: 2.5, borderRadius: radii.control },
  accessory: { marginLeft: 'auto', flexShrink: 1 },
});
