import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaThumbnail } from '@/app/media/MediaThumbnail';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/config/theme';
import type { AnyFile } from '@/domain/media/types';

const THUMBNAIL_SIZE = 76;

interface EvidenceCardFrameProps {
  title: string;
  subtitle: string;
  files: readonly AnyFile[];
  onPress: () => void;
  /** The status, under the subtitle. */
  children: ReactNode;
}

export function EvidenceCardFrame({
  files,
  onPress,
  ...rowProps
}: EvidenceCardFrameProps): ReactElement {
  const [firstFile] = files;
  const thumbnail = firstFile ? (
    <MediaThumbnail file={firstFile} size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile icon="camera-outline" tone="neutral" size={THUMBNAIL_SIZE} />
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow isFlush leading={thumbnail} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.gap } });
