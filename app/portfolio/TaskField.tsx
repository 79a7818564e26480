import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectInput } from '@/components/form/SelectInput';
import { TextInput } from '@/components/form/TextInput';
import type { Option } from '@/components/Option';
import type { EvidenceFormValues } from '@/domain/portfolio/schemas';

interface TaskFieldProps {
  control: Control<EvidenceFormValues>;
  /** The tasks of the selected module. */
  tasks: string[];
}

/** Offers the module's tasks, and a text field for any other task. */
export function TaskField({ control, tasks }: TaskFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'task' });
  const [isTyped, setIsTyped] = useState(value !== '' && !tasks.includes(value));
  const textInputProps = { ref, value, onChangeText: onChange, errorMessage: error?.message };
  if (tasks.length === 0) {
    return <TextInput label={t('portfolio.form.task')} {...textInputProps} />;
  }

  const options: Option<string | null>[] = [
    ...tasks.map((task) => ({ value: task, label: task })),
    { value: null, label: t('portfolio.form.otherTask') },
  ];

  function selectTask(task: string | null): void {
    if (task !== null || !isTyped) {
      onChange(task ?? '');
    }
    setIsTyped(task === null);
  }

  return (
    <>
      <SelectInput
        ref={isTyped ? undefined : ref}
        label={t('portfolio.form.task')}
        options={options}
        value={isTyped ? null : value}
        onChange={selectTask}
        errorMessage={isTyped ? undefined : error?.message}
      />
      {isTyped && <TextInput label={t('portfolio.form.typedTask')} {...textInputProps} />}
    </>
  );
}
