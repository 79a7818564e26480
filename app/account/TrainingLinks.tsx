import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentEnrolment, useOwnEnrolments } from '@/app/home/useEnrolments';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import { useDialog } from '@/contexts/DialogContext';
import { useUserPreferences } from '@/contexts/PreferencesContext';

/** A learner's enrolment and records, with a switch when there are several enrolments. */
export function TrainingLinks(): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const navigation = useAppNavigation();
  const { choose } = useDialog();
  const [, updatePreferences] = useUserPreferences();
  const enrolments = useOwnEnrolments().data ?? [];
  const currentEnrolment = useCurrentEnrolment().data;

  async function switchEnrolment(): Promise<void> {
    const selectedEnrolmentId = await choose({
      title: t('account.profile.switchEnrolment'),
      selectedValue: currentEnrolment?.id,
      options: enrolments.map(({ id, programmeTitle, cohortName, startDate }) => ({
        value: id,
        label: programmeTitle,
        description: `${cohortName} · ${formatMonthYear(startDate)}`,
      })),
    });
    if (selectedEnrolmentId) updatePreferences({ selectedEnrolmentId });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="school-outline" />}
        title={t('account.profile.enrolment')}
        subtitle={currentEnrolment?.programmeTitle}
        onPress={() => navigation.navigate('Enrolment')}
      />
      {enrolments.length > 1 && (
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title={t('account.profile.switchEnrolment')}
          onPress={switchEnrolment}
        />
      )}
      <ListRow
        leading={<IconTile icon="file-document-outline" />}
        title={t('account.profile.documents')}
        onPress={() => navigation.navigate('Documents')}
      />
      <ListRow
        leading={<IconTile icon="certificate-outline" />}
        title={t('account.profile.credentials')}
        onPress={() => navigation.navigate('Credentials')}
      />
    </RowGroup>
  );
}
