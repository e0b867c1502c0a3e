import { createRouter } from '../http/router';
import { deviceRoutes } from './routes/deviceRoutes';
import { passwordResetRoutes } from './routes/passwordResetRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { sessionRoutes } from './routes/sessionRoutes';
import { signInRoutes } from './routes/signInRoutes';

export const accountRoutes = createRouter()
  .route('/', signInRoutes)
  .route('/', passwordResetRoutes)
  .route('/', sessionRoutes)
  .route('/', profileRoutes)
  .route('/', deviceRoutes);
