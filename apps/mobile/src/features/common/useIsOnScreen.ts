import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';

/** Whether the calling screen is focused while the app is in the foreground. Only then may a marker advance. */
export function useIsOnScreen(): boolean {
  const { lifecycle } = useDevice();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);
  return useIsFocused() && isForeground;
}
