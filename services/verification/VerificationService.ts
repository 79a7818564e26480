import type { StatementVerification } from '@/domain/credentials/types';

export interface VerificationService {
  /** A statement's QR code encodes this text followed by its verifyCode. */
  readonly qrCodePrefix: string;
  /** Finds a statement of any provider, as the public verification page does. */
  getVerification(verifyCode: string): Promise<StatementVerification>;
}
