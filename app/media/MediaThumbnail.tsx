import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';
import { getThumbnailLocation } from '@/domain/media/files';
import { getFileKind } from '@/domain/media/fileTypes';
import type { AnyFile } from '@/domain/media/types';
import { getFileIcon } from './fileIcons';
import { MediaImage } from './MediaImage';
import { useFileUri } from './useFileUri';

interface MediaThumbnailProps {
  file: AnyFile;
  size?: number;
}

/** Shows the icon of the file's kind while it has no picture. */
export function MediaThumbnail({ file, size = 76 }: MediaThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { data: uri } = useFileUri(getThumbnailLocation(file));
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.figureFill }]}>
      {uri ? (
        <MediaImage uri={uri} />
      ) : (
        <Icon name={getFileIcon(file)} size={Math.round(size * 0.42)} color="figure" />
      )}
      {!!uri && getFileKind(file) === 'video' && (
        <View style={[styles.playBadge, { backgroundColor: colors.backdrop }]}>
          <Icon name="play" size={20} color="onMedia" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  playBadge: { padding: spacing.tiny, borderRadius: radii.pill },
});
