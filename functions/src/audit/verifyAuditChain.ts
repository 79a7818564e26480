import { verifyChainSegment } from '@/domain/audit/verifyChainSegment';
import { authenticateToken } from '../common/authentication';
import { database } from '../common/database';
import { defineCallable } from '../common/defineCallable';

export const verifyAuditChain = defineCallable({ memory: '512MiB' }, async (request) => {
  const actor = await authenticateToken(request.auth?.token);
  return verifyChainSegment(database, actor, request.data);
});
