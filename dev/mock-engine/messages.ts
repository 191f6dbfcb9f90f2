export interface MockRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface MockResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
  /** `dropped` closes the connection without a response. `stalled` never completes the body. */
  delivery?: 'dropped' | 'stalled';
}

/** A string or Buffer `body` is sent unchanged. Any other value is encoded as JSON. */
export function createResponse(
  body: unknown,
  { status = 200, headers }: Partial<Pick<MockResponse, 'status' | 'headers'>> = {},
): MockResponse {
  return {
    status,
    headers: headers ?? { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' },
    body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
  };
}
