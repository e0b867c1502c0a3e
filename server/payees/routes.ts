import { createRouter } from '../http/router';

export const payeeRoutes = createRouter();
