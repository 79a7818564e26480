import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountStatusChip } from '@/app/people/AccountStatusChip';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';

interface MentorRowProps {
  mentorId: string;
  onPress?: () => void;
  onRemove?: () => void;
}

/** Reads the user, because an enrolment's copy of a mentor does not say whether they are active. */
export function MentorRow({ mentorId, onPress, onRemove }: MentorRowProps): ReactElement {
  const { t } = useTranslation();
  const { data: mentor, error } = useRequiredDocument('users', mentorId);
  if (!mentor) {
    return (
      <ListRow
        titleColor="textSecondary"
        title={t(error ? 'people.personLoadError' : 'common.loading')}
        onPress={onPress}
      />
    );
  }
  const removeLabel = t('enrolments.removeMentor', { name: mentor.fullName });
  return (
    <ListRow
      leading={<Avatar name={mentor.fullName} size={44} />}
      title={mentor.fullName}
      subtitle={t('common.roles.mentor')}
      action={
        onRemove && (
          <IconButton variant="plain" icon="close" label={removeLabel} onPress={onRemove} />
        )
      }
      onPress={onPress}
    >
      {!mentor.active && <AccountStatusChip user={mentor} />}
    </ListRow>
  );
}
