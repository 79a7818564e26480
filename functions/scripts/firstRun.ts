import { parseArgs } from 'node:util';
import { parseInput } from '@/domain/common/parseInput';
import { emailSchema } from '@/domain/common/schemas';
import { firstRunSchema, resetAdminMfa, setUpProvider } from '@/domain/people/operatorTasks';
import type { User } from '@/domain/people/types';
import { accountGateway } from '../src/accounts/accountGateway';
import { database } from '../src/common/database';
import { random } from '../src/common/random';

const USAGE = `Usage:
  npm run first-run -- --name PROVIDER --accreditation-no NUMBER --admin-name NAME --admin-email EMAIL
  npm run first-run -- --reset-mfa --admin-email EMAIL`;

const OPTIONS = {
  name: { type: 'string' },
  'accreditation-no': { type: 'string' },
  'admin-name': { type: 'string' },
  'admin-email': { type: 'string' },
  'reset-mfa': { type: 'boolean' },
} as const;

const environment = { database, gateway: accountGateway, now: new Date(), random };

function assertVariablesSet(names: string[]): void {
  const missingNames = names.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  }
}

function assertAccountReady({ accountStatus, email }: User): void {
  if (accountStatus === 'email_in_use') {
    throw new Error(
      `Another Auth account has ${email}. Run this again with another --admin-email.`,
    );
  }
  if (accountStatus !== 'ready') {
    throw new Error(
      `${email} has accountStatus ${accountStatus}. Fix the error above and run this again.`,
    );
  }
}

/** Returns the message to print. */
async function runFirstRun(): Promise<string> {
  const { values } = parseArgs({ options: OPTIONS });
  const adminEmail = values['admin-email'];
  if (!adminEmail) {
    throw new Error(USAGE);
  }
  if (values['reset-mfa']) {
    assertVariablesSet(['GCLOUD_PROJECT']);
    const admin = await resetAdminMfa(parseInput(emailSchema, adminEmail), environment);
    assertAccountReady(admin);
    return `MFA was reset for ${admin.email}.`;
  }

  assertVariablesSet(['GCLOUD_PROJECT', 'SMTP_URL', 'MAIL_FROM']);
  const input = parseInput(firstRunSchema, {
    name: values.name,
    accreditationNo: values['accreditation-no'],
    adminName: values['admin-name'],
    adminEmail,
  });
  const admin = await setUpProvider(input, environment);
  assertAccountReady(admin);
  return `Provider ${admin.providerId} is ready. ${admin.email} was invited at ${admin.invitedAt}.`;
}

runFirstRun().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
