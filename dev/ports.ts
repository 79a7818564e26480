import { FIREBASE_REGION } from '@/domain/common/region';

/** The `demo-` prefix tells the Firebase CLI and SDKs that no cloud project exists. */
export const PROJECT_ID = 'demo-khono';
export const LOOPBACK_HOST = '127.0.0.1';

/** Test runs add this to the offset, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 50;

const BASE_PORTS = {
  metro: 8081,
  auth: 21000,
  firestore: 21001,
  functions: 21002,
  firestoreWebSocket: 21003,
  hub: 21004,
  logging: 21005,
  eventarc: 21006,
  tasks: 21007,
  smtp: 21008,
  mailbox: 21009,
};

export type ServerName = keyof typeof BASE_PORTS;

/** Reads KHONO_PORT_OFFSET. Give each checkout on a machine its own multiple of 100. */
export function getPortOffset(): number {
  const portOffset = Number(process.env.KHONO_PORT_OFFSET ?? 0);
  if (!Number.isInteger(portOffset) || portOffset < 0) {
    throw new Error(
      `KHONO_PORT_OFFSET must be a non-negative integer, got "${process.env.KHONO_PORT_OFFSET}"`,
    );
  }
  return portOffset;
}

export function getPort(serverName: ServerName, portOffset = getPortOffset()): number {
  return BASE_PORTS[serverName] + portOffset;
}

/** Returns `host:port` of a local server. */
export function getAddress(serverName: ServerName): string {
  return `${LOOPBACK_HOST}:${getPort(serverName)}`;
}

export function getFunctionsBaseUrl(host = LOOPBACK_HOST, port = getPort('functions')): string {
  return `http://${host}:${port}/${PROJECT_ID}/${FIREBASE_REGION}`;
}
