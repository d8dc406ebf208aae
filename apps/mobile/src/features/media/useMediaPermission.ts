import { useEffect, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { MediaPermission, MediaPermissionStatus } from '../../device/mediaPermissions';

/** Tracks a permission, also across a visit to the phone's settings. */
export function useMediaPermission(permission: MediaPermission) {
  const { mediaPermissions, lifecycle } = useDevice();
  const [status, setStatus] = useState<MediaPermissionStatus>();

  useEffect(() => {
    const refreshStatus = () => void mediaPermissions.getStatus(permission).then(setStatus);
    refreshStatus();
    return lifecycle.subscribe((isForeground) => isForeground && refreshStatus());
  }, [mediaPermissions, lifecycle, permission]);

  /** Shows the system's prompt when needed, and resolves to whether the permission is granted. */
  async function requestPermission(): Promise<boolean> {
    const currentStatus = await mediaPermissions.getStatus(permission);
    const newStatus = currentStatus === 'askable' ? await mediaPermissions.request(permission) : currentStatus;
    setStatus(newStatus);
    return newStatus === 'granted';
  }

  return { isGranted: status === 'granted', isRefused: status === 'refused', requestPermission };
}
