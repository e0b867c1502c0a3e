import { secureHeaders } from 'hono/secure-headers';
import { accountRoutes } from './accounts/routes';
import { catalogRoutes } from './catalog/routes';
import { changeRoutes } from './changes/routes';
import type { ServerDependencies } from './dependencies';
import { historyRoutes } from './history/routes';
import { handleError, RequestError, sendError } from './http/errors';
import { healthRoutes } from './http/healthRoutes';
import { limitBodySize } from './http/limitBodySize';
import { logRequest } from './http/requestLog';
import { createRouter } from './http/router';
import { ledgerRoutes } from './ledger/routes';
import { notificationRoutes } from './notifications/routes';
import { payeeRoutes } from './payees/routes';
import { paymentRoutes } from './payments/routes';
import { supportRoutes } from './support/routes';

/** The headers left out apply only to pages, plug-ins and downloads, and the API serves only JSON. */
const setSecurityHeaders = secureHeaders({
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function createApp(dependencies: ServerDependencies) {
  const app = createRouter();

  app.use((context, next) => {
    context.set('dependencies', dependencies);
    context.header('Cache-Control', 'no-store');
    return next();
  });
  app.use(logRequest, setSecurityHeaders, limitBodySize);

  app.route('/', healthRoutes);
  app.route('/', accountRoutes);
  app.route('/', ledgerRoutes);
  app.route('/', catalogRoutes);
  app.route('/', paymentRoutes);
  app.route('/', historyRoutes);
  app.route('/', payeeRoutes);
  app.route('/', notificationRoutes);
  app.route('/', changeRoutes);
  app.route('/', supportRoutes);

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Doel Khata', version: '1' } });

  app.notFound((context) => sendError(context, new RequestError('not_found', 'Unknown route')));
  app.onError(handleError);
  return app;
}
