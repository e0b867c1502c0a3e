import { AxiosError, getAdapter } from 'axios';
import { apiClient } from '@/api/client';
import { reachabilityMonitor } from '@/services/connectivity/watchConnectivity';
import { switches } from './switches';

/** Makes the `isOffline` switch fail the app's requests, including those already in flight. */
export function connectOfflineSwitch(): void {
  const sendRequest = getAdapter('xhr');

  apiClient.defaults.adapter = (request) =>
    new Promise((resolve, reject) => {
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
      if (switches.getValue().isOffline) return reject(networkError);

      const unsubscribe = switches.subscribe(() => {
        if (switches.getValue().isOffline) reject(networkError);
      });
      sendRequest(request).then(resolve, reject).finally(unsubscribe);
    });

  switches.subscribe(reachabilityMonitor.reportNetworkChange);
}
