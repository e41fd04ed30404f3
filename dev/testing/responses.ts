import { createHash } from 'node:crypto';

export function createProblemResponse(
  status: number,
  code: string,
  headers: HeadersInit = {},
): Response {
  return Response.json(
    { type: 'about:blank', title: code, status, code, detail: code },
    { status, headers },
  );
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

/** What a captive portal or a failing proxy answers. */
export function createHtmlResponse(status = 200): Response {
  return new Response('<html>Bad gateway</html>', {
    status,
    headers: { 'Content-Type': 'text/html' },
  });
}

/** Answers 304 when the request holds the ETag of `versionedContent`. */
export function createConditionalResponse(
  request: Request,
  body: unknown,
  versionedContent = body,
): Response {
  const hash = createHash('sha1').update(JSON.stringify(versionedContent)).digest('hex');
  const headers = { ETag: `"${hash}"` };
  return request.headers.get('If-None-Match') === headers.ETag
    ? new Response(null, { status: 304, headers })
    : Response.json(body, { headers });
}

/** The server's end of an SSE connection. */
export class FakeEventStream {
  readonly response: Response;
  isOpen = true;
  private controller!: ReadableStreamDefaultController<Uint8Array>;

  constructor(request: Request) {
    const body = new ReadableStream<Uint8Array>({
      start: controller => {
        this.controller = controller;
      },
    });
    this.response = new Response(body);
    request.signal.addEventListener('abort', () => {
      this.isOpen = false;
    });
  }

  sendEvent(name: string, data: unknown): void {
    if (this.isOpen) {
      this.controller.enqueue(
        new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`),
      );
    }
  }

  close(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.controller.close();
    }
  }
}
