import { StackActions, useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { NotificationData } from '../../device/notifications';
import { CloseSheetsContext } from '../../ui/sheets/SheetHost';
import type { RouteParams } from '../common/feature';
import { getTarget, isAboutRoute } from './target';

/** Opens the screen of a tapped notification, and hides the notifications about the screen that is open. */
export function useNotificationRouting(): void {
  const { notifications, lifecycle } = useDevice();
  const navigation = useNavigation<NavigationContainerRef<RouteParams>>();
  const closeSheets = useEffectEvent(use(CloseSheetsContext));

  useEffect(() => {
    const isAboutOpenScreen = (data: NotificationData) => isAboutRoute(data, navigation.getCurrentRoute());
    const dismissSeen = () => void Promise.allSettled([notifications.dismiss(isAboutOpenScreen)]);

    function openTarget(data: NotificationData) {
      const target = getTarget(data);
      if (!target) return;
      closeSheets();
      // Pushing keeps the screen below, with any form that is half filled in.
      if (isAboutOpenScreen(data)) navigation.setParams(target.params);
      else navigation.dispatch(StackActions.push(target.name, target.params));
    }

    const subscriptions = [
      navigation.addListener('state', dismissSeen),
      lifecycle.subscribe((isForeground) => isForeground && dismissSeen()),
      notifications.setForegroundFilter((data) => !isAboutOpenScreen(data)),
      notifications.subscribeToTaps(openTarget),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications, lifecycle, navigation]);
}
