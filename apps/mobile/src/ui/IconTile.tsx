import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { useColors } from './theme';
import { tones, type Tone } from './tokens';

export function IconTile({ icon, tone = 'primary', size = 44 }: { icon: LucideIcon; tone?: Tone; size?: number }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: Math.min(size * 0.27, 16),
    backgroundColor: useColors()[tones[tone].surface],
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
