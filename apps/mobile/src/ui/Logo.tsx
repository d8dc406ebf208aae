import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO_PATHS, LOGO_TILE_COLOR } from './logoPaths';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={LOGO_TILE_COLOR} />
      {LOGO_PATHS.map(({ outline, color }) => (
        <Path key={outline} d={outline} fill={color} />
      ))}
    </Svg>
  );
}
