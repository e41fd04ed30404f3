import type { EventStreamClient, EventStreamRequest } from '../../src/platform/eventStreams';
import type { Unsubscribe } from '../../src/platform/types';
import type { FakeNetwork } from './FakeNetwork';

function getFieldValues(eventText: string, fieldName: string): string[] {
  const prefix = `${fieldName}:`;
  return eventText
    .split('\n')
    .filter(line => line.startsWith(prefix))
    .map(line => line.slice(prefix.length).trimStart());
}

/** Reads SSE from the body of a fetch response, which browsers and Node can stream. */
export class FakeEventStreamClient implements EventStreamClient {
  constructor(private readonly network: FakeNetwork) {}

  open(request: EventStreamRequest): Unsubscribe {
    const controller = new AbortController();
    const unsubscribeFromNetwork = this.network.onChange(isOnline => {
      if (!isOnline) {
        reportClose(null);
      }
    });

    function closeStream(): void {
      unsubscribeFromNetwork();
      controller.abort();
    }

    function reportClose(httpStatus: number | null): void {
      if (!controller.signal.aborted) {
        closeStream();
        request.onClose(httpStatus);
      }
    }

    this.readStream(request, controller.signal).then(reportClose, () => reportClose(null));
    return closeStream;
  }

  /** Resolves with the status of a refused request, or with null at the end of the stream. */
  private async readStream(
    request: EventStreamRequest,
    signal: AbortSignal,
  ): Promise<number | null> {
    const headers = { Accept: 'text/event-stream', ...request.headers };
    const response = await this.network.fetch(request.url, { headers, signal });
    if (!response.ok || response.body === null) {
      return response.status;
    }

    const reader = response.body.pipeThrough(new TextDecoderStream(), { signal }).getReader();
    let incompleteText = '';
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      const eventTexts = (incompleteText + chunk.value).split('\n\n');
      incompleteText = eventTexts.pop() ?? '';
      for (const eventText of eventTexts) {
        const [eventName = 'message'] = getFieldValues(eventText, 'event');
        if (!signal.aborted && request.eventNames.includes(eventName)) {
          request.onEvent(eventName, getFieldValues(eventText, 'data').join('\n'));
        }
      }
    }
    return null;
  }
}
