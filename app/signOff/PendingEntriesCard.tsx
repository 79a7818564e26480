import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { CheckboxRow } from '@/components/CheckboxRow';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/components/useFormatters';
import { sizes, spacing } from '@/config/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { NonEmptyArray } from '@/domain/common/arrays';
import { sumMinutes } from '@/domain/logbook/minutes';
import type { LogEntry } from '@/domain/logbook/types';
import { MAX_SIGN_OFF_ENTRY_COUNT } from '@/domain/signOff/signLogEntries';
import { SignOffButtons } from './SignOffButtons';

/** Below this window width, an entry's day and times do not fit on one line. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 360;

interface PendingEntryRowProps {
  entry: LogEntry;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function PendingEntryRow({ entry, isSelected, onChange }: PendingEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTimeRange } = useFormatters();
  const navigation = useAppNavigation();
  const separator = useWindowDimensions().width < MIN_SINGLE_LINE_WINDOW_WIDTH ? '\n' : ' · ';
  const duration = formatDuration(entry.minutes);
  return (
    <Row gap={spacing.tiny}>
      <Stack flex={1}>
        <CheckboxRow
          title={entry.task}
          subtitle={`${formatDay(entry.date)}${separator}${formatTimeRange(entry.startTime, entry.endTime)}`}
          isChecked={isSelected}
          onChange={onChange}
        />
      </Stack>
      <Touchable
        aria-label={t('signOff.openEntry', { duration, day: formatDay(entry.date) })}
        onPress={() => navigation.navigate('SignOffEntry', { entryId: entry.id })}
        style={styles.detailButton}
      >
        <Text variant="bodyStrong" color="figure">
          {duration}
        </Text>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    </Row>
  );
}

/** One learner's pending entries. All start selected, so approving a week takes one tap. */
export function PendingEntriesCard({
  entries,
}: {
  entries: NonEmptyArray<LogEntry>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { haptics } = useServices();
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const { learnerName } = entries[0];
  const selectedEntries = entries
    .filter(({ id }) => !deselectedIds.includes(id))
    .slice(0, MAX_SIGN_OFF_ENTRY_COUNT);

  function changeSelection(entryId: string, isSelected: boolean): void {
    haptics.signalSelection();
    setDeselectedIds((ids) =>
      isSelected ? ids.filter((id) => id !== entryId) : [...ids, entryId],
    );
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={learnerName} />}
        title={learnerName}
        subtitle={`${t('logbook.entryCount', { count: entries.length })} · ${formatDuration(sumMinutes(entries))}`}
      />
      {entries.map((entry) => (
        <PendingEntryRow
          key={entry.id}
          entry={entry}
          isSelected={selectedEntries.includes(entry)}
          onChange={(isSelected) => changeSelection(entry.id, isSelected)}
        />
      ))}
      <View style={styles.buttons}>
        <SignOffButtons entries={selectedEntries} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingVertical: spacing.gap },
  detailButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginRight: -spacing.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
