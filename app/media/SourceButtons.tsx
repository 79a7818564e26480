import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';
import type { FileSource } from '@/services/media/fileSources';

const ICON_BY_SOURCE: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  recorder: 'video-outline',
  library: 'image-multiple-outline',
  documents: 'file-upload-outline',
};

interface SourceButtonsProps {
  sources: FileSource[];
  isDisabled: boolean;
  onPress: (source: FileSource) => void;
}

export function SourceButtons({ sources, isDisabled, onPress }: SourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.buttons, !hasLargeText && styles.row, isDisabled && styles.disabled]}>
      {sources.map((source) => (
        <Touchable
          key={source}
          aria-label={t(`media.sources.${source}`)}
          disabled={isDisabled}
          onPress={() => onPress(source)}
          style={[
            styles.button,
            !hasLargeText && styles.cell,
            { backgroundColor: colors.primaryFill, borderColor: colors.accentSoft },
          ]}
        >
          <Icon name={ICON_BY_SOURCE[source]} size={28} color="primary" />
          <Text variant="label" color="primary" align="center">
            {t(`media.sources.${source}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.small },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  button: {
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  disabled: { opacity: 0.45 },
});
