import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { DateField } from '@/components/form/DateField';
import { useZodForm } from '@/components/form/useZodForm';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import {
  dateRangeSchema,
  getDateRangeByPeriod,
  PERIODS,
  type Period,
} from '@/domain/exports/dateRanges';
import { ExportProgressSheet } from './ExportProgressSheet';
import { exportRegister } from './pdf/exportRegister';
import { useExport } from './useExport';

export function RegisterExportScreen({ route }: RouteProps<'RegisterExport'>): ReactElement {
  const { cohortId, cohortName } = route.params;
  const { t } = useTranslation();
  const { user } = useSession();
  const today = useToday();
  const exportState = useExport();
  const rangeByPeriod = getDateRangeByPeriod(today);
  const { control, handleSubmit, reset } = useZodForm(dateRangeSchema, rangeByPeriod.thisMonth);
  const { fromDate, toDate } = useWatch({ control });
  const selectedPeriod = PERIODS.find(
    (period) =>
      rangeByPeriod[period].fromDate === fromDate && rangeByPeriod[period].toDate === toDate,
  );
  const shareRegister = handleSubmit((dateRange) =>
    exportState.startExport((context) => exportRegister(cohortId, dateRange, context)),
  );

  return (
    <Screen
      title={t('exports.register.title')}
      footer={
        <Button icon="export-variant" label={t('exports.sharePdf')} onPress={shareRegister} />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="clipboard-check-outline" />}
          title={cohortName}
          subtitle={t('exports.register.contents')}
        />
      </RowGroup>
      <FilterChips<Period | null>
        options={PERIODS.map((value) => ({ value, label: t(`exports.register.periods.${value}`) }))}
        value={selectedPeriod ?? null}
        onChange={(period) => period && reset(rangeByPeriod[period])}
      />
      <DateField
        control={control}
        name="fromDate"
        label={t('exports.register.fromDate')}
        maximumDate={today}
      />
      <DateField
        control={control}
        name="toDate"
        label={t('exports.register.toDate')}
        maximumDate={today}
      />
      {user.role === 'facilitator' && (
        <Banner tone="info" message={t('exports.register.ownSessionsOnly')} />
      )}
      <ExportProgressSheet state={exportState} />
    </Screen>
  );
}
