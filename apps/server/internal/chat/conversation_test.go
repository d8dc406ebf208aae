package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestBothMembersStartingAtOnceGetOneConversation(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	pair := []*apitest.Client{org.Member, org.Manager}

	responses := apitest.SendConcurrently(6, func(index int) apitest.Response {
		return pair[index%2].Post("/conversations", apitest.Object{"memberId": pair[1-index%2].MemberID})
	})

	require.Equal(t, map[int]int{http.StatusOK: 6}, apitest.CountStatuses(responses))
	require.Equal(t, 1, org.Server.CountRows("topics"))
}

func TestNewConversationReachesTheOtherMemberAsAnEvent(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Member.OpenConversation(org.Manager)

	topics := apitest.ListEventData[api.Topic](org.Manager, "topic.updated")
	require.ElementsMatch(t, []uuid.UUID{org.Member.MemberID, org.Manager.MemberID}, topics[0].ParticipantIDs)
}

func TestConversationWithOneselfIsRefused(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Member.Post("/conversations", apitest.Object{"memberId": org.Member.MemberID}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestConversationWithAnotherOrganizationsMemberIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)

	server.CreateOrg().Member.Post("/conversations", apitest.Object{"memberId": server.CreateOrg().Member.MemberID}).RequireStatus(http.StatusNotFound)
}

func TestAdminCannotReachAConversationOfOthers(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Member.OpenConversation(org.Manager)
	photo := org.Member.SendPhoto(topic.ID, nil)

	org.Admin.Get(apitest.GetMessagesPath(topic.ID)).RequireStatus(http.StatusNotFound)
	org.Admin.Get(apitest.GetAttachmentPath(*photo.AttachmentID)).RequireStatus(http.StatusNotFound)
	org.Admin.AddToWorkspace(topic.WorkspaceID, org.Admin).RequireStatus(http.StatusNotFound)
	org.Admin.Post("/invites", apitest.Object{"role": "member", "workspaceIds": []uuid.UUID{topic.WorkspaceID}}).RequireStatus(http.StatusBadRequest)
	require.Empty(t, apitest.Decode[api.WorkspacePage](org.Admin.Get("/org-workspaces")).Items)
	require.Empty(t, apitest.Decode[api.TopicPage](org.Admin.Get("/conversations")).Items)
	require.Empty(t, apitest.ListEventData[api.Message](org.Admin, "message.new"))
}

func TestParticipantCannotManageAConversationAsAWorkspace(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Manager.OpenConversation(org.Member)

	org.Manager.AddToWorkspace(topic.WorkspaceID, org.Admin).RequireStatus(http.StatusNotFound)
	org.Manager.RemoveFromWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusNotFound)
	org.Manager.Post(apitest.GetWorkspacePath(topic.WorkspaceID)+"/topics", apitest.Object{"title": "Second"}).RequireStatus(http.StatusNotFound)
	org.Manager.Patch("/topics/"+topic.ID.String(), apitest.Object{"archived": true}).RequireStatus(http.StatusForbidden)
}

func TestOnlyParticipantsFindADirectMessageInSearch(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Member.SendText(org.Member.OpenConversation(org.Manager).ID, "My payslip is wrong")

	require.Len(t, apitest.Decode[api.SearchPage](org.Manager.Get("/search?q=payslip")).Items, 1)
	require.Empty(t, apitest.Decode[api.SearchPage](org.Admin.Get("/search?q=payslip")).Items)
}

func TestDirectPhotoStaysOutOfTheGallery(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	org.Server.Clock.Advance(time.Minute)

	org.Member.SendPhoto(org.Member.OpenConversation(org.Manager).ID, new(org.CreateLocation("Downtown").ID))

	require.Empty(t, apitest.Decode[api.GalleryPage](org.Manager.Get("/gallery")).Items)
	require.Empty(t, apitest.Decode[api.GalleryItemList](org.Manager.Get("/gallery/latest")).Items)
	require.Zero(t, org.Manager.GetMe().Badges["gallery"])
}

func TestDirectMessagePushIsTitledWithItsSender(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Member.SendText(org.Member.OpenConversation(org.Manager).ID, "Running late")

	notification := org.Manager.ListPushes()[0]
	require.Equal(t, []string{"Mia Member", "Running late"}, []string{notification.Title, notification.Body})
}

func TestConversationWithARemovedMemberIsReadOnly(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Member.OpenConversation(org.Manager)
	org.Member.SendText(topic.ID, "Goodbye")

	org.RemoveMember(org.Member)

	require.Len(t, org.Manager.ListMessages(topic.ID), 1)
	org.Manager.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Hello")).RequireError(http.StatusConflict, "conversation_closed")
}

func TestRejoiningMemberGetsTheirConversationBack(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Member.OpenConversation(org.Manager)
	org.RemoveMember(org.Member)

	org.Member.AcceptInvite(org.CreateInvite(api.InviteInput{Role: api.RoleMember}).Code)
	org.Manager.SendText(topic.ID, "Welcome back")

	require.Len(t, org.Member.ListMessages(topic.ID), 1)
}
