import { connect, type Socket } from 'node:net';

import { TcpServer } from './TcpServer';

const DEFAULT_POSTGRES_PORT = 5432;
/** A message of PostgreSQL is a type byte, then a length that counts its own 4 bytes. */
const MESSAGE_HEADER_LENGTH = 5;
const NOTIFY_MESSAGE_TYPE = 'A'.charCodeAt(0);

/**
 * `reset` closes every connection, as a stopped PostgreSQL does. `dropTraffic` closes none, as a
 * firewall does: neither end is told, and those connections stay silent after the mode has ended.
 */
export type ProxyMode = 'forward' | 'dropNotify' | 'reset' | 'dropTraffic';

/** A loopback proxy between one replica and the test's PostgreSQL. */
export class DatabaseProxy extends TcpServer {
  droppedNotifyCount = 0;
  private readonly targetUrl: URL;
  private mode: ProxyMode = 'forward';
  private readonly forwardedClients = new Set<Socket>();

  constructor(databaseUrl: string) {
    super();
    this.targetUrl = new URL(databaseUrl);
  }

  get databaseUrl(): string {
    const url = new URL(this.targetUrl);
    url.host = this.address;
    url.searchParams.set('sslmode', 'disable');
    return url.toString();
  }

  setMode(mode: ProxyMode): void {
    this.mode = mode;
    this.forwardedClients.forEach(client => this.applyMode(client));
  }

  protected handleConnection(client: Socket): void {
    this.forwardedClients.add(client);
    this.applyMode(client);
    const isForwarded = () => this.forwardedClients.has(client);
    if (!isForwarded()) {
      return;
    }

    const { hostname, port } = this.targetUrl;
    const database = this.trackSocket(connect(Number(port || DEFAULT_POSTGRES_PORT), hostname));
    client.on('data', data => isForwarded() && database.write(data));
    readMessages(database, message => isForwarded() && this.forwardMessage(message, client));
    client.on('close', () => isForwarded() && database.end());
    database.on('close', () => isForwarded() && client.end());
  }

  private applyMode(client: Socket): void {
    if (this.mode === 'dropTraffic') {
      this.forwardedClients.delete(client);
    } else if (this.mode === 'reset' && client.writable) {
      client.resetAndDestroy();
    }
  }

  private forwardMessage(message: Buffer, client: Socket): void {
    if (this.mode === 'dropNotify' && message[0] === NOTIFY_MESSAGE_TYPE) {
      this.droppedNotifyCount += 1;
    } else {
      client.write(message);
    }
  }
}

function readMessages(database: Socket, handleMessage: (message: Buffer) => void): void {
  let buffer = Buffer.alloc(0);
  database.on('data', data => {
    buffer = Buffer.concat([buffer, data]);
    while (buffer.length >= MESSAGE_HEADER_LENGTH && buffer.length > buffer.readUInt32BE(1)) {
      const messageLength = 1 + buffer.readUInt32BE(1);
      handleMessage(buffer.subarray(0, messageLength));
      buffer = buffer.subarray(messageLength);
    }
  });
}
