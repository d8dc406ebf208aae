import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAppNavigation } from './feature';

/** The header action of a form that keeps a draft. After a confirmation it leaves the form and calls `onDiscard`. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const { confirm } = useSheets();
  const navigation = useAppNavigation();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      text: 'What you entered here will be deleted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    onDiscard();
  }

  return <IconButton icon={Trash} color="textMuted" label="Discard draft" onPress={() => void confirmDiscard()} />;
}
