import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { useDraft } from '../../sync/drafts';
import { useAppDispatch } from '../../sync/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { ComposerInput } from '../../ui/ComposerInput';
import { ErrorText } from '../../ui/Field';
import { triggerHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheets/useSheets';
import { countCharacters, MAX_BODY_LENGTH } from '../../ui/strings';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { useAction } from '../common/useAction';
import { MAX_ATTACHMENT_COUNT } from '../media/attachment';
import { AttachmentStrip } from '../media/AttachmentStrip';
import { useAttachmentPicker } from '../media/useAttachmentPicker';
import { VoiceRecorder } from '../media/voice/VoiceRecorder';
import { MentionSuggestions } from '../mentions/MentionSuggestions';
import { useMentionInput } from '../mentions/useMentionInput';
import { useLocationPicker } from '../org/pickers';
import { EMPTY_TOPIC_DRAFT, getTopicKey, getVoiceDraftKey } from '../workspaces/topicDraft';
import { LengthCounter, LocationTag, ReplyPreview } from './ComposerAccessories';
import { getLocationId, sendDraft, sendVoiceNote } from './sendDraft';

export interface ComposerHandle {
  startReply(messageId: string): void;
}

export function Composer({ ref, topicId, onSent }: { ref: Ref<ComposerHandle>; topicId: string; onSent: () => void }) {
  const dispatch = useAppDispatch();
  const inputRef = useRef<NativeTextInput>(null);
  const { showMenu } = useSheets();
  const pickLocation = useLocationPicker();
  const { draft, updateDraft } = useDraft(getTopicKey(topicId), EMPTY_TOPIC_DRAFT);
  const locationId = getLocationId(draft, useCurrentMember().locationId);
  const characterCount = countCharacters(draft.body.trim());
  const hasAttachments = draft.attachments.length > 0;
  const hasAccessories = draft.replyTo !== undefined || hasAttachments || locationId !== undefined;
  const mention = useMentionInput(draft, updateDraft);

  const picker = useAttachmentPicker({
    accepts: 'any',
    maxCount: MAX_ATTACHMENT_COUNT - draft.attachments.length,
    onPicked: (picked) => updateDraft(({ attachments }) => ({ attachments: [...attachments, ...picked] })),
  });
  const removeAttachment = (attachmentId: string) =>
    updateDraft(({ attachments }) => ({ attachments: attachments.filter(({ id }) => id !== attachmentId) }));
  const setLocation = (id?: string) => updateDraft({ locationId: id ?? null });
  const openLocationPicker = () =>
    pickLocation({ title: 'Tag a location', selectedId: locationId, noneLabel: 'No location', onPick: setLocation });
  const openAttachMenu = () =>
    showMenu({ items: [...picker.menuItems, { label: 'Tag a location', icon: MapPin, onPress: openLocationPicker }] });

  const send = useAction(async () => {
    triggerHaptic();
    await dispatch(sendDraft(topicId));
    onSent();
  });

  useImperativeHandle(ref, () => ({
    startReply(replyTo) {
      updateDraft({ replyTo });
      inputRef.current?.focus();
    },
  }));

  return (
    <BottomBar style={styles.bar}>
      <MentionSuggestions topicId={topicId} searchText={mention.searchText} onPick={mention.insertMember} />
      {hasAccessories && (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.accessories}>
          {draft.replyTo !== undefined && (
            <ReplyPreview
              topicId={topicId}
              messageId={draft.replyTo}
              onCancel={() => updateDraft({ replyTo: undefined })}
            />
          )}
          {hasAttachments && <AttachmentStrip attachments={draft.attachments} onRemove={removeAttachment} />}
          <LocationTag
            locationId={locationId}
            isSuggested={hasAttachments}
            onPress={openLocationPicker}
            onRemove={() => setLocation()}
          />
        </ScrollView>
      )}
      <LengthCounter characterCount={characterCount} />
      <ErrorText text={send.errorText} />
      <View style={styles.row}>
        <IconButton icon={Plus} label="Attach" surface="surfaceVariant" onPress={openAttachMenu} />
        <ComposerInput
          ref={inputRef}
          accessibilityLabel="Message"
          placeholder={hasAttachments ? 'Add a caption' : 'Message'}
          value={draft.body}
          onChangeText={mention.changeBody}
          button={
            characterCount === 0 && (
              <IconButton
                icon={picker.isCameraRefused ? CameraOff : Camera}
                label="Open camera"
                color="textMuted"
                onPress={picker.openCamera}
              />
            )
          }
        />
        {characterCount > 0 || hasAttachments ? (
          <IconButton
            icon={SendHorizontal}
            label="Send"
            color="onPrimary"
            surface="primary"
            disabled={characterCount > MAX_BODY_LENGTH}
            onPress={send.run}
          />
        ) : (
          <VoiceRecorder
            draftKey={getVoiceDraftKey(topicId)}
            onRecorded={(note) => dispatch(sendVoiceNote(topicId, note)).then(onSent)}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Above the keyboard of a small phone the bar shrinks, and its accessories scroll.
  bar: { flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  accessories: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
