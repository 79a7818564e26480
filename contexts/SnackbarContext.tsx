import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { BottomControlsContext } from '@/components/BottomControlsContext';
import { Overlay } from '@/components/Overlay';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useErrorMessage } from '@/components/useErrorMessage';
import { radii, spacing } from '@/config/theme';

import { useRequiredContext } from './useRequiredContext';

const MESSAGE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 12_000;

interface ErrorNotice {
  /** Names the action that failed. */
  title: string;
  error: unknown;
  onRetry?: () => void;
}

interface Snackbars {
  showMessage: (text: string) => void;
  showError: (notice: ErrorNotice) => void;
}

type Notice = { id: number; title: string } & Partial<ErrorNotice>;

const SnackbarContext = createContext<Snackbars | null>(null);

function createSnackbars(setNotice: (notice: Notice) => void): Snackbars {
  let nextId = 0;
  return {
    showMessage: (text) => setNotice({ id: nextId++, title: text }),
    showError: (errorNotice) => setNotice({ id: nextId++, ...errorNotice }),
  };
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [snackbars] = useState(() => createSnackbars(setNotice));
  const [controlsHeight, setControlsHeight] = useState(0);
  const isError = notice !== null && 'error' in notice;
  useAnnouncement(notice?.title);
  return (
    <SnackbarContext value={snackbars}>
      <BottomControlsContext value={setControlsHeight}>{children}</BottomControlsContext>
      {notice && (
        <Overlay>
          <Snackbar
            key={notice.id}
            visible
            duration={isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS}
            action={
              notice.onRetry && { label: t('common.retry'), onPress: () => notice.onRetry?.() }
            }
            // Retry may already have replaced this notice with a newer one.
            onDismiss={() => setNotice((current) => (current === notice ? null : current))}
            wrapperStyle={{ bottom: controlsHeight }}
            style={styles.snackbar}
          >
            <Stack gap={0}>
              <Text variant="secondaryStrong" color="onInverse">
                {notice.title}
              </Text>
              {isError && (
                <Text variant="secondary" color="onInverse">
                  {getErrorMessage(notice.error)}
                </Text>
              )}
            </Stack>
          </Snackbar>
        </Overlay>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): Snackbars {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.control },
});
