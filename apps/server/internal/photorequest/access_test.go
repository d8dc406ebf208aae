package photorequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

// requireNoAccess checks every way of reading or changing response.
func requireNoAccess(t *testing.T, client *apitest.Client, response api.PhotoRequestResponse) {
	t.Helper()
	client.Get(getPhotoPath(response)).RequireStatus(http.StatusNotFound)
	client.Post(apitest.GetPhotoResponsePath(response.ID)+"/answers", client.NewPhotoAnswerInput(1)).RequireStatus(http.StatusNotFound)
	postApproval(client, response).RequireStatus(http.StatusNotFound)
	require.NotContains(t, string(client.Get("/photo-requests").Body), response.ID.String())
	require.Empty(t, apitest.ListEventData[api.PhotoRequestResponse](client, "photo_response.updated"))
	require.Empty(t, listAnswerPhotos(client, "/gallery"))
	require.Empty(t, listAnswerPhotos(client, "/gallery/latest"))
}

func TestAnotherLocationHasNoAccessToAnAnswer(t *testing.T) {
	f := setUpRequest(t)

	requireNoAccess(t, f.neighbor, f.sendPhoto(f.Member))
}

func TestAnotherManagerHasNoAccessEvenAsARecipient(t *testing.T) {
	f := setUpLocations(t)
	otherManager := f.AddMember(api.RoleManager, "Ines Manager")
	f.request = f.Manager.SendPhotoRequest(apitest.NewPhotoRequestInput("Winter window"))

	requireNoAccess(t, otherManager, f.sendPhoto(f.Member))
	otherManager.Get(f.getPath("/board")).RequireStatus(http.StatusNotFound)
}

func TestColleagueWhoIsNotARecipientHasNoAccess(t *testing.T) {
	f := setUpRequest(t)
	newcomer := f.AddMember(api.RoleMember, "Noor Newcomer")
	f.AssignLocation(f.downtown, newcomer)

	requireNoAccess(t, newcomer, f.sendPhoto(f.Member))
}

func TestMovingToAnotherLocationEndsAccess(t *testing.T) {
	f := setUpRequest(t)
	response := f.sendPhoto(f.Member)
	socket := f.colleague.OpenSocket()

	f.AssignLocation(f.riverside, f.colleague)

	socket.ReadUntil("access.changed")
	requireNoAccess(t, f.colleague, response)
}

func TestDeletingALocationTellsItsMembersThatTheirAccessChanged(t *testing.T) {
	f := setUpRequest(t)
	previousCount := len(apitest.ListEventData[api.AccessChange](f.Member, "access.changed"))

	f.Admin.Delete("/locations/" + f.downtown.ID.String()).RequireStatus(http.StatusOK)

	require.Equal(t, []api.AccessChange{{ID: f.ID}}, apitest.ListEventData[api.AccessChange](f.Member, "access.changed")[previousCount:])
}

func TestRespondentCannotUseTheBoard(t *testing.T) {
	f := setUpRequest(t)

	f.Member.Get(f.getPath("/board")).RequireStatus(http.StatusForbidden)
	f.Member.Get(f.getPath("/export")).RequireStatus(http.StatusForbidden)
	f.Member.Post(f.getPath("/remind"), nil).RequireStatus(http.StatusForbidden)
	postApproval(f.Member, f.sendPhoto(f.Member)).RequireStatus(http.StatusForbidden)
	require.Nil(t, f.Member.GetPhotoRequest(f.request.ID).Progress)
}

func TestSenderCannotAnswerForALocation(t *testing.T) {
	f := setUpRequest(t)

	f.postAnswer(f.Manager, f.Manager.NewPhotoAnswerInput(1)).RequireStatus(http.StatusForbidden)
}

func TestAdminOutsideTheAudienceReviewsBesideTheReference(t *testing.T) {
	f := setUpRequest(t)
	response := f.sendPhoto(f.Member)

	f.Admin.Get(apitest.GetAttachmentPath(f.request.Attachments[0].ID)).RequireStatus(http.StatusOK)
	f.Admin.Get(getPhotoPath(response)).RequireStatus(http.StatusOK)
	postApproval(f.Admin, response).RequireStatus(http.StatusCreated)
}

func TestAnswerReachesItsReadersLive(t *testing.T) {
	f := setUpRequest(t)
	sockets := []*apitest.Socket{f.Manager.OpenSocket(), f.Admin.OpenSocket(), f.colleague.OpenSocket()}

	response := f.sendPhoto(f.Member)

	for _, socket := range sockets {
		require.Equal(t, response, apitest.WaitForFrame[api.PhotoRequestResponse](socket, "photo_response.updated"))
	}
}
