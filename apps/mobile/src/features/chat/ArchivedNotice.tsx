import Archive from 'lucide-react-native/icons/archive';

import { Button } from '../../ui/Button';
import { ComposerNotice } from '../../ui/ComposerNotice';
import type { TopicSummary } from '../workspaces/lookups';
import { useTopicActions } from '../workspaces/useTopicActions';

/** Takes the position of the composer in an archived topic. */
export function ArchivedNotice({ topic }: { topic: TopicSummary }) {
  const { canChange, setArchived } = useTopicActions();
  return (
    <ComposerNotice icon={Archive} text="This topic is archived. You can read it, but not post.">
      {canChange(topic) && (
        <Button label="Restore topic" isBusy={setArchived.isBusy} onPress={() => setArchived.run(topic.id, false)} />
      )}
    </ComposerNotice>
  );
}
