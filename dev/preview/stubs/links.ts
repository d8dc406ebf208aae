import type { Links } from '@awning/mobile/src/device/links';

/** Takes the link that opened the app from the page's `link` parameter, as in `/?link=awning://join/ABCD2345`. */
export const stubLinks: Links = {
  subscribe(listener) {
    const url = new URLSearchParams(location.search).get('link');
    if (url) {
      history.replaceState(null, '', location.pathname);
      listener(url);
    }
    return () => undefined;
  },
  open: async (url) => window.open(url),
};
