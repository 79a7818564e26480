import type { TFunction } from 'i18next';
import type { AuditEvent, ChainBreak } from '@/domain/audit/types';
import { removeDuplicates } from '@/domain/common/arrays';

/** An action from a newer version of the server gets a generic phrase. */
export function describeAction(t: TFunction, { action }: AuditEvent): string {
  const [area, name] = action.split('.');
  return t(`${area}.auditActions.${name}`, { defaultValue: t('audit.log.unknownAction') });
}

/** Names the record and the person whose record it is, unless that is the actor. */
export function describeRecord({ actorId, payload }: AuditEvent): string {
  const { label, subject } = payload;
  const subjectName = subject?.id === actorId ? null : subject?.fullName;
  return removeDuplicates([label, subjectName]).filter(Boolean).join(' · ');
}

export function describeChainBreak(
  t: TFunction,
  { kind, sequenceNumber }: ChainBreak,
): { title: string; message: string } {
  return {
    title: t(`audit.breaks.${kind}.title`, { sequenceNumber }),
    message: t(`audit.breaks.${kind}.message`),
  };
}
