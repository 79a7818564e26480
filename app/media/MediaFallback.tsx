import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { Loadable } from '@/components/Loadable';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useTheme } from '@/components/useTheme';
import { spacing } from '@/config/theme';

interface MediaFallbackProps {
  query: Loadable<string>;
  /** Shown under the spinner. */
  children?: ReactNode;
}

/** The loading or error state of a file, on the dark background of a preview. */
export function MediaFallback({ query, children }: MediaFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  return (
    <Stack flex={1} gap={spacing.small} justify="center" style={styles.container}>
      {query.error ? (
        <>
          <Text role="alert" variant="bodyStrong" color="onMedia" align="center">
            {t('media.loadError')}
          </Text>
          <Text variant="secondary" color="onMedia" align="center">
            {getErrorMessage(query.error)}
          </Text>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={query.refetch}
            style={styles.retry}
          />
        </>
      ) : (
        <>
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onMedia} />
          {children}
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.card },
  retry: { alignSelf: 'center', paddingHorizontal: spacing.gutter },
});
