import { DiscardDraftButton } from '../../common/DiscardDraftButton';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { useDirectoryQuery } from '../../org/directory';
import { ComposerForm } from './ComposerForm';
import { hasContent, useBroadcastDraft } from './draft';

export function ComposeBroadcastScreen() {
  const directoryQuery = useDirectoryQuery();
  const { draft, clearDraft } = useBroadcastDraft();
  const isStarted = hasContent(draft);

  return (
    <MemberScreen
      title="New broadcast"
      subtitle={isStarted ? 'Draft saved' : undefined}
      actions={isStarted && <DiscardDraftButton onDiscard={clearDraft} />}
    >
      <QueryBoundary query={directoryQuery}>{() => <ComposerForm />}</QueryBoundary>
    </MemberScreen>
  );
}
