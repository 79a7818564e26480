import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';
import { getFileId } from '@/domain/media/files';
import { getFileKind } from '@/domain/media/fileTypes';
import type { AnyFile } from '@/domain/media/types';
import { MediaFallback } from './MediaFallback';
import { MediaImage } from './MediaImage';
import { useFileUri } from './useFileUri';
import { VideoPreview } from './VideoPreview';

interface MediaPreviewProps {
  /** A photo or a video. */
  file: AnyFile;
  onPhotoPress: () => void;
}

function PhotoPreview({ file, onPhotoPress }: MediaPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uriQuery = useFileUri(file);
  if (!uriQuery.data) {
    return <MediaFallback query={uriQuery} />;
  }
  return (
    <Touchable aria-label={t('media.viewer.open')} onPress={onPhotoPress} style={styles.photo}>
      <MediaImage uri={uriQuery.data} />
      <View style={[styles.expandBadge, { backgroundColor: colors.backdrop }]}>
        <Icon name="arrow-expand" size={18} color="onMedia" />
      </View>
    </Touchable>
  );
}

export function MediaPreview(props: MediaPreviewProps): ReactElement {
  const { file } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.media }]}>
      {getFileKind(file) === 'video' ? (
        <VideoPreview key={getFileId(file)} file={file} />
      ) : (
        <PhotoPreview {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 228, overflow: 'hidden', borderRadius: radii.card },
  photo: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  expandBadge: { margin: spacing.gap, padding: spacing.small, borderRadius: radii.pill },
});
