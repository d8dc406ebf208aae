import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useColors } from './theme';
import type { ColorName } from './tokens';

export type { LucideIcon };

interface IconProps {
  /** Import each icon by its own path, such as `lucide-react-native/icons/send`: the index adds megabytes. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Memoized, because a glyph is a tree of SVG components. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  return <Glyph size={size} color={useColors()[color]} style={NO_SHRINK} aria-hidden />;
});

const NO_SHRINK = { flexShrink: 0 };
