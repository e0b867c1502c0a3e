type RequestHeaders = Record<string, string>;

/** An HTTP client that resolves with every status, so that tests can assert rejections. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders
  ) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const responseBody = await (isJson ? response.json() : response.text());
    return {
      status: response.status,
      headers: response.headers,
      body: responseBody,
      errorCode: responseBody.error?.code,
    };
  }

  return {
    sendRequest,
    get: (path: string, headers?: RequestHeaders) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['get']>>;

/** Returns the body of a 200 response and throws on any other status. */
export async function getSuccessBody(request: Promise<ApiResponse>) {
  const { status, body } = await request;
  if (status !== 200)
    throw new Error(`Expected status 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
