import { createRouter } from '../http/router';

export const ledgerRoutes = createRouter();
