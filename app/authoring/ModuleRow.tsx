import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MODULE_KIND_ICONS } from '@/app/learning/moduleIcons';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { isPublished } from '@/domain/authoring/publication';
import type { Module } from '@/domain/learning/types';
import { PublicationChip } from './PublicationChip';

interface ModuleRowProps {
  module: Module;
  menu: ReactNode;
  onPress?: () => void;
}

export function ModuleRow({ module, menu, onPress }: ModuleRowProps): ReactElement {
  const { t } = useTranslation();
  const subtitleParts = [
    t('authoring.creditCount', { count: module.credits }),
    t('authoring.lessonCount', { count: module.publishedLessons.length }),
  ];
  return (
    <ListRow
      leading={
        <IconTile
          icon={MODULE_KIND_ICONS[module.kind]}
          tone={isPublished(module) ? 'primary' : 'neutral'}
        />
      }
      overline={module.moduleCode}
      title={module.title}
      subtitle={subtitleParts.join(' · ')}
      action={menu}
      onPress={onPress}
    >
      {!isPublished(module) && <PublicationChip status={module.archived ? 'archived' : 'draft'} />}
    </ListRow>
  );
}
