import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { radii } from '@/config/theme';

const LOADING_ASPECT_RATIO = 16 / 9;

interface MarkdownImageProps {
  url: string;
  description: string;
}

export function MarkdownImage({ url, description }: MarkdownImageProps): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(LOADING_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.frame}>
      {hasFailed ? (
        <Banner
          tone="info"
          icon="image-off-outline"
          title={description}
          message={t('learning.lesson.imageError')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      ) : (
        <Image
          accessible
          accessibilityLabel={description}
          source={url}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasFailed(true)}
          style={{ aspectRatio }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radii.control },
});
