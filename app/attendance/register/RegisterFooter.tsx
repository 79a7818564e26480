import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useObservable } from '@/contexts/useObservable';
import { listMarkChanges, listUnmarkedLearners } from '@/domain/attendance/deviceRegister';
import { useRegisterActions } from './useRegisterActions';
import type { RegisterEditor } from './useRegisterEditor';

export function RegisterFooter({ editor }: { editor: RegisterEditor }): ReactElement {
  const { t } = useTranslation();
  const { learners, mode } = editor;
  const statuses = useObservable(editor.draft);
  const { markRestPresent, submitRegister, saveEdit, cancelEdit } = useRegisterActions(editor);

  if (mode === 'locked') {
    return (
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('attendance.register.edit')}
        onPress={() => editor.setIsEditing(true)}
      />
    );
  }
  if (mode === 'editing') {
    return (
      <Row>
        <Button flex={2} variant="secondary" label={t('common.cancel')} onPress={cancelEdit} />
        <Button
          flex={3}
          label={t('attendance.register.saveChanges')}
          isDisabled={listMarkChanges(learners, statuses).length === 0}
          onPress={saveEdit}
        />
      </Row>
    );
  }
  const unmarkedCount = listUnmarkedLearners(learners, statuses).length;
  return (
    <>
      {unmarkedCount > 0 && (
        <Button
          variant="secondary"
          icon="check-all"
          label={t('attendance.register.markRest')}
          onPress={markRestPresent}
        />
      )}
      <Row>
        <Stack accessible gap={0}>
          <Text variant="button">
            {t('attendance.register.markedCount', {
              markedCount: learners.length - unmarkedCount,
              learnerCount: learners.length,
            })}
          </Text>
          <Text variant="secondary">{t('attendance.register.marked')}</Text>
        </Stack>
        <Button
          flex={1}
          label={t('attendance.register.submit')}
          isDisabled={unmarkedCount > 0}
          onPress={submitRegister}
        />
      </Row>
    </>
  );
}
