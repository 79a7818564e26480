import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, spacing } from '@/config/theme';

import { Button } from '../Button';
import { Overlay, useMaxModalHeight } from '../Overlay';
import { Row } from '../Row';
import { Text } from '../Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onConfirm: () => void;
  onCancel: () => void;
  /** False ignores taps outside the dialog. */
  isDismissable?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isDismissable = true,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useMaxModalHeight();
  return (
    <Overlay isModal>
      <Dialog
        visible
        testID="dialog"
        dismissable={isDismissable}
        dismissableBackButton
        onDismiss={onCancel}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {!!message && <Text color="textSecondary">{message}</Text>}
          {children}
          <Row wrap style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </Row>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.tabBar },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  buttons: { marginTop: spacing.small },
  button: { flexGrow: 1, minWidth: 100, paddingHorizontal: spacing.gap, maxWidth: '100%' },
});
