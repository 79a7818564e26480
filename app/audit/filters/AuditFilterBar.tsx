import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonPickerSheet } from '@/app/people/PersonPickerSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import type { AuditFilter } from '@/domain/audit/queries';
import { getRecordTypeIcon, RECORD_TYPES } from '../recordTypes';
import { MenuChip } from './MenuChip';
import { PeriodSheet } from './PeriodSheet';

const FILTER_FIELDS = ['person', 'entity', 'period'] as const;

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [openField, setOpenField] = useState<keyof AuditFilter | null>(null);
  const entityOptions = RECORD_TYPES.map((recordType) => ({
    value: recordType,
    label: t(`audit.recordTypes.${recordType}`),
    icon: getRecordTypeIcon(recordType),
  }));
  const valueTextByField = {
    person: filter.person?.fullName,
    entity: entityOptions.find((option) => option.value === filter.entity)?.label,
    period: filter.period
      ? formatDateRange(filter.period.fromDate, filter.period.toDate)
      : undefined,
  };

  function closeSheet(): void {
    setOpenField(null);
  }

  function changeFilter(changes: Partial<AuditFilter>): void {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  return (
    <View style={styles.chips}>
      {FILTER_FIELDS.map((field) => (
        <MenuChip
          key={field}
          label={t(`audit.filters.${field}`)}
          valueText={valueTextByField[field]}
          onOpen={() => setOpenField(field)}
          onClear={() => changeFilter({ [field]: null })}
        />
      ))}
      {openField === 'person' && (
        <PersonPickerSheet
          title={t('audit.filters.person')}
          onSelect={(person) => changeFilter({ person })}
          onDismiss={closeSheet}
        />
      )}
      {openField === 'entity' && (
        <OptionSheet
          title={t('audit.filters.entityTitle')}
          options={entityOptions}
          onSelect={(entity) => changeFilter({ entity })}
          onDismiss={closeSheet}
        />
      )}
      {openField === 'period' && (
        <PeriodSheet onSelect={(period) => changeFilter({ period })} onDismiss={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small, marginVertical: -6 },
});
