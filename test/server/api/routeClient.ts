import { setUpTestServer } from '@test/support/setUpTestServer';

/** Accepts every secret, so that no lockout stops a request before it reaches its handler. */
export function setUpRouteTestServer() {
  return setUpTestServer({
    overrideDependencies: ({ secretHasher }) => ({
      secretHasher: {
        ...secretHasher,
        hashSecret: async () => 'hash',
        verifySecret: async () => true,
      },
    }),
  });
}

/** The OpenAPI document's operations, keyed by `METHOD /path`. */
export async function fetchOperations(server) {
  const { paths } = (await server.api.get('/openapi.json')).body;
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ])
    )
  );
}

/** `request.rawBody` is sent as it is, instead of `request.body` as JSON. */
export async function sendRouteRequest(server, route, request, token?) {
  const { params, query, headers, body, rawBody = JSON.stringify(body) } = request;
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(params[name])
  );
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: rawBody,
  });
  const text = await response.text();
  return { status: response.status, text, errorCode: JSON.parse(text).error?.code };
}
