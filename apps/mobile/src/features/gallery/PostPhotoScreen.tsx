import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import { IconButton } from '../../ui/IconButton';
import { SelectField } from '../../ui/SelectField';
import { usePicker } from '../../ui/sheets/usePicker';
import { MAX_BODY_LENGTH, validateText } from '../../ui/strings';
import { TextField } from '../../ui/TextField';
import { radii, spacing } from '../../ui/tokens';
import { useDiscardPrompt } from '../../ui/useDiscardPrompt';
import { sendMessageOperation } from '../chat/outboxOperations';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { useAction } from '../common/useAction';
import { Thumbnail } from '../media/Thumbnail';
import { useAttachmentPicker } from '../media/useAttachmentPicker';
import { formatLocation, useLocation } from '../org/directory';
import { useLocationPicker } from '../org/pickers';
import { SubmitBar } from '../org/SubmitBar';
import { WriteFormBody } from '../org/WriteFormBody';
import { useDestination, usePhotoDraft } from './postPhoto';

export function PostPhotoScreen({ navigation }: ScreenProps<'PostPhoto'>) {
  const dispatch = useAppDispatch();
  const showPicker = usePicker();
  const showLocationPicker = useLocationPicker();
  const { draft, updateDraft, clearDraft } = usePhotoDraft();
  const { photo, caption, locationId } = draft;
  const location = useLocation(locationId);
  const { workspaces, workspace, topicsQuery, topics, topic } = useDestination(draft);
  const { openCamera } = useAttachmentPicker({
    accepts: 'photos',
    maxCount: 1,
    onPicked: ([newPhoto]) => updateDraft({ photo: newPhoto }),
  });
  const markSaved = useDiscardPrompt(photo !== undefined);
  useRetryOnReconnect(topicsQuery);
  useEffect(() => clearDraft, [clearDraft]);

  const captionError = validateText(caption, MAX_BODY_LENGTH);
  const topicError = topicsQuery.isError
    ? "This workspace's topics aren't saved on your phone yet. Connect, or choose another workspace."
    : undefined;
  const hasNoOpenTopic = topicsQuery.currentData !== undefined && !topic;

  const post = useAction(async () => {
    if (!photo || !topic) return;
    const payload = { topicId: topic.id, kind: photo.kind, attachmentId: photo.id, body: caption.trim(), locationId };
    await dispatch(enqueue(sendMessageOperation, { payload, attachments: [photo] }));
    markSaved();
    navigation.replace('Chat', { topicId: topic.id });
  });

  function pickLocation() {
    showLocationPicker({
      title: 'Location',
      noneLabel: 'No location',
      selectedId: locationId,
      onPick: (id) => updateDraft({ locationId: id }),
    });
  }

  function pickWorkspace() {
    const options = workspaces.map(({ id, name }) => ({ id, title: name }));
    showPicker({
      title: 'Workspace',
      options,
      selectedIds: [workspace?.id ?? ''],
      onPick: ([workspaceId]) => updateDraft({ workspaceId }),
    });
  }

  function pickTopic() {
    const options = topics.map(({ id, title }) => ({ id, title }));
    showPicker({
      title: 'Topic',
      options,
      selectedIds: [topic?.id ?? ''],
      onPick: ([topicId]) => updateDraft({ workspaceId: workspace?.id, topicId }),
    });
  }

  return (
    <MemberScreen title="Post a photo">
      <WriteFormBody
        footer={
          <SubmitBar
            label="Post photo"
            disabled={!topic || !!captionError}
            isBusy={post.isBusy}
            errorText={post.errorText}
            onPress={post.run}
          />
        }
      >
        {photo && (
          <View>
            <Thumbnail attachment={photo} style={styles.photo} />
            <View style={styles.retake}>
              <IconButton icon={RefreshCw} label="Retake" color="onDark" surface="scrim" onPress={openCamera} />
            </View>
          </View>
        )}
        <SelectField
          label="Location"
          icon={MapPin}
          placeholder="No location"
          value={location && formatLocation(location)}
          onPress={pickLocation}
        />
        {workspaces.length > 1 && (
          <SelectField
            label="Workspace"
            placeholder="Choose a workspace"
            value={workspace?.name}
            onPress={pickWorkspace}
          />
        )}
        {workspace && hasNoOpenTopic ? (
          <SelectField
            label="Topic"
            icon={Plus}
            placeholder="Create topic"
            hint={`${workspace.name} has no open topic yet.`}
            onPress={() => navigation.navigate('CreateTopic', { workspaceId: workspace.id, shouldGoBack: true })}
          />
        ) : (
          <SelectField
            label="Topic"
            placeholder="Choose a topic"
            value={topic?.title}
            error={topic ? undefined : topicError}
            onPress={topic ? pickTopic : pickWorkspace}
          />
        )}
        <TextField
          label="Caption"
          isOptional
          placeholder="What changed?"
          value={caption}
          error={captionError}
          onChangeText={(text) => updateDraft({ caption: text })}
        />
      </WriteFormBody>
    </MemberScreen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
  retake: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
