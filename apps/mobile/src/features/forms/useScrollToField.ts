import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '../../ui/tokens';

/** Scrolls a FormBody to a field that may have no text input to focus. */
export function useScrollToField() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsets = useRef(new Map<string, number>());
  return {
    scrollRef,
    /** Call it from the `onLayout` of a field. */
    recordOffset: (key: string, event: LayoutChangeEvent) => void offsets.current.set(key, event.nativeEvent.layout.y),
    /** Takes the keys of nested views, outermost first. */
    scrollToField: (...keys: string[]) => {
      const y = keys.reduce((sum, key) => sum + (offsets.current.get(key) ?? 0), -spacing.lg);
      scrollRef.current?.scrollTo({ y: Math.max(y, 0) });
    },
  };
}
