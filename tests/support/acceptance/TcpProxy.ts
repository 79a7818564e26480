import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/ports';

/**
 * - `unreachable`: connections are reset.
 * - `stalled`: connections stay open and no request arrives, as on a weak signal.
 * - `responsesLost`: requests arrive, and the connection is reset in place of the response.
 */
export type ProxyMode = 'open' | 'unreachable' | 'stalled' | 'responsesLost';

/** Forwards a loopback port to another, so that a test can break real connections. */
export class TcpProxy {
  /** Bytes forwarded from clients to the target. */
  sentByteCount = 0;
  private mode: ProxyMode = 'open';
  private dropAtByteCount = Infinity;
  private readonly clientSockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forward(socket));

  constructor(private readonly targetPort: number) {}

  get port() {
    return (this.server.address() as AddressInfo).port;
  }

  async start() {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
  }

  stop() {
    this.server.close();
    this.dropConnections();
  }

  setMode(mode: ProxyMode) {
    this.mode = mode;
    this.dropConnections();
  }

  dropConnections() {
    this.clientSockets.forEach((socket) => socket.destroy());
  }

  /** Drops the open connections once, when byteCount more bytes have been sent. */
  dropAfterBytes(byteCount: number) {
    this.dropAtByteCount = this.sentByteCount + byteCount;
  }

  private forward(clientSocket: Socket) {
    if (this.mode === 'unreachable') {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect({ port: this.targetPort, host: LOOPBACK_HOST, noDelay: true });
    this.clientSockets.add(clientSocket);

    clientSocket.on('data', (chunk) => {
      if (this.mode === 'stalled') return;
      this.sentByteCount += chunk.length;
      if (this.sentByteCount < this.dropAtByteCount) {
        targetSocket.write(chunk);
      } else {
        this.dropAtByteCount = Infinity;
        this.dropConnections();
      }
    });
    targetSocket.on('data', (chunk) =>
      this.mode === 'responsesLost' ? clientSocket.destroy() : clientSocket.write(chunk),
    );

    clientSocket.on('error', () => targetSocket.destroy());
    targetSocket.on('error', () => clientSocket.destroy());
    targetSocket.on('close', () => clientSocket.end());
    clientSocket.on('close', () => {
      this.clientSockets.delete(clientSocket);
      targetSocket.destroy();
    });
  }
}
