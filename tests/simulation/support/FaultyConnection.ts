import { AppError } from '@/domain/common/errors';
import { REQUEST_TIMEOUT_MS } from '@/services/common/rejectAfterTimeout';
import { sleep } from './sleep';

const LATENCY_MS = 100;
const SLOW_RESPONSE_MS = 20_000;
const LATE_DELIVERY_MS = 45_000;

type Deliver = () => Promise<unknown>;

async function deliverWithLatency(deliver: Deliver, responseDelayMs = LATENCY_MS) {
  await sleep(LATENCY_MS);
  return deliver().finally(() => sleep(responseDelayMs));
}

function deliverLate(deliver: Deliver) {
  void Promise.allSettled([sleep(LATE_DELIVERY_MS).then(deliver)]);
}

async function rejectAfter(delayMs: number, code) {
  await sleep(delayMs);
  throw new AppError(code, `injected fault ${code}`);
}

const SENDER_BY_FAULT = {
  none: (deliver) => deliverWithLatency(deliver),
  requestDropped: () => rejectAfter(LATENCY_MS, 'common.network'),
  serverError: () => rejectAfter(LATENCY_MS, 'common.server'),
  unauthenticated: () => rejectAfter(2_000, 'common.unauthenticated'),
  slowResponse: (deliver) => deliverWithLatency(deliver, SLOW_RESPONSE_MS),
  async responseLost(deliver) {
    await Promise.allSettled([deliverWithLatency(deliver)]);
    return rejectAfter(0, 'common.network');
  },
  lateDuplicate(deliver) {
    deliverLate(deliver);
    return deliverWithLatency(deliver);
  },
  deliveryAfterTimeout(deliver) {
    deliverLate(deliver);
    return rejectAfter(REQUEST_TIMEOUT_MS, 'common.timeout');
  },
};

export type RequestFault = keyof typeof SENDER_BY_FAULT;
export const REQUEST_FAULTS = Object.keys(SENDER_BY_FAULT) as RequestFault[];

export class FaultyConnection {
  /** Each request takes the first one. */
  pendingFaults: RequestFault[] = [];

  /** deliver runs the request on the server. A fault calls it never, late or twice. */
  sendRequest(deliver: Deliver) {
    return SENDER_BY_FAULT[this.pendingFaults.shift() ?? 'none'](deliver);
  }
}
