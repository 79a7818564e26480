import type { DocumentReader } from '@/domain/database/reader';
import { buildVerifyCodeQuery } from './queries';
import type { PublicStatement, Statement, StatementVerification } from './types';
import { isVerifyCode } from './verifyCode';

/** Names each field, so that a field added to Statement stays private. */
function getPublicStatement(statement: Statement): PublicStatement {
  return {
    learnerName: statement.learnerName,
    providerName: statement.providerName,
    accreditationNo: statement.accreditationNo,
    programmeTitle: statement.programmeTitle,
    qualificationCode: statement.qualificationCode,
    nqfLevel: statement.nqfLevel,
    creditsRequired: statement.creditsRequired,
    creditsEarned: statement.creditsEarned,
    results: statement.results,
    issuedAt: statement.issuedAt,
    issuerName: statement.issuerName,
    issuerRegistrationNumber: statement.issuerRegistrationNumber,
  };
}

/** reader spans every provider. A malformed verifyCode is not found, and costs no read. */
export async function readVerification(
  reader: DocumentReader,
  verifyCode: string,
): Promise<StatementVerification> {
  const [statement] = isVerifyCode(verifyCode)
    ? await reader.listDocuments(buildVerifyCodeQuery(verifyCode))
    : [];
  if (!statement) {
    return { status: 'not_found' };
  }
  const { providerName, revokedAt } = statement;
  return revokedAt === null
    ? { status: 'valid', statement: getPublicStatement(statement) }
    : { status: 'revoked', providerName, revokedAt };
}
