import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '../../../ui/IconButton';
import { useSheets } from '../../../ui/sheets/useSheets';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { useDirectoryQuery } from '../../org/directory';
import { ComposerForm } from './ComposerForm';
import { hasContent, useBroadcastDraft } from './draft';

export function ComposeBroadcastScreen({ navigation }: ScreenProps<'ComposeBroadcast'>) {
  const { confirm } = useSheets();
  const directoryQuery = useDirectoryQuery();
  const { draft, clearDraft } = useBroadcastDraft();
  const isStarted = hasContent(draft);

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      text: 'Its text and attachments will be deleted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    clearDraft();
  }

  return (
    <MemberScreen
      title="New broadcast"
      subtitle={isStarted ? 'Draft saved' : undefined}
      actions={isStarted && <IconButton icon={Trash} color="textMuted" label="Discard draft" onPress={discardDraft} />}
    >
      <QueryBoundary query={directoryQuery}>{() => <ComposerForm />}</QueryBoundary>
    </MemberScreen>
  );
}
