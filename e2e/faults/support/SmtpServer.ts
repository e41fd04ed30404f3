import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { TcpServer } from './TcpServer';

/** Accepts every mail, and records its recipient. */
export class SmtpServer extends TcpServer {
  readonly recipients: string[] = [];

  get url(): string {
    return `smtp://${this.address}`;
  }

  protected handleConnection(socket: Socket): void {
    let recipient = '';
    let isReadingData = false;
    const lines = createInterface({ input: socket, crlfDelay: Infinity });
    lines.on('error', () => lines.close());

    socket.write('220 localhost\r\n');
    lines.on('line', line => {
      if (!isReadingData) {
        recipient = /^RCPT TO:<(.*)>/.exec(line)?.[1] ?? recipient;
        isReadingData = line === 'DATA';
        socket.write(isReadingData ? '354 Continue\r\n' : '250 OK\r\n');
      } else if (line === '.') {
        isReadingData = false;
        this.recipients.push(recipient);
        socket.write('250 OK\r\n');
      }
    });
  }
}
