import type { IconName } from '@/components/Icon';
import type { ModuleKind } from '@/domain/learning/types';

export const MODULE_KIND_ICONS: Record<ModuleKind, IconName> = {
  knowledge: 'book-open-blank-variant-outline',
  practical: 'tools',
  workplace: 'briefcase-outline',
};
