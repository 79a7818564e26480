import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

interface LearnerCardProps {
  name: string;
  subtitle: string;
}

/** Names the learner whom a form changes. */
export function LearnerCard({ name, subtitle }: LearnerCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={subtitle} />
    </RowGroup>
  );
}
