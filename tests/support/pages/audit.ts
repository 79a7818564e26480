import { pressButton } from '../formActions';
import { openTab } from '../renderApp';

export async function openIntegrityCheck() {
  await openTab('Audit');
  await pressButton(/Check the log/);
}

export async function runIntegrityCheck() {
  await openIntegrityCheck();
  await pressButton('Start the check');
}
