import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { DateTimePickerProps } from '@/components/form/DateTimePickerContext';
import { useTheme } from '@/components/useTheme';
import { radii, spacing, typography } from '@/config/theme';

/** The browser's own date or time input, because the native picker renders nothing there. */
export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(value ?? '');
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <input
        autoFocus
        type={mode}
        aria-label={title}
        value={selection}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setSelection(event.target.value)}
        style={{
          padding: spacing.card,
          border: `1px solid ${colors.inputOutline}`,
          borderRadius: radii.control,
          font: `${typography.body.fontSize}px sans-serif`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={selection === ''}
        onPress={() => onConfirm(selection)}
      />
    </BottomSheet>
  );
}
