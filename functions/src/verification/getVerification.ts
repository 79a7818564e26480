import { parseInput } from '@/domain/common/parseInput';
import { readVerification } from '@/domain/credentials/readVerification';
import { verificationRequestSchema } from '@/domain/credentials/verifyCode';
import { authenticateToken } from '../common/authentication';
import { database } from '../common/database';
import { defineCallable } from '../common/defineCallable';

/** Gives the in-app scanner the data of the public page. */
export const getVerification = defineCallable({ maxRequestBytes: 1024 }, async (request) => {
  const { verifyCode } = parseInput(verificationRequestSchema, request.data);
  await authenticateToken(request.auth?.token);
  return readVerification(database, verifyCode);
});
