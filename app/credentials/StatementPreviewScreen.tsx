import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useCommand } from '@/contexts/data/useCommand';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useNewId } from '@/contexts/useNewId';
import { StatementView } from './StatementView';
import { useStatementPreview } from './useStatementPreview';

export function StatementPreviewScreen({ route }: RouteProps<'StatementPreview'>): ReactElement {
  const { enrolmentId, replacedStatementId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useSnackbar();
  const id = useNewId();
  const previewQuery = useStatementPreview(enrolmentId);
  const preview = previewQuery.data;
  const duplicateId = preview?.duplicate?.id;
  const isDuplicate = duplicateId !== undefined && ![id, replacedStatementId].includes(duplicateId);

  function openStatement(statementId: string): void {
    // Returns to the replaced statement's screen where there is one, and otherwise replaces this one.
    navigation.popTo('StatementDetail', { statementId });
  }

  const commandOptions = {
    errorTitle: t('credentials.preview.issueError'),
    onSuccess(): void {
      showMessage(t('credentials.preview.issued'));
      // The user may have left during the request, or retried it from another screen's snackbar.
      if (navigation.isFocused()) {
        openStatement(id);
      }
    },
  };
  const issue = useCommand('issueStatement', commandOptions);
  const reissue = useCommand('reissueStatement', commandOptions);

  function issueStatement(previewedAttemptCount: number): void {
    if (replacedStatementId) {
      reissue.execute({ id, previewedAttemptCount, replacedStatementId });
    } else {
      issue.execute({ id, previewedAttemptCount, enrolmentId });
    }
  }

  return (
    <Screen
      title={t('credentials.preview.title')}
      onRefresh={previewQuery.refetch}
      footer={
        preview && (
          <Button
            label={t(
              replacedStatementId ? 'credentials.preview.reissue' : 'credentials.preview.issue',
            )}
            isDisabled={isDuplicate}
            isLoading={issue.isPending || reissue.isPending}
            onPress={() => issueStatement(preview.attemptCount)}
          />
        )
      }
    >
      <QueryState query={previewQuery} errorTitle={t('results.loadError')}>
        {({ statement }) => (
          <>
            {isDuplicate ? (
              <Banner
                tone="warning"
                message={t('credentials.errors.already_issued')}
                action={{ label: t('common.open'), onPress: () => openStatement(duplicateId) }}
              />
            ) : (
              <Banner
                tone="info"
                message={t(
                  replacedStatementId
                    ? 'credentials.preview.reissueNote'
                    : 'credentials.preview.issueNote',
                )}
              />
            )}
            <StatementView statement={statement} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
