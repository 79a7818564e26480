import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

/** Reads the number only on request and outside the query cache, so the phone never stores it. */
export function IdentityNumberRow(): ReactElement {
  const { t } = useTranslation();
  const { user, session } = useSession();
  const { showError } = useSnackbar();
  const {
    mutateAsync,
    reset,
    data: identity,
    isSuccess: isVisible,
    isPending,
  } = useMutation({
    mutationFn: () => session.reader.getDocument('userIdentities', user.id),
  });

  function showNumber(): void {
    mutateAsync().catch((error) =>
      showError({ title: t('account.profile.identityError'), error, onRetry: showNumber }),
    );
  }

  return (
    <ListRow
      leading={<IconTile icon="card-account-details-outline" tone="figure" />}
      title={t('account.profile.identityNumber')}
      subtitle={
        isVisible
          ? identity?.identityNumber || t('account.profile.noIdentityNumber')
          : t('account.profile.identityHidden')
      }
      action={
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.profile.hideIdentity' : 'account.profile.showIdentity')}
          isLoading={isPending}
          onPress={isVisible ? reset : showNumber}
        />
      }
    />
  );
}
