import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { combineLoadables } from '@/contexts/data/loadables';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import { sessionPlanSchema, type SessionPlan } from '@/domain/schedule/schemas';
import { getSessionDetails } from '@/domain/schedule/sessionDetails';
import type { Session } from '@/domain/schedule/types';
import { SessionFields } from './SessionFields';
import { useSeriesScopeChoice } from './useSeriesScopeChoice';
import { useSessionDocument } from './useSessionDocument';
import { useSessionFormOptions, type SessionFormOptions } from './useSessionFormOptions';

function EditSessionForm({
  session,
  options,
}: {
  session: Session;
  options: SessionFormOptions;
}): ReactElement {
  const { t } = useTranslation();
  const chooseScope = useSeriesScopeChoice();
  const { control, handleSubmit } = useZodForm(sessionPlanSchema, {
    details: getSessionDetails(session),
    repeatUntil: null,
  });
  const { isDirty } = useFormState({ control });
  const updateCommand = useFormCommand('updateSession', {
    isDirty,
    errorTitle: t('schedule.form.saveError'),
  });

  async function saveSession({ details }: SessionPlan): Promise<void> {
    const scope = await chooseScope(session);
    if (scope) {
      updateCommand.execute({ sessionId: session.id, scope, details });
    }
  }

  return (
    <Screen
      title={t('schedule.form.editTitle')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isDirty}
          isLoading={updateCommand.isPending}
          onPress={handleSubmit(saveSession)}
        />
      }
    >
      <SessionFields control={control} options={options} isDateLocked={isRegisterTaken(session)} />
      <Banner tone="info" message={t('schedule.form.moveNotice')} />
    </Screen>
  );
}

export function EditSessionScreen({ route }: RouteProps<'EditSession'>): ReactElement {
  const { t } = useTranslation();
  const session = useSessionDocument(route.params.sessionId);
  const options = useSessionFormOptions(session.data?.programmeId, session.data);
  const formQuery = combineLoadables({ session, options });
  return formQuery.data ? (
    <EditSessionForm {...formQuery.data} />
  ) : (
    <Screen title={t('schedule.form.editTitle')}>
      <QueryFallback query={formQuery} errorTitle={t('schedule.form.loadError')} />
    </Screen>
  );
}
