import { createHash } from 'node:crypto';
import { createDemoMediaServices } from '@/demo/backend/createDemoMediaServices';
import { MemoryServer } from '@/demo/backend/MemoryServer';
import { createSerialRunner } from '@/domain/common/createSerialRunner';
import { systemClock } from '@/services/device/Clock';
import type { Model, Work } from './Model';

/** Yields the same ids in every run, so that a seed reproduces a failure. */
function createRepeatableRandom() {
  let callCount = 0;
  return {
    getBytes: (outputLength: number) =>
      createHash('shake128', { outputLength }).update(String(callCount++)).digest(),
  };
}

/** The in-memory server, which reports each delivery and its outcome to the model. */
export class ObservedServer extends MemoryServer {
  private readonly runSerially = createSerialRunner();
  private auditEventCount = 0;

  constructor(private readonly model: Model) {
    super(createRepeatableRandom());
    this.database.onCommit((writes) => {
      this.auditEventCount += writes.filter(
        (write) => write.collection === 'pendingAuditEvents',
      ).length;
    });
  }

  listDocuments(collection, ...filters) {
    return this.database.listDocuments({ collection, filters });
  }

  getEndpoints(actorId: string) {
    const { mediaStore } = createDemoMediaServices(this, systemClock, () => actorId);
    const checkOwner =
      (method) =>
      async (uploadId, ...parameters) => {
        const { ownerId } = await this.database.getDocument('mediaUploads', uploadId);
        this.checkInvariant(ownerId === actorId, `${actorId} sent an upload of ${ownerId}`);
        return method(uploadId, ...parameters);
      };
    return {
      execute: (request) =>
        this.receiveWork(request.input.workId, actorId, (work) =>
          this.executeOnce(work, actorId, request),
        ),
      applyOwnerWrite: (write) =>
        this.receiveWork(write.workId, actorId, () => this.applyOwnerWrite(write, new Date())),
      listDocuments: (query) => this.database.listDocuments(query),
      createUpload: mediaStore.createUpload,
      putChunk: checkOwner(mediaStore.putChunk),
      complete: checkOwner(mediaStore.complete),
    };
  }

  private receiveWork(workId: string, actorId: string, apply: (work: Work) => Promise<unknown>) {
    const { acceptedWork, workById } = this.model;
    const work = workById.get(workId);
    this.checkInvariant(work.user.id === actorId, `${actorId} sent ${workId} of ${work.user.id}`);
    return this.runSerially(async () => {
      const isRepeat = acceptedWork.includes(work);
      const response = await apply(work).catch((error) => {
        work.isRefused = true;
        this.checkInvariant(!isRepeat, `a repeat of ${workId} was refused: ${error.message}`);
        throw error;
      });
      if (!isRepeat) {
        acceptedWork.push(work);
        const isStored = (await work.isStored?.()) ?? true;
        this.checkInvariant(isStored, `${workId} was accepted without its content`);
      }
      return response;
    });
  }

  /** Every command that writes a record also writes an audit event. */
  private async executeOnce(work: Work, actorId: string, request) {
    const previousEventCount = this.auditEventCount;
    const response = await this.executeCommand(actorId, request, new Date());
    if (this.model.acceptedWork.includes(work)) {
      this.checkInvariant(
        this.auditEventCount === previousEventCount,
        `${work.id} was applied twice`,
      );
    }
    return response;
  }

  private checkInvariant(isSatisfied: boolean, violation: string) {
    if (!isSatisfied) {
      this.model.violations.push(violation);
    }
  }
}
