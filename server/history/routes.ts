import { createRouter } from '../http/router';

export const historyRoutes = createRouter();
