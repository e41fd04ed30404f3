import { connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { TcpServer } from './TcpServer';

/** Gives a phone one URL for several replicas. Each new connection goes to `upstreamPort`. */
export class ReverseProxy extends TcpServer {
  upstreamPort: number;

  constructor(upstreamPort: number) {
    super();
    this.upstreamPort = upstreamPort;
  }

  get url(): string {
    return `http://${this.address}`;
  }

  protected handleConnection(client: Socket): void {
    const upstream = this.trackSocket(connect(this.upstreamPort, '127.0.0.1'));
    pipeline(client, upstream, client, () => client.destroy());
  }
}
