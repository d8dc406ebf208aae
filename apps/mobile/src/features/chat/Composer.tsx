import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { View } from 'react-native';

import { useDraft } from '../../sync/drafts';
import { useAppDispatch } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import type { LocalAttachment } from '../../sync/outboxSlice';
import { BottomBar } from '../../ui/BottomBar';
import { ErrorText } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { TextInput } from '../../ui/TextInput';
import { createStyles } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { useAction } from '../common/useAction';
import { AttachmentStrip } from '../media/AttachmentStrip';
import { useAttachmentPicker } from '../media/useAttachmentPicker';
import { sendMessageOperation } from './outboxOperations';

const EMPTY_DRAFT = { body: '', attachments: [] as LocalAttachment[] };

export function Composer({ topicId }: { topicId: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { locationId } = useCurrentMember();
  const { draft, updateDraft, clearDraft } = useDraft(`topic:${topicId}`, EMPTY_DRAFT);
  const picker = useAttachmentPicker({
    accepts: 'any',
    maxCount: 1,
    onPicked: (attachments) => updateDraft({ attachments }),
  });

  const send = useAction(async () => {
    const { body, attachments } = draft;
    const [attachment] = attachments;
    const content = attachment
      ? { kind: attachment.kind, attachmentId: attachment.id, locationId }
      : { kind: 'text' as const };
    await dispatch(enqueue(sendMessageOperation, { payload: { topicId, body: body.trim(), ...content }, attachments }));
    clearDraft();
  });

  return (
    <BottomBar>
      <AttachmentStrip attachments={draft.attachments} onRemove={() => updateDraft({ attachments: [] })} />
      <ErrorText text={send.errorText} />
      <View style={styles.row}>
        <IconButton icon={Plus} label="Attach" surface="surfaceVariant" onPress={picker.openMenu} />
        <TextInput
          accessibilityLabel="Message"
          placeholder="Message"
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color="onPrimary"
          surface="primary"
          disabled={draft.body.trim() === '' && draft.attachments.length === 0}
          onPress={send.run}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: 22,
    backgroundColor: colors.surfaceVariant,
  },
}));
