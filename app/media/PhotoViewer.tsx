import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useObservable } from '@/contexts/useObservable';
import type { AnyFile } from '@/domain/media/types';
import type { CacheName } from '@/services/media/MediaSession';
import { FullScreenFrame } from './FullScreenFrame';
import { MediaFallback } from './MediaFallback';
import { MediaImage } from './MediaImage';
import { useFileUri } from './useFileUri';
import { ZoomGesture } from './ZoomGesture';

interface PhotoViewerProps {
  photos: readonly AnyFile[];
  initialIndex?: number;
  cacheName?: CacheName;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialIndex = 0,
  cacheName,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const photoCount = photos.length;
  const moveIndex = (step: number): void =>
    setIndex((currentIndex) => (currentIndex + step + photoCount) % photoCount);
  const [gesture] = useState(() => new ZoomGesture(moveIndex));
  const isZoomed = useObservable(gesture);
  const uriQuery = useFileUri(photos[index] ?? null, cacheName);

  function showPhoto(step: number): void {
    gesture.resetZoom();
    moveIndex(step);
  }

  return (
    <FullScreenFrame
      title={
        photoCount > 1
          ? t('media.viewer.title', { number: index + 1, total: photoCount })
          : t('media.kinds.photo')
      }
      onClose={onClose}
      controls={
        <>
          {photoCount > 1 && (
            <IconButton
              icon="chevron-left"
              label={t('media.viewer.previous')}
              onPress={() => showPhoto(-1)}
            />
          )}
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
            onPress={() => gesture.toggleZoom()}
          />
          {photoCount > 1 && (
            <IconButton
              icon="chevron-right"
              label={t('media.viewer.next')}
              onPress={() => showPhoto(1)}
            />
          )}
        </>
      }
    >
      {uriQuery.data ? (
        <Animated.View
          {...gesture.handlers}
          testID="zoomablePhoto"
          style={[StyleSheet.absoluteFill, gesture.style]}
        >
          <MediaImage uri={uriQuery.data} fit="contain" />
        </Animated.View>
      ) : (
        <MediaFallback query={uriQuery} />
      )}
    </FullScreenFrame>
  );
}
