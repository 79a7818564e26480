import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextInput } from '@/components/form/TextInput';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { MAX_TASKS_PER_MODULE, type ModuleFields } from '@/domain/authoring/schemas';

export function TaskListField({ control }: { control: Control<ModuleFields> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: tasks, onChange },
    formState: { errors },
  } = useController({ control, name: 'tasks' });
  const [addedIndex, setAddedIndex] = useState<number>();

  function addTask(): void {
    setAddedIndex(tasks.length);
    onChange([...tasks, '']);
  }

  return (
    <>
      <SectionHeader title={t('authoring.tasks.title')} />
      <Text variant="secondary">{t('authoring.tasks.hint')}</Text>
      {tasks.map((task, taskIndex) => (
        <Row key={taskIndex} gap={0}>
          <Stack flex={1}>
            <TextInput
              label={t('authoring.tasks.label', { taskNumber: taskIndex + 1 })}
              autoFocus={taskIndex === addedIndex}
              value={task}
              onChangeText={(text) =>
                onChange(tasks.map((current, index) => (index === taskIndex ? text : current)))
              }
              errorMessage={errors.tasks?.[taskIndex]?.message}
            />
          </Stack>
          <IconButton
            variant="plain"
            icon="close"
            label={t('authoring.tasks.remove', { taskNumber: taskIndex + 1 })}
            onPress={() => onChange(tasks.filter((_, index) => index !== taskIndex))}
          />
        </Row>
      ))}
      {tasks.length < MAX_TASKS_PER_MODULE && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('authoring.tasks.add')}
          onPress={addTask}
        />
      )}
    </>
  );
}
