package task_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

// setUpMessage returns an organization whose member posted a photo in a shared topic.
func setUpMessage(t *testing.T) (*apitest.Org, api.Message) {
	org := apitest.NewServer(t).CreateOrg()
	return org, org.Member.SendPhoto(org.CreateSharedTopic().ID, nil)
}

func newInputFromMessage(message api.Message, assignee *apitest.Client) api.TaskInput {
	input := apitest.NewTaskInput("Fix window lights", assignee)
	input.SourceMessageID, input.AttachmentIDs = &message.ID, &[]uuid.UUID{*message.AttachmentID}
	return input
}

func TestTaskLinksBackToItsMessage(t *testing.T) {
	org, message := setUpMessage(t)

	task := org.Manager.CreateTask(newInputFromMessage(message, org.Member))

	require.Equal(t, message.TopicID, *task.SourceTopicID)
	require.Equal(t, message.Sequence, *task.SourceSequence)
}

func TestTopicListsATaskForItsParticipantsOnly(t *testing.T) {
	org, message := setUpMessage(t)
	path := "/topics/" + message.TopicID.String() + "/tasks?"

	org.Manager.CreateTask(newInputFromMessage(message, org.Member))

	require.Equal(t, []string{"Fix window lights"}, listTitles(org.Member, path))
	require.Empty(t, listTitles(org.Admin, path))
}

func TestAssigneeOutsideTheWorkspaceReadsThePhotoButNotTheTopic(t *testing.T) {
	org, message := setUpMessage(t)
	outsider := org.AddMember(api.RoleMember, "Olga Outsider")

	task := org.Manager.CreateTask(newInputFromMessage(message, outsider))

	outsider.Get("/attachments/" + task.Attachments[0].ID.String()).RequireStatus(http.StatusOK)
	outsider.Get("/topics/" + task.SourceTopicID.String()).RequireStatus(http.StatusNotFound)
}

func TestUnreadableMessageCannotBeASource(t *testing.T) {
	org, message := setUpMessage(t)
	input := apitest.NewTaskInput("Fix window lights", org.Member)
	input.SourceMessageID = &message.ID

	refusal := org.AddMember(api.RoleMember, "Olga Outsider").Post("/tasks", input).RequireError(http.StatusBadRequest, "invalid_input")

	require.Contains(t, *refusal.Fields, "sourceMessageId")
}

func TestTaskKeepsThePhotoOfADeletedMessage(t *testing.T) {
	org, message := setUpMessage(t)
	task := org.Manager.CreateTask(newInputFromMessage(message, org.Admin))

	org.Member.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)

	org.Admin.Get("/attachments/" + getTask(org.Admin, task).Attachments[0].ID.String()).RequireStatus(http.StatusOK)
}
