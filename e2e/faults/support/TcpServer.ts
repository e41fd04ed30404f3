import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

/** A listener on a free loopback port. */
export abstract class TcpServer {
  private readonly sockets = new Set<Socket>();
  private readonly listener = createServer(socket =>
    this.handleConnection(this.trackSocket(socket)),
  );

  get address(): string {
    return `127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  /** Listens while `callback` runs, then closes every socket. */
  async listenDuring(callback: (server: this) => Promise<void>): Promise<void> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    try {
      await callback(this);
    } finally {
      this.sockets.forEach(socket => socket.destroy());
      await once(this.listener.close(), 'close');
    }
  }

  protected abstract handleConnection(socket: Socket): void;

  /** Errors are ignored, because the tests kill the process at the other end. */
  protected trackSocket(socket: Socket): Socket {
    this.sockets.add(socket);
    return socket.setNoDelay().on('error', () => {});
  }
}
