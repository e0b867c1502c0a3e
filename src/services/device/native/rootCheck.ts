import JailMonkey from 'jail-monkey';

import type { RootCheck } from '../types';

let isRooted: boolean | undefined;

export const rootCheck: RootCheck = {
  isRooted() {
    // On Android each call blocks the JavaScript thread while it scans the file system.
    isRooted ??= JailMonkey.isJailBroken();
    return isRooted;
  },
};
