import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import type { Lesson } from '@/domain/learning/types';
import { useReadAloud } from './useReadAloud';

export function ReadAloudButton({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const { isReading, toggleReading } = useReadAloud(lesson);
  return (
    <IconButton
      icon={isReading ? 'stop' : 'volume-high'}
      color={isReading ? 'primary' : 'text'}
      label={t(isReading ? 'learning.lesson.stopReading' : 'learning.lesson.readAloud')}
      onPress={toggleReading}
    />
  );
}
