import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { useTheme } from '@/components/useTheme';
import { sizes } from '@/config/theme';

interface ContentMenuProps {
  /** The title of the module or lesson. */
  title: string;
  actions: MenuAction[];
  isPending: boolean;
}

export function ContentMenu({ title, actions, isPending }: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return isPending ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.text}
      style={styles.indicator}
    />
  ) : (
    <ActionMenu variant="plain" label={t('authoring.optionsFor', { title })} actions={actions} />
  );
}

const styles = StyleSheet.create({ indicator: { width: sizes.touchTarget } });
