import { setStringAsync } from 'expo-clipboard';

import { useToast } from '../../ui/Toast';

/** Returns a function that puts text on the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<void> {
  const showToast = useToast();
  return (text) => setStringAsync(text).then(() => showToast('Copied'));
}
