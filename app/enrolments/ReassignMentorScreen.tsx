import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/app/admin/QueryScreen';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { PersonPickerSheet } from '@/app/people/PersonPickerSheet';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/form/FieldMessage';
import { PickerInput } from '@/components/form/PickerInput';
import { useZodForm } from '@/components/form/useZodForm';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusChip } from '@/components/StatusChip';
import { useLoadable } from '@/contexts/data/useLoadable';
import { useSession } from '@/contexts/SessionContext';
import {
  listMentorAssignments,
  type MentorAssignment,
} from '@/domain/enrolments/listMentorAssignments';
import { MAX_REASSIGNED_ENROLMENT_COUNT, reassignmentSchema } from '@/domain/enrolments/schemas';
import type { User } from '@/domain/people/types';

interface ReassignmentFormProps {
  mentorId: string;
  assignments: MentorAssignment[];
}

function ReassignmentForm({ mentorId, assignments }: ReassignmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(reassignmentSchema, {
    mentorId,
    newMentorId: '',
    enrolmentIds: assignments
      .slice(0, MAX_REASSIGNED_ENROLMENT_COUNT)
      .map(({ enrolmentId }) => enrolmentId),
  });
  const newMentor = useController({ control, name: 'newMentorId' });
  const { ref: newMentorRef } = newMentor.field;
  const selection = useController({ control, name: 'enrolmentIds' });
  const { isDirty } = useFormState({ control });
  const [newMentorName, setNewMentorName] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { execute, isPending } = useFormCommand('reassignMentor', {
    isDirty,
    errorTitle: t('enrolments.reassign.error'),
  });

  function selectMentor(mentor: User): void {
    newMentor.field.onChange(mentor.id);
    setNewMentorName(mentor.fullName);
  }

  function toggleEnrolment(enrolmentId: string, isChecked: boolean): void {
    const otherIds = selection.field.value.filter((id) => id !== enrolmentId);
    selection.field.onChange(isChecked ? [...otherIds, enrolmentId] : otherIds);
  }

  return (
    <Screen
      title={t('enrolments.reassign.title')}
      footer={
        <Button
          label={t('enrolments.reassign.confirm')}
          isLoading={isPending}
          onPress={handleSubmit(execute)}
        />
      }
    >
      <Banner tone="info" message={t('enrolments.reassign.notice')} />
      <PickerInput
        ref={newMentorRef}
        label={t('enrolments.reassign.newMentor')}
        icon="chevron-down"
        valueText={newMentorName}
        errorMessage={newMentor.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <SectionHeader title={t('common.tabs.apprentices')} />
      <FieldMessage errorMessage={selection.fieldState.error?.message} />
      <RowGroup>
        {assignments.map(({ enrolmentId, learnerName, workplace, pendingEntryCount }) => (
          <CheckboxRow
            key={enrolmentId}
            title={learnerName}
            subtitle={workplace}
            isChecked={selection.field.value.includes(enrolmentId)}
            onChange={(isChecked) => toggleEnrolment(enrolmentId, isChecked)}
          >
            {pendingEntryCount > 0 && (
              <StatusChip
                tone="warning"
                icon="clock-outline"
                label={t('enrolments.reassign.pendingCount', { count: pendingEntryCount })}
              />
            )}
          </CheckboxRow>
        ))}
      </RowGroup>
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('enrolments.chooseMentor')}
          personRole="mentor"
          excludedIds={[mentorId]}
          onSelect={selectMentor}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ReassignMentorScreen({ route }: RouteProps<'ReassignMentor'>): ReactElement {
  const { t } = useTranslation();
  const { mentorId } = route.params;
  const { reader } = useSession().session;
  const assignmentsQuery = useLoadable({
    queryKey: ['enrolments', 'mentorAssignments', mentorId],
    queryFn: () => listMentorAssignments(reader, mentorId),
  });
  const title = t('enrolments.reassign.title');
  return (
    <QueryScreen
      title={title}
      query={assignmentsQuery}
      errorTitle={t('enrolments.reassign.loadError')}
    >
      {(assignments) =>
        assignments.length === 0 ? (
          <Screen title={title}>
            <EmptyState
              icon="check"
              tone="success"
              title={t('enrolments.reassign.emptyTitle')}
              message={t('enrolments.reassign.emptyMessage')}
            />
          </Screen>
        ) : (
          <ReassignmentForm
            // Selects every apprentice again when the server's list replaces a different cached one.
            key={assignments.map(({ enrolmentId }) => enrolmentId).join()}
            mentorId={mentorId}
            assignments={assignments}
          />
        )
      }
    </QueryScreen>
  );
}
