import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { storeTopics, storeWorkspaceDetails } from './cacheUpdates';
import { useWorkspace } from './lookups';
import { TOPIC_TITLE_FIELD, WORKSPACE_NAME_FIELD } from './nameFields';
import { NameForm } from './NameForm';
import { updateTopic } from './useTopicActions';

export function CreateTopicScreen({ route, navigation }: ScreenProps<'CreateTopic'>) {
  const dispatch = useAppDispatch();
  const { workspaceId, shouldGoBack } = route.params;
  return (
    <MemberScreen title="New topic" subtitle={useWorkspace(workspaceId)?.name}>
      <NameForm
        field={TOPIC_TITLE_FIELD}
        submitLabel="Create topic"
        saveName={(title) =>
          dispatch(callEndpoint(api.endpoints.createTopic, { id: workspaceId, topicInput: { title } }))
        }
        onSaved={(topic) => {
          dispatch(storeTopics([topic]));
          if (shouldGoBack) navigation.goBack();
          else navigation.replace('Chat', { topicId: topic.id });
        }}
      />
    </MemberScreen>
  );
}

export function RenameTopicScreen({ route, navigation }: ScreenProps<'RenameTopic'>) {
  const dispatch = useAppDispatch();
  return (
    <MemberScreen title="Rename topic">
      <NameForm
        field={TOPIC_TITLE_FIELD}
        initialName={route.params.title}
        submitLabel="Save"
        saveName={(title) => dispatch(updateTopic(route.params.topicId, { title }))}
        onSaved={() => navigation.goBack()}
      />
    </MemberScreen>
  );
}

export function RenameWorkspaceScreen({ route, navigation }: ScreenProps<'RenameWorkspace'>) {
  const dispatch = useAppDispatch();
  const { workspaceId } = route.params;
  return (
    <MemberScreen title="Rename workspace">
      <NameForm
        field={WORKSPACE_NAME_FIELD}
        initialName={route.params.name}
        submitLabel="Save"
        saveName={(name) =>
          dispatch(callEndpoint(api.endpoints.renameWorkspace, { id: workspaceId, workspaceChanges: { name } }))
        }
        onSaved={(workspace) => {
          dispatch(storeWorkspaceDetails(workspace));
          navigation.goBack();
        }}
      />
    </MemberScreen>
  );
}
