import EventSource from 'react-native-sse';
import type { EventStreamClient } from '../eventStreams';

/** The library retains the whole response, so a stream is ended after this many characters. */
const MAX_RECEIVED_LENGTH = 2_000_000;

/**
 * When the server ends a stream, the library emits no event and calls `open` again. This subclass
 * closes instead, so that the caller reconnects with its own backoff.
 */
class SingleConnectionEventSource extends EventSource<string> {
  private hasOpened = false;

  override open(): void {
    if (this.hasOpened) {
      this.close();
    } else {
      this.hasOpened = true;
      super.open();
    }
  }
}

export const eventStreamClient: EventStreamClient = {
  open({ url, headers, eventNames, onEvent, onClose }) {
    const source = new SingleConnectionEventSource(url, {
      headers,
      timeoutBeforeConnection: 0,
      pollingInterval: 1,
      lineEndingCharacter: '\n',
    });
    let isClosed = false;
    let receivedLength = 0;

    function closeStream(): void {
      isClosed = true;
      source.close();
    }

    function reportClose(httpStatus: number | null): void {
      if (!isClosed) {
        closeStream();
        onClose(httpStatus);
      }
    }

    for (const eventName of eventNames) {
      source.addEventListener(eventName, ({ data }) => {
        if (isClosed || data === null) {
          return;
        }
        onEvent(eventName, data);
        receivedLength += data.length;
        if (receivedLength > MAX_RECEIVED_LENGTH) {
          reportClose(null);
        }
      });
    }
    source.addEventListener('close', () => reportClose(null));
    source.addEventListener('error', event => {
      // A connection that breaks after its headers reports status 200.
      reportClose(event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : null);
    });
    return closeStream;
  },
};
