import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { App } from '@/App';
import { type AppRuntime, createAppRuntime } from '@/services/appRuntime';
import { devConfig } from './config';
import { createBrowserDevice } from './device/createBrowserDevice';
import { deviceOutputs } from './device/outputs';
import { BrowserFrame } from './frame/BrowserFrame';
import { InactiveTabNotice } from './frame/InactiveTabNotice';
import { connectOfflineSwitch } from './offlineSwitch';
import { startSmsInbox } from './smsInbox';
import { restoreSwitches, updateSwitches } from './switches';
import { acquireTabOwnership, isInactiveTab } from './tabOwnership';

async function setUpBrowser(): Promise<AppRuntime> {
  restoreSwitches();
  connectOfflineSwitch();
  // The browser tests drive the stand-ins through this global.
  Object.assign(globalThis, { devControls: { updateSwitches, deviceOutputs } });
  if (devConfig.isSmsInboxEnabled) startSmsInbox();
  // Phone builds link the icon font natively.
  await Promise.all([loadAsync({ Ionicons: iconFont }), acquireTabOwnership()]);
  return createAppRuntime(createBrowserDevice(), devConfig.apiUrl);
}

function BrowserApp() {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    void setUpBrowser().then(setRuntime);
  }, []);

  return runtime && <App runtime={runtime} />;
}

export function BrowserRoot() {
  return <BrowserFrame>{isInactiveTab() ? <InactiveTabNotice /> : <BrowserApp />}</BrowserFrame>;
}
