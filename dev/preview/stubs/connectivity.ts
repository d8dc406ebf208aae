import type { Connectivity } from '@awning/mobile/src/device/connectivity';

export const stubConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
