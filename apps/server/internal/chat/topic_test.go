package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func getTopicPath(topicID uuid.UUID) string { return "/topics/" + topicID.String() }

func listTopics(client *apitest.Client, workspaceID uuid.UUID, query string) api.TopicPage {
	return apitest.Decode[api.TopicPage](client.Get(apitest.GetWorkspacePath(workspaceID) + "/topics" + query))
}

func listTitles(page api.TopicPage) []string {
	titles := []string{}
	for _, topic := range page.Items {
		titles = append(titles, topic.Title)
	}
	return titles
}

func setArchived(client *apitest.Client, topicID uuid.UUID, isArchived bool) apitest.Response {
	return client.Patch(getTopicPath(topicID), apitest.Object{"archived": isArchived})
}

func TestInvalidTopicTitleIsRefused(t *testing.T) {
	org, topic := setUpTopic(t)

	for _, title := range []string{"", " \n ", strings.Repeat("a", 81)} {
		org.Member.Post(apitest.GetWorkspacePath(topic.WorkspaceID)+"/topics", apitest.Object{"title": title}).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestMessageMovesItsTopicToTheTop(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Server.Clock.Advance(time.Minute)
	org.Member.CreateTopic(topic.WorkspaceID, "Deliveries")
	org.Server.Clock.Advance(time.Minute)

	org.Member.SendText(topic.ID, "Hello")

	require.Equal(t, []string{"Window displays", "Deliveries"}, listTitles(listTopics(org.Member, topic.WorkspaceID, "")))
}

func TestTopicPagesCoverTopicsWithEqualTimesOnce(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Member.CreateTopic(topic.WorkspaceID, "Deliveries")
	org.Member.CreateTopic(topic.WorkspaceID, "Rota")

	first := listTopics(org.Member, topic.WorkspaceID, "?limit=2")
	second := listTopics(org.Member, topic.WorkspaceID, "?limit=2&cursor="+*first.NextCursor)

	require.ElementsMatch(t, []string{"Window displays", "Deliveries", "Rota"}, append(listTitles(first), listTitles(second)...))
	require.Nil(t, second.NextCursor)
}

func TestArchivedTopicMovesToTheArchivedList(t *testing.T) {
	org, topic := setUpTopic(t)

	setArchived(org.Manager, topic.ID, true).RequireStatus(http.StatusOK)

	require.Empty(t, listTopics(org.Member, topic.WorkspaceID, "").Items)
	require.Equal(t, []string{"Window displays"}, listTitles(listTopics(org.Member, topic.WorkspaceID, "?archived=true")))
}

func TestArchivedTopicRefusesMessages(t *testing.T) {
	org, topic := setUpTopic(t)
	setArchived(org.Manager, topic.ID, true).RequireStatus(http.StatusOK)

	org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Hello")).RequireError(http.StatusConflict, "topic_archived")
}

func TestMessageRefusedByAnArchivedTopicCanBeRetriedAfterRestoring(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Hello")
	setArchived(org.Manager, topic.ID, true).RequireStatus(http.StatusOK)
	org.Member.Post(apitest.GetMessagesPath(topic.ID), input).RequireStatus(http.StatusConflict)

	setArchived(org.Admin, topic.ID, false).RequireStatus(http.StatusOK)

	require.EqualValues(t, 1, org.Member.SendMessage(topic.ID, input).Sequence)
}

func TestMemberCannotChangeAnotherMembersTopic(t *testing.T) {
	org, topic := setUpTopic(t)

	setArchived(org.Member, topic.ID, true).RequireError(http.StatusForbidden, "forbidden")
}

func TestCreatorsRenameReachesTheWorkspace(t *testing.T) {
	org, sharedTopic := setUpTopic(t)
	topic := org.Member.CreateTopic(sharedTopic.WorkspaceID, "Delivries")
	socket := org.Manager.OpenSocket()

	org.Member.Patch(getTopicPath(topic.ID), apitest.Object{"title": "Deliveries"}).RequireStatus(http.StatusOK)

	require.Equal(t, "Deliveries", apitest.WaitForFrame[api.Topic](socket, "topic.updated").Title)
}
