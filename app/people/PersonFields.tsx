import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { PersonDetails } from '@/domain/people/schemas';
import type { Role } from '@/domain/people/types';

interface PersonFieldsProps {
  control: Control<PersonDetails, unknown, PersonDetails>;
  personRole: Role;
  emailHint: string;
  isEmailEditable?: boolean;
}

/** Autofill is off, because it would offer the admin's own details. */
export function PersonFields({
  control,
  personRole,
  emailHint,
  isEmailEditable = true,
}: PersonFieldsProps): ReactElement {
  const { t } = useTranslation();
  const textProps = { control, autoComplete: 'off', autoCorrect: false } as const;
  return (
    <>
      <TextField
        {...textProps}
        name="fullName"
        label={t('people.fullName')}
        autoCapitalize="words"
      />
      <TextField
        {...textProps}
        name="email"
        label={t('people.email')}
        hint={emailHint}
        editable={isEmailEditable}
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <TextField
        {...textProps}
        name="identityNumber"
        label={t('people.identityNumber')}
        hint={t('people.identityNumberHint')}
        autoCapitalize="characters"
      />
      {personRole === 'assessor' && (
        <TextField
          {...textProps}
          name="registrationNumber"
          label={t('people.registrationNumber')}
          hint={t('people.registrationNumberHint')}
          autoCapitalize="characters"
        />
      )}
    </>
  );
}
