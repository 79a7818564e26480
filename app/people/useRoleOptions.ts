import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import type { Option } from '@/components/Option';
import { ROLES, type Role } from '@/domain/people/types';

export const ROLE_ICONS: Record<Role, IconName> = {
  learner: 'wrench-outline',
  facilitator: 'clipboard-check-outline',
  assessor: 'certificate-outline',
  mentor: 'account-hard-hat-outline',
  admin: 'shield-account-outline',
};

export function useRoleOptions(): Required<Option<Role>>[] {
  const { t } = useTranslation();
  return ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`people.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  }));
}
