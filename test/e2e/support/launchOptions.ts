import { findChromium } from './findChromium';

const DISABLED_CHROMIUM_FEATURES = [
  // Even headless, each new context renders these address bar pages: about 1 s of CPU per test.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright's own defaults, repeated because Chromium reads only the last `--disable-features`.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
  };
}
