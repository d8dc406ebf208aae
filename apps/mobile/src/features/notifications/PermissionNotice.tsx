import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useDevice } from '../../device/DeviceContext';
import { Banner } from '../../ui/Banner';
import { usePermission } from './usePermission';

export function PermissionNotice() {
  const { notifications } = useDevice();
  const { permission, requestPermission } = usePermission();

  if (permission === 'askable') {
    return (
      <Banner
        isRounded
        tone="info"
        icon={Bell}
        text="Get notified about messages, directives and tasks."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission === 'blocked') {
    return (
      <Banner
        isRounded
        tone="warning"
        icon={BellOff}
        text="Notifications are off, so you may miss messages."
        action={{ label: 'Open settings', onPress: () => notifications.openSettings() }}
      />
    );
  }
  return null;
}
