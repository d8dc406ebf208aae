import { useEffect, useRef } from 'react';

import { api } from '../../api/api.gen';
import { useDevice } from '../../device/DeviceContext';
import type { PushToken } from '../../device/notifications';
import { callEndpoint } from '../../sync/callEndpoint';
import { selectCatchUpCount } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';

/**
 * Registers the phone's token once for each launch, and again when it changes. It does so without the permission too:
 * that takes the token from a previous user of the phone, and a permission granted in the settings works at once.
 */
export function useTokenRegistration(): void {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const catchUpCount = useAppSelector(selectCatchUpCount);
  const registeredToken = useRef<string>(undefined);

  // Each catch-up shows that the server answers, so it is also the moment to repeat a failed attempt.
  useEffect(() => {
    if (catchUpCount === 0) return;
    function registerToken(pushToken: PushToken) {
      if (registeredToken.current === pushToken.token) return;
      registeredToken.current = pushToken.token;
      dispatch(callEndpoint(api.endpoints.registerPushToken, { pushTokenInput: pushToken })).catch(() => {
        registeredToken.current = undefined;
      });
    }
    // The app works the same on a phone that has no push service.
    notifications.getToken().then(registerToken, () => undefined);
    return notifications.subscribeToToken(registerToken);
  }, [catchUpCount, notifications, dispatch]);
}
