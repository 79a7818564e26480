import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/config/theme';
import type { Session, SessionType } from '@/domain/schedule/types';

const SESSION_TYPE_STYLES: Record<SessionType, { icon: IconName; tone: Tone }> = {
  class: { icon: 'book-open-outline', tone: 'figure' },
  practical: { icon: 'hammer-wrench', tone: 'primary' },
  assessment: { icon: 'clipboard-text-outline', tone: 'info' },
};

export function SessionTypeTile({ session }: { session: Session }): ReactElement {
  const { icon, tone } = SESSION_TYPE_STYLES[session.type];
  return <IconTile icon={icon} tone={session.cancelled ? 'neutral' : tone} />;
}
