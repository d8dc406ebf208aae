import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over the back button of Android while `isEnabled`. The handler that was enabled last wins. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
