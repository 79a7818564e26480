import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/DetailRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { AuditPayload } from '@/domain/audit/types';
import { describeDetails } from './describeDetails';

export function EventDetails({ details }: Pick<AuditPayload, 'details'>): ReactElement[] {
  const { t } = useTranslation();
  return describeDetails(t, details).map(({ title, rows }, sectionIndex) => (
    <Fragment key={sectionIndex}>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map((row, rowIndex) => (
          <DetailRow key={rowIndex} {...row} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
