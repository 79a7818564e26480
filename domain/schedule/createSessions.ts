import * as z from 'zod/mini';
import { EMPTY_REGISTER_FIELDS } from '@/domain/attendance/registerStatus';
import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import { addCalendarDays, DAYS_PER_WEEK } from '@/domain/common/time';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import { createSessionAuditEntry } from './auditEntries';
import { createCohortGrantWrites, requireActiveFacilitator } from './facilitators';
import { sessionPlanSchema } from './schemas';
import { countWeeklySessions } from './series';
import { createTimeFields, loadModuleFields } from './sessionDetails';
import type { Session } from './types';

export function getSeriesSessionId(firstSessionId: string, weekIndex: number): string {
  return weekIndex === 0 ? firstSessionId : `${firstSessionId}-${weekIndex}`;
}

async function assertSessionIdUnused(reader: DocumentReader, sessionId: string): Promise<void> {
  if (await reader.getDocument('sessions', sessionId)) {
    throw new AppError('schedule.already_created', `sessionId ${sessionId} already exists`);
  }
}

export const createSessions = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ sessionId: idSchema, cohortId: idSchema, plan: sessionPlanSchema }),
  async execute({ sessionId, cohortId, plan: { details, repeatUntil } }, { reader }) {
    const cohort = await requireDocument(reader, 'cohorts', cohortId);
    const facilitator = await requireActiveFacilitator(reader, details.facilitatorId);
    const moduleFields = await loadModuleFields(reader, details.moduleId, cohort.programmeId);
    const sessionCount = countWeeklySessions(details.date, repeatUntil);
    const sessions = Array.from({ length: sessionCount }, (_, weekIndex): Session => ({
      ...EMPTY_REGISTER_FIELDS,
      ...moduleFields,
      ...createTimeFields({
        ...details,
        date: addCalendarDays(details.date, weekIndex * DAYS_PER_WEEK),
      }),
      id: getSeriesSessionId(sessionId, weekIndex),
      seriesId: sessionCount > 1 ? sessionId : null,
      providerId: cohort.providerId,
      programmeId: cohort.programmeId,
      cohortId,
      cohortName: cohort.name,
      type: details.type,
      title: details.title,
      venue: details.venue,
      facilitatorId: facilitator.id,
      facilitatorName: facilitator.fullName,
      cancelled: false,
      cancellationReason: null,
    }));
    await Promise.all(sessions.map(({ id }) => assertSessionIdUnused(reader, id)));
    return {
      writes: [
        ...sessions.map((session) => setDocument('sessions', session)),
        ...createCohortGrantWrites(facilitator, cohortId),
      ],
      auditEntries: sessions.map((session) =>
        createSessionAuditEntry('schedule.session_created', session),
      ),
    };
  },
});
