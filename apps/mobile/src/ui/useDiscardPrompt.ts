import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useSheets } from './sheets/useSheets';

/**
 * Asks before the user leaves a screen with edits that no draft keeps.
 * Call the returned function after saving, before navigating away.
 */
export function useDiscardPrompt(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const isSaved = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirm({
      title: 'Discard your changes?',
      text: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isSaved.current = true;
  }, []);
}
