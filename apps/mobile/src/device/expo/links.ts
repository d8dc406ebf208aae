import { addEventListener, clearInitialURL, getLinkingURL, openURL } from 'expo-linking';

import type { Links } from '../links';

export const expoLinks: Links = {
  subscribe(listener) {
    // The native module keeps the latest link until it is cleared.
    function deliverLink(url: string) {
      clearInitialURL();
      listener(url);
    }
    const pendingUrl = getLinkingURL();
    if (pendingUrl) deliverLink(pendingUrl);
    const subscription = addEventListener('url', ({ url }) => deliverLink(url));
    return () => subscription.remove();
  },

  open: openURL,
};
