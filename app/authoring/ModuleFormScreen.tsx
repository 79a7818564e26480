import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useNewId } from '@/contexts/useNewId';
import { findModuleByCode } from '@/domain/authoring/createModule';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { moduleFieldsSchema, type ModuleFields } from '@/domain/authoring/schemas';
import { MODULE_KINDS, type Module } from '@/domain/learning/types';
import { TaskListField } from './TaskListField';

const EMPTY_FIELDS = { moduleCode: '', title: '', kind: undefined, credits: undefined, tasks: [] };

export function ModuleFormScreen({ route }: RouteProps<'ModuleForm'>): ReactElement {
  const { t } = useTranslation();
  const { programmeId, moduleId } = route.params;
  const newId = useNewId();
  const modulesQuery = useDocuments(buildProgrammeModulesQuery(programmeId));
  const title = t(moduleId ? 'authoring.module.edit' : 'authoring.module.add');
  if (!modulesQuery.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={modulesQuery} errorTitle={t('authoring.loadError')} />
      </Screen>
    );
  }
  return (
    <ModuleForm
      title={title}
      id={moduleId ?? newId}
      programmeId={programmeId}
      modules={modulesQuery.data}
    />
  );
}

interface ModuleFormProps {
  title: string;
  id: string;
  programmeId: string;
  modules: Module[];
}

function ModuleForm({ title, id, programmeId, modules }: ModuleFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedModule = modules.find((module) => module.id === id);
  const { control, handleSubmit, setError } = useZodForm(
    moduleFieldsSchema,
    storedModule ?? EMPTY_FIELDS,
  );
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('saveModule', {
    isDirty,
    errorTitle: t('authoring.module.saveError'),
    leaveForm: () => navigation.popTo('ModuleContent', { moduleId: id }),
  });

  function saveModule(fields: ModuleFields): void {
    const { moduleCode } = fields;
    const otherModules = modules.filter((module) => module.id !== id);
    if (findModuleByCode(otherModules, moduleCode)) {
      const message = t('authoring.errors.duplicate_code', { moduleCode });
      setError('moduleCode', { message }, { shouldFocus: true });
    } else {
      execute({ ...fields, id, programmeId });
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('common.save')} isLoading={isPending} onPress={handleSubmit(saveModule)} />
      }
    >
      <TextField control={control} name="title" label={t('authoring.title')} />
      <TextField
        control={control}
        name="moduleCode"
        label={t('authoring.module.code')}
        hint={t('authoring.module.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('authoring.module.kind')}
        options={MODULE_KINDS.map((kind) => ({
          value: kind,
          label: t(`common.moduleKinds.${kind}`),
        }))}
      />
      <NumberField control={control} name="credits" label={t('authoring.module.credits')} />
      <TaskListField control={control} />
    </Screen>
  );
}
