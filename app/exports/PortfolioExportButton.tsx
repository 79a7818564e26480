import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton, type ExportButtonVariant } from './ExportButton';
import { exportPortfolio } from './pdf/exportPortfolio';
import type { EnrolmentReference } from './pdf/readEnrolmentDetails';

interface PortfolioExportButtonProps {
  enrolment: EnrolmentReference;
  variant?: ExportButtonVariant;
}

/** For the learner, an assessor or an admin. */
export function PortfolioExportButton({
  enrolment,
  variant,
}: PortfolioExportButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportButton
      variant={variant}
      label={t('exports.portfolio.label')}
      rowIcon="camera-outline"
      rowSubtitle={t('exports.portfolio.description')}
      task={(context) => exportPortfolio(enrolment, context)}
    />
  );
}
