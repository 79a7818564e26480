import * as z from 'zod/mini';
import { parseInput } from '@/domain/common/parseInput';
import { readVerification } from '@/domain/credentials/readVerification';
import { VERIFY_CODE_LENGTH } from '@/domain/credentials/verifyCode';
import { authenticateToken } from '../common/authentication';
import { database } from '../common/database';
import { defineCallable } from '../common/defineCallable';

const requestSchema = z.object({ verifyCode: z.string().check(z.length(VERIFY_CODE_LENGTH)) });

/** Gives the in-app scanner the data of the public page. */
export const getVerification = defineCallable({ maxRequestBytes: 1024 }, async (request) => {
  const { verifyCode } = parseInput(requestSchema, request.data);
  await authenticateToken(request.auth?.token);
  return readVerification(database, verifyCode);
});
