import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton, type ExportButtonVariant } from './ExportButton';
import { exportLogbook } from './pdf/exportLogbook';
import type { EnrolmentReference } from './pdf/readEnrolmentDetails';

interface LogbookExportButtonProps {
  enrolment: EnrolmentReference;
  variant?: ExportButtonVariant;
}

/** For the learner, an admin or a mentor, who gets only the entries that they signed. */
export function LogbookExportButton({
  enrolment,
  variant,
}: LogbookExportButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportButton
      variant={variant}
      label={t('exports.logbook.label')}
      rowIcon="clock-outline"
      rowSubtitle={t('exports.logbook.description')}
      task={(context) => exportLogbook(enrolment, context)}
    />
  );
}
