import { execFileSync } from 'node:child_process';
import path from 'node:path';

const DEV_ROOT = path.resolve(__dirname, '../../../dev');
export const EXPORT_DIRECTORY = path.join(DEV_ROOT, 'dist');

/**
 * Playwright's global setup. `WEB_EXPORT=reuse` keeps the last export, and
 * `WEB_EXPORT=development` builds a slower one that includes React's warnings.
 */
export default function exportApp(): void {
  const { WEB_EXPORT } = process.env;
  if (WEB_EXPORT === 'reuse') return;

  const modeFlags = WEB_EXPORT === 'development' ? ['--dev', '--no-minify'] : [];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', ...modeFlags],
    {
      cwd: DEV_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    }
  );
}
