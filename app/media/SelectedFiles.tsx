import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/components/useTheme';
import { radii, sizes, spacing } from '@/config/theme';
import { getFileId } from '@/domain/media/files';
import { isPhoto, isPhotoOrVideo, removeFileExtension } from '@/domain/media/fileTypes';
import type { AnyFile } from '@/domain/media/types';
import { AttachmentRow } from './AttachmentRow';
import { MediaPreview } from './MediaPreview';
import { MediaThumbnail } from './MediaThumbnail';
import { PhotoViewer } from './PhotoViewer';

const COLUMN_COUNT = 3;
// Until the grid is measured: the content width of the narrowest phone.
const DEFAULT_GRID_WIDTH = 280;

interface SelectedFilesProps {
  files: readonly AnyFile[];
  /** True when the record can take no more files. A lone photo or video then gets a large preview. */
  isFull: boolean;
  isDisabled: boolean;
  onRemove: (file: AnyFile) => void;
}

export function SelectedFiles({
  files,
  isFull,
  isDisabled,
  onRemove,
}: SelectedFilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [gridWidth, setGridWidth] = useState(DEFAULT_GRID_WIDTH);
  const tileSize = Math.floor((gridWidth + spacing.small) / COLUMN_COUNT - spacing.small);

  const photos = files.filter(isPhoto);
  const previewFile = isFull && files.length === 1 ? files.find(isPhotoOrVideo) : undefined;
  const gridPhotos = photos.filter((file) => file !== previewFile);
  const rowFiles = files.filter((file) => file !== previewFile && !isPhoto(file));

  function getRemoveLabel(file: AnyFile): string {
    return isPhoto(file)
      ? t('media.removePhoto', { number: photos.indexOf(file) + 1 })
      : t('media.removeFile', { name: removeFileExtension(file.name) });
  }

  function renderRemoveButton(file: AnyFile): ReactElement {
    return (
      <Touchable
        aria-label={getRemoveLabel(file)}
        disabled={isDisabled}
        onPress={() => onRemove(file)}
        style={styles.removeTarget}
      >
        <View style={[styles.removeBadge, { backgroundColor: colors.media }]}>
          <Icon name="close" size={18} color="onMedia" />
        </View>
      </Touchable>
    );
  }

  return (
    <>
      {previewFile && (
        <View>
          <MediaPreview file={previewFile} onPhotoPress={() => setViewerIndex(0)} />
          {renderRemoveButton(previewFile)}
        </View>
      )}
      {gridPhotos.length > 0 && (
        <Row
          wrap
          gap={spacing.small}
          onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
        >
          {gridPhotos.map((file, index) => (
            <View key={getFileId(file)}>
              <Touchable
                aria-label={t('media.photoNumber', { number: index + 1 })}
                onPress={() => setViewerIndex(index)}
              >
                <MediaThumbnail file={file} size={tileSize} />
              </Touchable>
              {renderRemoveButton(file)}
            </View>
          ))}
        </Row>
      )}
      {rowFiles.length > 0 && (
        <RowGroup>
          {rowFiles.map((file) => (
            <AttachmentRow
              key={getFileId(file)}
              file={file}
              action={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={getRemoveLabel(file)}
                  isDisabled={isDisabled}
                  onPress={() => onRemove(file)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeBadge: { padding: spacing.tiny, borderRadius: radii.pill },
});
