import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface MediaImageProps {
  uri: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. The disk cache is off, because its copies would outlive a sign-out. */
export function MediaImage({ uri, fit = 'cover' }: MediaImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={fit}
      // A contained image can be zoomed, so it needs all of its pixels.
      allowDownscaling={fit === 'cover'}
      transition={120}
      testID="mediaImage"
      style={[StyleSheet.absoluteFill, styles.image]}
    />
  );
}

const styles = StyleSheet.create({ image: { pointerEvents: 'none' } });
