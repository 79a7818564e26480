import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { useDiscardConfirmation } from '@/contexts/useDiscardConfirmation';
import { useNewId } from '@/contexts/useNewId';
import { useToday } from '@/contexts/useNow';
import type { Enrolment } from '@/domain/enrolments/types';
import { getEntryInput, type LogbookRow } from '@/domain/logbook/logbookRows';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import { selectMentorId } from '@/domain/logbook/selectMentorId';
import { calculateWorkedMinutes } from '@/domain/logbook/validateLogEntry';
import { EntryDateChips } from './EntryDateChips';
import { CorrectionBanner } from './LogEntryDetails';
import { LogEntryFields } from './LogEntryFields';
import { RepeatDayCard } from './RepeatDayCard';
import { useLogEntryActions } from './useLogEntryActions';
import { useLogEntryForm } from './useLogEntryForm';

const NEW_ENTRY_DEFAULTS = {
  startTime: '08:00',
  endTime: '16:00',
  breakMinutes: 0,
  task: '',
  moduleId: null,
};

interface LogEntryFormProps {
  enrolment: Enrolment;
  /** The entry to edit. Without one, the form adds an entry. */
  row?: LogbookRow;
}

function useInitialValues({ enrolment, row }: LogEntryFormProps): LogEntryInput {
  const id = useNewId();
  const date = useToday();
  const mentorId = selectMentorId(enrolment, row?.mentorId);
  return row
    ? { ...getEntryInput(row), mentorId }
    : {
        ...NEW_ENTRY_DEFAULTS,
        id,
        date,
        mentorId,
        enrolmentId: enrolment.id,
        workplace: enrolment.workplace,
      };
}

export function LogEntryForm({ enrolment, row }: LogEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { sendEntries, saveEntryDraft } = useLogEntryActions();
  const initialValues = useInitialValues({ enrolment, row });
  const { form, date, changeDate } = useLogEntryForm(enrolment, initialValues);
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const [startTime, endTime, breakMinutes] = useWatch({
    control,
    name: ['startTime', 'endTime', 'breakMinutes'],
  });
  const { allowLeaving } = useDiscardConfirmation(isDirty);
  const isEnrolmentActive = enrolment.status === 'active';

  async function leaveIfStored(storing: Promise<boolean>): Promise<void> {
    if ((await storing) && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(row ? 'logbook.editTitle' : 'logbook.logHours')}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('logbook.saveDraft')}
            onPress={() => leaveIfStored(saveEntryDraft(form.getValues()))}
          />
          <Button
            flex={1}
            label={t('logbook.send')}
            isLoading={isSubmitting}
            isDisabled={!isEnrolmentActive}
            onPress={form.handleSubmit((entry) => leaveIfStored(sendEntries([entry])))}
          />
        </Row>
      }
    >
      {!isEnrolmentActive && (
        <Banner tone="warning" message={t('home.errors.enrolment_not_active')} />
      )}
      {row && <CorrectionBanner row={row} />}
      <EntryDateChips date={date} onChange={changeDate} />
      {!row && isEnrolmentActive && (
        <RepeatDayCard
          enrolment={enrolment}
          date={date}
          onFill={(entry) =>
            form.reset({ ...entry, id: initialValues.id }, { keepDefaultValues: true })
          }
          onSend={(entries) => leaveIfStored(sendEntries(entries))}
        />
      )}
      <LogEntryFields control={control} enrolment={enrolment} />
      <Card fill="figureFill">
        <Row justify="space-between">
          <Text variant="bodyStrong" color="figure">
            {t('logbook.total')}
          </Text>
          <Text variant="section" color="figure">
            {formatDuration(calculateWorkedMinutes({ startTime, endTime, breakMinutes }))}
          </Text>
        </Row>
      </Card>
    </Screen>
  );
}
