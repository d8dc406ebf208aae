import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { NotificationPermission } from '../../device/notifications';
import type { Device } from '../../device/types';
import { useAppSelector } from '../../sync/hooks';
import { selectOutboxItems } from '../../sync/outboxSlice';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

async function showPrompt({ notifications, storage }: Device): Promise<NotificationPermission> {
  await storage.setItem(HAS_PROMPTED_KEY, 'true');
  return notifications.requestPermission();
}

async function showFirstPrompt(device: Device): Promise<void> {
  if (await device.storage.getItem(HAS_PROMPTED_KEY)) return;
  if ((await device.notifications.getPermission()) === 'askable') await showPrompt(device);
}

/** Asks once, when the member has just sent something and so expects an answer. */
export function usePromptAfterFirstSend(): void {
  const device = useDevice();
  const isSending = useAppSelector((state) => selectOutboxItems(state).length > 0);
  useEffect(() => {
    // After a failure the notice on Home still offers the prompt.
    if (isSending) void Promise.allSettled([showFirstPrompt(device)]);
  }, [isSending, device]);
}

/** The permission, read again whenever the screen or the app comes back. It is undefined until known. */
export function usePermission() {
  const device = useDevice();
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => void Promise.allSettled([device.notifications.getPermission().then(setPermission)]);
      readPermission();
      return device.lifecycle.subscribe((isForeground) => isForeground && readPermission());
    }, [device]),
  );

  return { permission, requestPermission: async () => setPermission(await showPrompt(device)) };
}
