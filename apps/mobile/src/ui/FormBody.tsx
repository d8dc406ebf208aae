import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';

interface FormBodyProps {
  children: ReactNode;
  /** A BottomBar, which stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling fields. The focused field stays visible above the keyboard and the footer. */
export function FormBody({ children, footer, scrollRef }: FormBodyProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // A footer clears the home indicator itself.
  const paddingBottom = spacing.xl + (footerHeight === 0 ? bottom : 0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + 40}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
