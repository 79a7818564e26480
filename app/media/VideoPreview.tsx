import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { getThumbnailLocation } from '@/domain/media/files';
import type { AnyFile } from '@/domain/media/types';
import { MediaFallback } from './MediaFallback';
import { MediaImage } from './MediaImage';
import { useDownloadPercent } from './useDownloadPercent';
import { useFileUri } from './useFileUri';

function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const isFocused = useIsFocused();
  // A screen stays mounted under the next one.
  useEffect(() => {
    if (!isFocused) {
      player.pause();
    }
  }, [isFocused, player]);
  return <VideoView player={player} testID="videoPlayer" style={styles.video} />;
}

/** Downloads the video only when asked, because it can cost 50 MB of mobile data. */
export function VideoPreview({ file }: { file: AnyFile }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize, formatPercent } = useFormatters();
  const [isRequested, setIsRequested] = useState(false);
  const { data: posterUri } = useFileUri(getThumbnailLocation(file));
  const videoQuery = useFileUri(isRequested ? file : null);
  const downloadPercent = useDownloadPercent(file);

  if (videoQuery.data) {
    return <VideoPlayer uri={videoQuery.data} />;
  }
  if (isRequested) {
    return (
      <MediaFallback query={videoQuery}>
        <Text variant="secondary" color="onMedia" align="center">
          {t('media.downloading', { percent: formatPercent(downloadPercent) })}
        </Text>
      </MediaFallback>
    );
  }
  return (
    <Stack flex={1} align="center" justify="center">
      {!!posterUri && <MediaImage uri={posterUri} />}
      <Button
        icon="play"
        label={t('media.playVideo', { size: formatFileSize(file.sizeBytes) })}
        onPress={() => setIsRequested(true)}
        style={styles.playButton}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
  playButton: { paddingHorizontal: spacing.gutter },
});
