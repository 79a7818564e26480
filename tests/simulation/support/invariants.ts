import { sampleUserByRole } from '@/demo/sampleData/users';
import { verifyChain } from '@/domain/audit/verifyChain';
import { verifyChainSegment } from '@/domain/audit/verifyChainSegment';
import { groupBy } from '@/domain/common/arrays';
import type { UserSession } from '@/services/session/UserSession';
import type { Model, Work } from './Model';
import type { ObservedServer } from './ObservedServer';
import type { SimulatedPhone } from './SimulatedPhone';

/** The business rules that a schedule can break. No fault may fail an item. */
const REFUSAL_CODES = [
  'attendance.not_submitted',
  'logbook.entry_locked',
  'logbook.overlap',
  'portfolio.not_returned',
];

export function expectOnlyOwnWorkVisible(phone: SimulatedPhone, model: Model) {
  const { user, session } = phone.getAuthState();
  const workIds = session
    ? [
        ...session.syncQueue.getValue().map((item) => item.label),
        ...session.drafts.getValue().map(({ draft }) => draft.id),
      ]
    : [];
  const foreignWorkId = workIds.find((workId) => model.workById.get(workId).user.id !== user.id);
  if (foreignWorkId) {
    throw new Error(`userId ${user.id} sees ${foreignWorkId} of another user`);
  }
}

/** An item may remain only if the server refused it or an earlier item of its entity. */
export function expectQueueDrained({ syncQueue }: UserSession) {
  const itemsByEntity = groupBy(syncQueue.getValue(), (item) => item.entityKind + item.entityId);
  for (const [firstItem] of itemsByEntity.values()) {
    expect(REFUSAL_CODES).toContain(firstItem.error?.code);
  }
}

/** Acknowledged work is on the server or in the queue, unless its user discarded or corrected it. */
export function expectQueuedWorkKept({ syncQueue }: UserSession, userWork: Work[], model: Model) {
  const lostWork = userWork.filter((work, index) => {
    const isCorrected =
      work.isRefused &&
      userWork.slice(index + 1).some((later) => later.entityKey === work.entityKey);
    const isKept =
      model.acceptedWork.includes(work) ||
      syncQueue.getValue().some((item) => item.label === work.id);
    return work.entityKey && work.isAcknowledged && !(isKept || isCorrected || work.isDiscarded);
  });
  expect(lostWork.map((work) => `${work.id} is lost`)).toEqual([]);
}

/** Leaves out an entity with a refusal or a discard: a correction takes the refused item's position. */
export function expectEntityOrderKept(userWork: Work[], { acceptedWork }: Model) {
  for (const entityWork of groupBy(userWork, (work) => work.entityKey).values()) {
    if (!entityWork.some((work) => work.isRefused || work.isDiscarded)) {
      const inAcceptedOrder = acceptedWork.filter((work) => entityWork.includes(work));
      const inQueuedOrder = entityWork.filter((work) => acceptedWork.includes(work));
      expect(inAcceptedOrder.map(({ id }) => id)).toEqual(inQueuedOrder.map(({ id }) => id));
    }
  }
}

export async function expectDraftsKept({ drafts, media }: UserSession, userWork: Work[]) {
  const draftById = new Map(drafts.getValue().map(({ draft }) => [draft.id, draft]));
  for (const { id } of userWork.filter((work) => work.isAcknowledged && !work.entityKey)) {
    expect([...draftById.keys()]).toContain(id);
    const { path, sizeBytes } = draftById.get(id).file;
    expect(await media.localFiles.directory.getFileSize(path)).toBe(sizeBytes);
  }
}

export async function expectAuditChainIntact(server: ObservedServer) {
  const { length: verifiedCount } = await server.listDocuments('pendingAuditEvents');
  const verifySegment = (request) =>
    verifyChainSegment(server.database, sampleUserByRole.admin, request);
  expect(await verifyChain(verifySegment, null)).toMatchObject({ status: 'intact', verifiedCount });
}
