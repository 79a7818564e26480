import type { TFunction } from 'i18next';
import type { MenuAction } from '@/components/ActionMenu';
import {
  MOVE_DIRECTIONS,
  swapWithNeighbour,
  type MoveDirection,
} from '@/domain/authoring/ordering';
import type { Lesson, Module, PublicationStatus } from '@/domain/learning/types';

/** Returns an action for each direction in which content has a neighbour. */
export function createMoveActions<Content extends Module | Lesson>(
  siblings: readonly Content[],
  content: Content,
  moveContent: (direction: MoveDirection) => void,
  t: TFunction,
): MenuAction[] {
  return MOVE_DIRECTIONS.filter(
    (direction) => swapWithNeighbour(siblings, content, direction).length > 0,
  ).map((direction) => ({
    label: t(`authoring.move.${direction}`),
    icon: `arrow-${direction}`,
    onPress: () => moveContent(direction),
  }));
}

export function createStatusAction(
  content: Module | Lesson,
  setStatus: (status: PublicationStatus) => void,
  t: TFunction,
): MenuAction {
  return content.status === 'published'
    ? {
        label: t('authoring.unpublish'),
        icon: 'eye-off-outline',
        onPress: () => setStatus('draft'),
      }
    : { label: t('authoring.publish'), icon: 'eye-outline', onPress: () => setStatus('published') };
}

export function createDeleteAction(onPress: () => void, t: TFunction): MenuAction {
  return { label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true, onPress };
}
