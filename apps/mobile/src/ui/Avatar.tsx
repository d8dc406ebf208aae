import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { avatarColors } from './tokens';

/** Returns "MO" for a person named Maya Okafor, and "St" for a group named Stores. */
function getInitials(name: string, isGroup: boolean): string {
  const words = name.trim().split(/\s+/);
  const [first = '', second = ''] = [...(words[0] ?? '')];
  if (isGroup || words.length === 1) return first.toUpperCase() + second;
  return (first + ([...(words.at(-1) ?? '')][0] ?? '')).toUpperCase();
}

function getColor(name: string): string | undefined {
  const hash = [...name].reduce((sum, character) => (sum * 17 + (character.codePointAt(0) ?? 0)) % 9973, 0);
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({ name, size = 36, isGroup = false }: { name: string; size?: number; isGroup?: boolean }) {
  const shape = { width: size, height: size, borderRadius: size * 0.27, backgroundColor: getColor(name) };
  const font = { fontSize: size * 0.37, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text weight="semibold" color="onDark" allowFontScaling={false} style={font}>
        {getInitials(name, isGroup)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
