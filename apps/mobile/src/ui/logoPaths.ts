export const LOGO_TILE_COLOR = '#0B6E5C';

/** The mark on a 64-unit square: a speech bubble, then the four stripes of the awning. The app icons derive from it. */
export const LOGO_PATHS = [
  {
    outline:
      'M15 34.5q3.5 1.6 6.5-1.5 5.3 5.2 10.5 0 5.3 5.2 10.5 0 3 3.1 6.5 1.5V43a4 4 0 0 1-4 4H31l-9 7v-7h-3a4 4 0 0 1-4-4z',
    color: '#FFFFFF',
  },
  { outline: 'M15 13h8.5L21 27a5.5 5.5 0 0 1-11 0z', color: '#FFF6E3' },
  { outline: 'M23.5 13H32v14a5.5 5.5 0 0 1-11 0z', color: '#F5B84B' },
  { outline: 'M32 13h8.5L43 27a5.5 5.5 0 0 1-11 0z', color: '#FFF6E3' },
  { outline: 'M40.5 13H49l5 14a5.5 5.5 0 0 1-11 0z', color: '#F5B84B' },
];
