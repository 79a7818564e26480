import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PersonPickerSheet } from '@/app/people/PersonPickerSheet';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { MAX_MENTOR_COUNT } from '@/domain/enrolments/schemas';
import { MentorRow } from './MentorRow';
import type { EnrolmentFieldProps } from './useEnrolmentForm';

export function MentorsField({ control }: EnrolmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: mentorIds, onChange } = useController({ control, name: 'mentorIds' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <RowGroup>
        {mentorIds.map((mentorId) => (
          <MentorRow
            key={mentorId}
            mentorId={mentorId}
            onRemove={() => onChange(mentorIds.filter((id) => id !== mentorId))}
          />
        ))}
        {mentorIds.length < MAX_MENTOR_COUNT && (
          <ListRow
            leading={<IconTile icon="plus" isRound />}
            title={t('enrolments.addMentor')}
            titleColor="primary"
            subtitle={mentorIds.length === 0 ? t('enrolments.mentorHint') : undefined}
            onPress={openPicker}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('enrolments.chooseMentor')}
          personRole="mentor"
          excludedIds={mentorIds}
          onSelect={(mentor) => onChange([...mentorIds, mentor.id])}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
