import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useDialog } from '@/contexts/DialogContext';
import { useSession } from '@/contexts/SessionContext';
import { MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import type { User } from '@/domain/people/types';
import { AccountActionRow } from './AccountActionRow';
import { useAccountCommand } from './useAccountCommand';
import { useRoleOptions } from './useRoleOptions';

interface UserProps {
  user: User;
}

function ChangeRoleRow({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { choose, confirm } = useDialog();
  const options = useRoleOptions();
  const { execute, isPending } = useAccountCommand('setUserRole');
  const title = t('people.actions.setUserRole.title');

  async function changeRole(): Promise<void> {
    const role = await choose({ title, options, selectedValue: user.role });
    if (!role || role === user.role) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('people.actions.setUserRole.question', { role: t(`common.roles.${role}`) }),
      message: t('people.actions.setUserRole.message', { name: user.fullName }),
      confirmLabel: title,
    });
    if (isConfirmed) {
      execute({ userId: user.id, role });
    }
  }

  return (
    <AccountActionRow
      icon="account-switch-outline"
      title={title}
      subtitle={t('people.actions.setUserRole.subtitle')}
      isPending={isPending}
      onPress={changeRole}
    />
  );
}

function ResendInvitationRow({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { execute, isPending } = useAccountCommand('resendInvitation');
  return (
    <AccountActionRow
      icon="email-sync-outline"
      title={t('people.actions.resendInvitation.title')}
      subtitle={t('people.actions.resendInvitation.subtitle')}
      isPending={isPending}
      onPress={() => execute({ userId: user.id })}
    />
  );
}

function ResetMfaRow({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { execute, isPending } = useAccountCommand('resetMfa');

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.actions.resetMfa.question'),
      message: t('people.actions.resetMfa.message', { name: user.fullName }),
      confirmLabel: t('people.actions.resetMfa.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      execute({ userId: user.id });
    }
  }

  return (
    <AccountActionRow
      icon="lock-reset"
      title={t('people.actions.resetMfa.title')}
      subtitle={t('people.actions.resetMfa.subtitle')}
      isPending={isPending}
      onPress={confirmReset}
    />
  );
}

function DeactivateRow({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { prompt } = useDialog();
  const { execute, isPending } = useAccountCommand('deactivateUser');
  const title = t('people.actions.deactivateUser.title');

  async function confirmDeactivation(): Promise<void> {
    const reason = await prompt({
      title: t('people.actions.deactivateUser.question', { name: user.fullName }),
      message: t('people.actions.deactivateUser.message'),
      label: t('enrolments.reason'),
      confirmLabel: title,
      maxLength: MAX_COMMENT_LENGTH,
      isDestructive: true,
    });
    if (reason) {
      execute({ userId: user.id, reason });
    }
  }

  return (
    <AccountActionRow
      icon="account-off-outline"
      title={title}
      subtitle={t('people.actions.deactivateUser.subtitle')}
      isDestructive
      isPending={isPending}
      onPress={confirmDeactivation}
    />
  );
}

function ReactivateRow({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { execute, isPending } = useAccountCommand('reactivateUser');
  return (
    <AccountActionRow
      icon="account-check-outline"
      title={t('people.actions.reactivateUser.title')}
      subtitle={t('people.actions.reactivateUser.subtitle')}
      isPending={isPending}
      onPress={() => execute({ userId: user.id })}
    />
  );
}

export function AccountActions({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const isOwnAccount = useSession().user.id === user.id;
  const canResetMfa = user.role !== 'learner' && !isOwnAccount;
  // A new password would stop the sign-in codes of staff who have enrolled in MFA.
  const canResendInvitation = user.role === 'learner' || !user.mfaEnrolled;
  return (
    <>
      <SectionHeader title={t('people.account')} />
      {user.active ? (
        <RowGroup>
          {canResendInvitation && <ResendInvitationRow user={user} />}
          {canResetMfa && <ResetMfaRow user={user} />}
          <ChangeRoleRow user={user} />
          <DeactivateRow user={user} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ReactivateRow user={user} />
        </RowGroup>
      )}
    </>
  );
}
