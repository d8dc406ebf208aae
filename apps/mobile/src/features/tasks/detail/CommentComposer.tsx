import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../../sync/hooks';
import { BottomBar } from '../../../ui/BottomBar';
import { ComposerInput } from '../../../ui/ComposerInput';
import { ErrorText } from '../../../ui/Field';
import { triggerHaptic } from '../../../ui/haptics';
import { IconButton } from '../../../ui/IconButton';
import { MAX_BODY_LENGTH, validateText } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useAction } from '../../common/useAction';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { AttachmentStrip } from '../../media/AttachmentStrip';
import { useAttachmentPicker } from '../../media/useAttachmentPicker';
import { enqueueTaskWrite } from '../outboxOperations';
import { useCommentDraft } from './useCommentDraft';

interface CommentComposerProps {
  task: { id: string; title: string };
  /** Why the task takes no more comments. A comment that was being written stays, for copying. */
  closedReason?: string;
  onSent?: () => void;
}

export function CommentComposer({ task, closedReason, onSent }: CommentComposerProps) {
  const dispatch = useAppDispatch();
  const { draft, hasContent, updateDraft, clearDraft } = useCommentDraft(task.id);
  const picker = useAttachmentPicker({
    accepts: 'photos',
    maxCount: MAX_ATTACHMENT_COUNT - draft.photos.length,
    onPicked: (picked) => updateDraft(({ photos }) => ({ photos: [...photos, ...picked] })),
  });
  const blockingReason = closedReason ?? validateText(draft.body, MAX_BODY_LENGTH);

  // A comment holds one photo, so each further photo becomes a comment of its own.
  const send = useAction(async () => {
    triggerHaptic();
    const [firstPhoto, ...otherPhotos] = draft.photos;
    await dispatch(enqueueTaskWrite(task, { kind: 'comment', body: draft.body.trim(), attachment: firstPhoto }));
    for (const attachment of otherPhotos)
      await dispatch(enqueueTaskWrite(task, { kind: 'comment', body: '', attachment }));
    clearDraft();
    onSent?.();
  });

  if (closedReason && !hasContent) {
    return (
      <BottomBar>
        <Text variant="secondary" color="textMuted" align="center">
          {closedReason}
        </Text>
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {draft.photos.length > 0 && (
        <AttachmentStrip
          attachments={draft.photos}
          onRemove={(removedId) => updateDraft({ photos: draft.photos.filter(({ id }) => id !== removedId) })}
        />
      )}
      <ErrorText text={blockingReason ?? send.errorText} />
      <View style={styles.row}>
        <ComposerInput
          accessibilityLabel="Comment"
          placeholder="Add a comment"
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
          button={
            <IconButton
              icon={Camera}
              label="Add photo proof"
              color="textMuted"
              disabled={closedReason !== undefined}
              onPress={picker.openMenu}
            />
          }
        />
        {hasContent && (
          <IconButton
            icon={SendHorizontal}
            label="Send"
            color="onPrimary"
            surface="primary"
            disabled={blockingReason !== undefined}
            onPress={send.run}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
