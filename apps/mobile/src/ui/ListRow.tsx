import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Gives a title that is a sentence a second line. */
  hasLongTitle?: boolean;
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
  hasLongTitle,
  isEmphasized,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  const content = (
    <>
      {leading}
      <View style={[styles.body, hasLargeText && styles.wrappingBody]}>
        <View style={hasLargeText ? styles.wideText : styles.text}>
          <Text
            weight={isEmphasized ? 'bold' : 'medium'}
            color={titleColor}
            numberOfLines={hasLongTitle ? lineCount + 1 : lineCount}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color={isEmphasized ? 'text' : 'textMuted'} numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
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
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  text: { flex: 1 },
  // A trailing element that is wider than an icon button moves below the text.
  wrappingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
  wideText: { flexGrow: 1, flexBasis: '72%' },
});
