import type { NetworkMonitor } from '../../src/platform/network';
import type { Platform } from '../../src/platform/Platform';
import type { Unsubscribe } from '../../src/platform/types';
import type { FakeDevice } from './FakeDevice';

export type RequestHandler = (request: Request) => Promise<Response>;

export function rejectRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

export class FakeNetwork implements NetworkMonitor {
  constructor(
    private readonly device: FakeDevice,
    private readonly handleRequest: RequestHandler,
  ) {}

  readonly fetch: Platform['fetch'] = (input, init) =>
    this.isOnline() ? this.handleRequest(new Request(input, init)) : rejectRequest();

  isOnline(): boolean {
    return this.device.state.isOnline;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.device.onChange('isOnline', listener);
  }
}
