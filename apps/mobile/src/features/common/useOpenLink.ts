import { useDevice } from '../../device/DeviceContext';
import { useToast } from '../../ui/Toast';

/** Returns a function that opens a URL in another app, and says so when none can. */
export function useOpenLink(): (url: string) => void {
  const { links } = useDevice();
  const showToast = useToast();
  return (url) => void links.open(url).catch(() => showToast("That link couldn't be opened."));
}
