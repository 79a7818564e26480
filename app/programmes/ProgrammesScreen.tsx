import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Card } from '@/components/Card';
import { FilterChips } from '@/components/FilterChips';
import { FloatingButton } from '@/components/FloatingButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildProgrammesQuery } from '@/domain/programmes/queries';
import type { Programme } from '@/domain/programmes/types';

function ProgrammeCard({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const { id: programmeId, title, qualificationCode, nqfLevel, archived } = programme;
  return (
    <Card onPress={() => navigation.navigate('ProgrammeDetail', { programmeId })}>
      <ListRow
        isFlush
        hasChevron
        leading={
          archived ? (
            <IconTile icon="archive-outline" tone="neutral" />
          ) : (
            <IconTile icon="school-outline" />
          )
        }
        title={title}
        subtitle={t('programmes.qualification', { code: qualificationCode })}
      />
      <Row wrap gap={spacing.small}>
        <StatusChip tone="figure" label={t('programmes.level', { level: nqfLevel })} />
        <StatusChip
          tone="figure"
          label={t('programmes.creditCount', { count: programme.creditsRequired })}
        />
        <StatusChip
          tone="figure"
          icon="clock-outline"
          label={t('common.units.hours', { hours: formatNumber(programme.wilHoursRequired) })}
        />
      </Row>
    </Card>
  );
}

export function ProgrammesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filterName, setFilterName] = useState<'current' | 'archived'>('current');
  const programmesQuery = usePagedDocuments(
    buildProgrammesQuery({ archived: filterName === 'archived' }),
  );
  return (
    <ListScreen
      title={t('common.tabs.programmes')}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('programmes.add')}
          onPress={() => navigation.navigate('NewProgramme')}
        />
      }
      header={
        <FilterChips
          options={[
            { value: 'current', label: t('programmes.current') },
            { value: 'archived', label: t('programmes.archived') },
          ]}
          value={filterName}
          onChange={setFilterName}
        />
      }
      layout="cards"
      query={programmesQuery}
      errorTitle={t('programmes.loadError')}
      empty={{
        icon: filterName === 'archived' ? 'archive-outline' : 'school-outline',
        title: t(`programmes.empty.${filterName}.title`),
        message: t(`programmes.empty.${filterName}.message`),
      }}
      getKey={(programme) => programme.id}
      renderRow={(programme) => <ProgrammeCard programme={programme} />}
    />
  );
}
