import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@domain/duration';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** Longer than the 60 s after which common proxies drop an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
/** Longer than a provider timeout, so that a payment in progress finishes. */
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

export interface ListenOptions {
  /** Every interface if omitted. */
  host?: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
}

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: Pick<Hono, 'fetch'>,
  { host, port, tls }: ListenOptions
): Promise<HttpServer> {
  const handleRequest = getRequestListener(async (request, bindings) => {
    const response = await app.fetch(request, bindings);
    // Otherwise a client could keep sending requests on its connection throughout the shutdown.
    if (!server.listening) bindings.outgoing.setHeader('Connection', 'close');
    return response;
  });
  const server: http.Server = tls
    ? https.createServer(tls, handleRequest)
    : http.createServer(handleRequest);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // The wait itself times out: `closeAllConnections` omits sockets in a TLS handshake.
      const signal = AbortSignal.timeout(SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close', { signal }).catch(() => server.closeAllConnections());
    },
  };
}
