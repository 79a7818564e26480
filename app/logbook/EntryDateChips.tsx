import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/FilterChips';
import { DateTimePicker } from '@/components/form/DateTimePickerContext';
import { useFormatters } from '@/components/useFormatters';
import { useToday } from '@/contexts/useNow';
import { addCalendarDays, type CalendarDate } from '@/domain/common/time';
import { MAX_ENTRY_AGE_DAYS } from '@/domain/logbook/validateLogEntry';

const OTHER_DATE = 'other';

interface EntryDateChipsProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function EntryDateChips({ date, onChange }: EntryDateChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const yesterday = addCalendarDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;

  function confirmDate(pickedDate: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <FilterChips
        options={[
          { value: today, label: t('common.today') },
          { value: yesterday, label: t('common.yesterday') },
          { value: OTHER_DATE, label: isOtherDate ? formatDay(date) : t('logbook.pickDate') },
        ]}
        value={isOtherDate ? OTHER_DATE : date}
        onChange={(value) => (value === OTHER_DATE ? setIsPickerOpen(true) : onChange(value))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('logbook.pickDate')}
          value={date}
          minimumDate={addCalendarDays(today, -MAX_ENTRY_AGE_DAYS)}
          maximumDate={today}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
