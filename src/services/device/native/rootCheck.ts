import JailMonkey from 'jail-monkey';

import type { RootCheck } from '../types';

let isRooted: boolean | undefined;

// On iOS jail-monkey 3.0.0 does not adopt `RCTTurboModule`, so the result is its exported constant.
// Check this on an upgrade: its native method returns a `BOOL` where codegen expects an object.
export const rootCheck: RootCheck = {
  isRooted() {
    // On Android each call blocks the JavaScript thread while it scans the file system.
    isRooted ??= JailMonkey.isJailBroken();
    return isRooted;
  },
};
