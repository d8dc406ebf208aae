import type { MediaPermission, MediaPermissions } from '@awning/mobile/src/device/mediaPermissions';

const STORAGE_KEY = 'refusedPermissions';

async function getStatus(permission: MediaPermission) {
  return localStorage.getItem(STORAGE_KEY)?.includes(permission) ? 'refused' : 'granted';
}

/** Grants everything except what `localStorage.refusedPermissions` names. "Open settings" grants those too. */
export const stubMediaPermissions: MediaPermissions = {
  getStatus,
  request: getStatus,
  async openSettings() {
    localStorage.removeItem(STORAGE_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
