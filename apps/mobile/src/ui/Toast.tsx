import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';

const TOAST_DURATION_MS = 4_000;

const ShowToastContext = createContext<(text: string) => void>(() => undefined);

/** Returns a function that briefly shows the result of an action. An error in a form belongs beside its field. */
export function useToast(): (text: string) => void {
  return use(ShowToastContext);
}

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + 62;
  const [toast, setToast] = useState<{ text: string }>();

  const showToast = useCallback((text: string) => {
    setToast({ text });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.position, { top }]}>
          <View style={styles.toast}>
            <Text variant="secondary" weight="medium" color="surface" align="center">
              {toast.text}
            </Text>
          </View>
        </View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
