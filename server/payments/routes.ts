import { createRouter } from '../http/router';

export const paymentRoutes = createRouter();
