import type { ReactElement } from 'react';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Cohort } from '@/domain/programmes/types';

export function CohortHeading({ cohort }: { cohort: Cohort }): ReactElement {
  return (
    <Stack gap={0}>
      <Text variant="section" color="figure">
        {cohort.name}
      </Text>
      <Text variant="secondary">{cohort.programmeTitle}</Text>
    </Stack>
  );
}
