import { require as requireWithTsx } from 'tsx/cjs/api';
import type * as TestServerModule from './serverExports';

// The server uses `import.meta`, which Playwright's CommonJS transform does not support.
export const { startTestServer, seedDemoAccount, seedGeneratedLedger }: typeof TestServerModule =
  requireWithTsx('./serverExports', __filename);
