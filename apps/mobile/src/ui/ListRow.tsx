import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Bolds an unread row. */
  isEmphasized?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The row of every list. It is pressable when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  isEmphasized,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text weight={isEmphasized ? 'bold' : 'medium'} color={titleColor} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={isEmphasized ? 'text' : 'textMuted'} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
