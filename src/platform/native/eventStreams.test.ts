import { eventStreamClient } from './eventStreams';

let requests;

// The real library runs on top of this.
class FakeXmlHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  responseText = '';
  open = jest.fn();
  abort = jest.fn();
  setRequestHeader = jest.fn();

  send() {
    requests.push(this);
  }

  receiveText(text, { status = 200, readyState = FakeXmlHttpRequest.LOADING } = {}) {
    Object.assign(this, { status, readyState, responseText: this.responseText + text });
    this.onreadystatechange();
  }
}

function openStream() {
  const callbacks = { onEvent: jest.fn(), onClose: jest.fn() };
  const closeStream = eventStreamClient.open({
    url: 'https://api.example/stream',
    headers: { Authorization: 'Bearer secret' },
    eventNames: ['snapshot'],
    ...callbacks,
  });
  jest.runOnlyPendingTimers();
  return { ...callbacks, closeStream, request: requests[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
});

test('sends the headers', () => {
  expect(openStream().request.setRequestHeader).toHaveBeenCalledWith(
    'Authorization',
    'Bearer secret',
  );
});

test('delivers an event that arrives in two chunks', () => {
  const { request, onEvent } = openStream();

  request.receiveText('event: snapshot\ndata: {"revi');
  request.receiveText('sion":1}\n\n');

  expect(onEvent.mock.calls).toEqual([['snapshot', '{"revision":1}']]);
});

test('reports a stream that the server ended instead of reconnecting', () => {
  const { request, onClose } = openStream();

  request.receiveText('', { readyState: FakeXmlHttpRequest.DONE });
  jest.runAllTimers();

  expect(onClose.mock.calls).toEqual([[null]]);
  expect(requests).toHaveLength(1);
});

test('reports the status of a refused request once', () => {
  const { request, onClose } = openStream();

  request.receiveText('{}', { status: 404, readyState: FakeXmlHttpRequest.DONE });
  jest.runAllTimers();

  expect(onClose.mock.calls).toEqual([[404]]);
});

test('reports no status for a connection that breaks after its headers', () => {
  const { request, onClose } = openStream();

  request.receiveText(':\n\n');
  request.onerror();

  expect(onClose.mock.calls).toEqual([[null]]);
});

test('aborts the request without onClose when the caller closes the stream', () => {
  const { request, onClose, closeStream } = openStream();

  closeStream();

  expect(request.abort).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('ends a stream whose retained response exceeds the limit', () => {
  const { request, onClose } = openStream();

  request.receiveText(`event: snapshot\ndata: ${'x'.repeat(1_000_001)}\n\n`.repeat(2));

  expect(onClose.mock.calls).toEqual([[null]]);
});
