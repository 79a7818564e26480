import PlatformPicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getCalendarDate } from '@/domain/common/time';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { useTheme } from '../useTheme';
import type { DateTimePickerProps } from './DateTimePickerContext';

const DEFAULT_TIME = '08:00';
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Values are parsed and formatted in the phone's zone, so the digits picked are the digits stored. */
function parseValue(mode: DateTimePickerProps['mode'], value: string | null): Date {
  const today = getCalendarDate(new Date());
  return parseISO(mode === 'date' ? (value ?? today) : `${today}T${value ?? DEFAULT_TIME}`);
}

export function NativeDateTimePicker({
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
  const [selection, setSelection] = useState(() => parseValue(mode, value));
  const pickerProps = {
    mode,
    value: selection,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };

  function confirmSelection(date: Date): void {
    onConfirm(lightFormat(date, VALUE_FORMATS[mode]));
  }

  // Android opens its own dialog; iOS renders a view that needs a container.
  if (Platform.OS === 'android') {
    return (
      <PlatformPicker
        {...pickerProps}
        is24Hour
        onValueChange={(_event, date) => confirmSelection(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <Stack align="center">
        <PlatformPicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Stack>
      <Button label={t('common.done')} onPress={() => confirmSelection(selection)} />
    </BottomSheet>
  );
}
