import { createApp } from '@server/app';
import { expect, test } from 'vitest';
import { fetchOperations, setUpRouteTestServer } from './routeClient';
import { PRIVATE_REQUESTS, ROUTE_REQUESTS } from './routeRequests';

const server = setUpRouteTestServer();

test('every documented route has a request in routeRequests.ts', async () => {
  expect(Object.keys(ROUTE_REQUESTS).sort()).toEqual(
    Object.keys(await fetchOperations(server)).sort()
  );
});

test('exactly the private routes are documented as needing a token', async () => {
  const operations = await fetchOperations(server);
  const securedRoutes = Object.keys(operations).filter((route) => operations[route].security);
  expect(securedRoutes.sort()).toEqual(Object.keys(PRIVATE_REQUESTS).sort());
});

test('only the document itself and the browser redirect are undocumented', () => {
  const undocumentedPaths = createApp(server.dependencies)
    .routes.filter(({ method }) => method !== 'ALL')
    .filter(
      ({ method, path }) => !(`${method} ${path.replace(/:(\w+)/g, '{$1}')}` in ROUTE_REQUESTS)
    )
    .map(({ path }) => path.split('/:')[0]);
  expect(new Set(undocumentedPaths)).toEqual(new Set(['/openapi.json', '/checkout-return']));
});
