import { createProblemResponse } from './responses';

/** Returning undefined passes the request to the route that was added before. */
type RouteHandler = (
  request: Request,
  params: Record<string, string>,
) => Response | undefined | Promise<Response | undefined>;

interface Route {
  method: string;
  pattern: RegExp;
  handler: RouteHandler;
}

/** `{name}` matches one path segment, and `*` anything. */
function compilePath(path: string): RegExp {
  return new RegExp(`^${path.replaceAll('*', '.*').replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}

export class FakeRouter {
  /** Every request received, oldest first. */
  readonly requests: Request[] = [];
  /** While false, every request fails with a network error. */
  isReachable = true;
  private routes: Route[] = [];

  /** The newest matching route answers first. Returns the function that removes it. */
  addRoute(method: string, path: string, handler: RouteHandler): () => void {
    const route = { method, pattern: compilePath(path), handler };
    this.routes = [route, ...this.routes];
    return () => {
      this.routes = this.routes.filter(other => other !== route);
    };
  }

  /** Delays matching requests until the returned function is called. */
  delayRequests(method: string, path: string): () => void {
    let release: (value: undefined) => void;
    const released = new Promise<undefined>(resolve => (release = resolve));
    const removeRoute = this.addRoute(method, path, () => released);
    return () => {
      removeRoute();
      release(undefined);
    };
  }

  /** Delays one matching request, so that a later one can overtake it. */
  delayNextRequest(method: string, path: string): () => void {
    let release: (value: undefined) => void;
    const removeRoute = this.addRoute(method, path, () => {
      removeRoute();
      return new Promise<undefined>(resolve => (release = resolve));
    });
    return () => release(undefined);
  }

  getRequests(method: string, path: string): Request[] {
    const pattern = compilePath(path);
    return this.requests.filter(
      request => request.method === method && pattern.test(new URL(request.url).pathname),
    );
  }

  readonly handleRequest = (request: Request): Promise<Response> => {
    if (!this.isReachable) {
      return Promise.reject(new TypeError('Network request failed'));
    }
    this.requests.push(request);
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      this.routeRequest(request).then(resolve, reject);
    });
  };

  private async routeRequest(request: Request): Promise<Response> {
    for (const { method, pattern, handler } of this.routes) {
      const match = method === request.method && pattern.exec(new URL(request.url).pathname);
      const response = match && (await handler(request, { ...match.groups }));
      if (response) {
        return response;
      }
    }
    return createProblemResponse(404, 'notFound');
  }
}
