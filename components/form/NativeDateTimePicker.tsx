import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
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

function parseRange({ minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}

/** Opens the dialog once: the library's component resets the user's selection when it re-renders. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, onConfirm, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseRange(props),
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(lightFormat(date, VALUE_FORMATS[mode])),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(() => parseValue(mode, value));
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <Stack align="center">
        <PlatformPicker
          {...parseRange(props)}
          mode={mode}
          value={selection}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Stack>
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(lightFormat(selection, VALUE_FORMATS[mode]))}
      />
    </BottomSheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
