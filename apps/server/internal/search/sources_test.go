package search_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/form"
	"awning/test/apitest"
)

func (f fixture) broadcastFile(title, fileName string, teams ...api.Team) api.Broadcast {
	input := apitest.NewAnnouncementInput(title, teams...)
	input.AttachmentIDs = []uuid.UUID{f.uploadFile(fileName)}
	return f.Manager.SendBroadcast(input)
}

func (f fixture) assignTaskWithFile(title, fileName string, assignee *apitest.Client) api.Task {
	input := apitest.NewTaskInput(title, assignee)
	input.AttachmentIDs = &[]uuid.UUID{f.uploadFile(fileName)}
	return f.Manager.CreateTask(input)
}

func TestMessageResultNamesItsPositionInTheTopic(t *testing.T) {
	f := setUpFixture(t)
	f.sendText("Hello")
	message := f.sendText("The red scarf")

	result := searchFor(f.Member, "scarf")[0]

	require.Equal(t, &f.topic.ID, result.TopicID)
	require.Equal(t, &f.topic.Title, result.TopicTitle)
	require.Equal(t, &message.Sequence, result.Sequence)
}

func TestFileKeepsItsNameInResults(t *testing.T) {
	f := setUpFixture(t)
	f.sendFile(f.topic, "Витрина 春 50%.pdf")

	results := searchFor(f.Member, "витрина 春 50%")

	require.Len(t, results, 1)
	require.Equal(t, "Витрина 春 50%.pdf", results[0].Attachment.FileName)
	require.Equal(t, "[Витрина] [春] [50%].pdf", formatSegments(results[0].Title))
}

func TestTypeSelectsItsSources(t *testing.T) {
	f := setUpFixture(t)
	message, fileMessage := f.sendText("Leave the rail"), f.sendFile(f.topic, "leave.pdf")
	task, broadcast := f.assignTaskWithFile("Leave a note", "leave-note.pdf", f.Member), f.broadcastFile("Leave policy", "leave-policy.pdf")
	submission := f.Member.Submit(apitest.NewLeaveInput())

	for searchType, expectedIDs := range map[api.SearchType][]uuid.UUID{
		api.SearchTypeMessage:   {message.ID},
		api.SearchTypeFile:      {fileMessage.ID, task.ID, broadcast.ID},
		api.SearchTypeTask:      {task.ID},
		api.SearchTypeForm:      {form.LeaveTemplateID, submission.ID},
		api.SearchTypeBroadcast: {broadcast.ID},
	} {
		t.Run(string(searchType), func(t *testing.T) {
			require.ElementsMatch(t, expectedIDs, getSourceIDs(listResults(f.Member, "/search?q=leave&type="+string(searchType))))
		})
	}
}

func TestBroadcastBodyIsSearched(t *testing.T) {
	f := setUpFixture(t)
	input := apitest.NewAnnouncementInput("Recall")
	input.Body = "Pull the red scarf"
	f.Manager.SendBroadcast(input)

	require.Equal(t, "Pull the red [scarf]", formatSegments(searchFor(f.Member, "scarf")[0].Excerpt))
}

func TestOnlyPublishedTemplatesAreFound(t *testing.T) {
	f := setUpFixture(t)
	published := f.PublishTemplate(apitest.NewFormDefinition("Display audit"))
	f.CreateDraftTemplate(apitest.NewFormDefinition("Stock audit"))
	retired := f.PublishTemplate(apitest.NewFormDefinition("Till audit"))
	f.Admin.Post(apitest.GetTemplatePath(retired.ID, "retire"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, []uuid.UUID{published.ID}, getSourceIDs(searchFor(f.Member, "audit")))
}

func TestDeletedMessagesAreNeverFound(t *testing.T) {
	f := setUpFixture(t)

	for _, message := range []api.Message{f.sendText("Red scarf"), f.sendFile(f.topic, "scarf.pdf")} {
		f.Manager.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)
	}

	require.Empty(t, searchFor(f.Manager, "scarf"))
}

func TestRetractedBroadcastAndItsFileAreNeverFound(t *testing.T) {
	f := setUpFixture(t)

	f.Manager.RetractBroadcast(f.broadcastFile("Red scarf", "scarf.pdf").ID)

	require.Empty(t, searchFor(f.Manager, "scarf"))
}
