import { createSearchPrefixes } from '@/domain/common/search';
import type { PersonReference } from '@/domain/common/types';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type { DocumentReader } from '@/domain/database/reader';
import { updateDocument, type Write } from '@/domain/database/writes';
import { buildPendingEntriesQuery } from '@/domain/signOff/queries';
import { buildFutureSessionsQuery } from './queries';

/** Returns an update of fields for every document that matches query. */
export async function createUpdateWrites<Collection extends CollectionName>(
  reader: DocumentReader,
  query: Query<Collection>,
  fields: Partial<DocumentOf<Collection>>,
): Promise<Write[]> {
  const documents = await reader.listDocuments(query);
  return documents.map((document) => updateDocument(query.collection, document.id, fields));
}

async function createLearnerNameWrites(
  reader: DocumentReader,
  { id, fullName: learnerName }: PersonReference,
): Promise<Write[]> {
  const learnerFilter: ['learnerId', '==', string] = ['learnerId', '==', id];
  const searchableQueries: Query<'enrolments' | 'progressSummaries'>[] = [
    { collection: 'enrolments', filters: [learnerFilter] },
    { collection: 'progressSummaries', filters: [learnerFilter] },
  ];
  const unsignedWorkQueries: Query<'logEntries' | 'evidence' | 'learnerDocuments'>[] = [
    { collection: 'logEntries', filters: [learnerFilter, ['status', '==', 'pending']] },
    { collection: 'evidence', filters: [learnerFilter, ['status', '==', 'submitted']] },
    { collection: 'learnerDocuments', filters: [learnerFilter, ['status', '==', 'uploaded']] },
  ];
  const mentorshipsQuery: Query<'mentorships'> = {
    collection: 'mentorships',
    filters: [learnerFilter],
  };
  const searchableFields = { learnerName, searchPrefixes: createSearchPrefixes(learnerName) };
  const writes = await Promise.all([
    ...searchableQueries.map((query) => createUpdateWrites(reader, query, searchableFields)),
    ...unsignedWorkQueries.map((query) => createUpdateWrites(reader, query, { learnerName })),
    createUpdateWrites(reader, mentorshipsQuery, { learnerName }),
  ]);
  return writes.flat();
}

async function createEnrolmentMentorWrites(
  reader: DocumentReader,
  { id, fullName }: PersonReference,
): Promise<Write[]> {
  const enrolments = await reader.listDocuments({
    collection: 'enrolments',
    filters: [['mentorIds', 'array-contains', id]],
  });
  return enrolments.map((enrolment) =>
    updateDocument('enrolments', enrolment.id, {
      mentors: enrolment.mentors.map((mentor) => (mentor.id === id ? { id, fullName } : mentor)),
    }),
  );
}

/**
 * Updates the copies of a person's name, in every role that they have had. Signed, assessed and
 * issued records, and past sessions, keep the name that they were made with.
 */
export async function createRenameWrites(
  reader: DocumentReader,
  person: PersonReference,
  now: Date,
): Promise<Write[]> {
  const { id, fullName } = person;
  const sessionsQuery = buildFutureSessionsQuery('facilitatorId', id, now.toISOString());
  const writes = await Promise.all([
    createLearnerNameWrites(reader, person),
    createEnrolmentMentorWrites(reader, person),
    createUpdateWrites(reader, buildPendingEntriesQuery(id), { mentorName: fullName }),
    createUpdateWrites(reader, sessionsQuery, { facilitatorName: fullName }),
  ]);
  return writes.flat();
}
