import { useDevice } from '../../device/DeviceContext';
import { useSheets } from '../../ui/sheets/useSheets';

const PROMPTS = {
  camera: { title: 'Camera access is off', text: 'Allow Awning to use the camera to take photos and videos.' },
  microphone: { title: 'Microphone access is off', text: 'Allow Awning to use the microphone to record voice notes.' },
  library: { title: 'Saving to photos is off', text: 'Allow Awning to add to your photos to save this on your phone.' },
};

/** Returns a function that explains a refused permission and offers the phone's settings. */
export function useSettingsPrompt() {
  const { mediaPermissions } = useDevice();
  const { confirm } = useSheets();
  return async (permission: keyof typeof PROMPTS) => {
    if (await confirm({ ...PROMPTS[permission], confirmLabel: 'Open settings', cancelLabel: 'Not now' }))
      await mediaPermissions.openSettings();
  };
}
