package photorequest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestRequestAsksOnlyLocationsWhereARecipientWorks(t *testing.T) {
	f := setUpLocations(t)
	f.AssignLocation(f.CreateLocation("Head office"), f.Admin)

	f.request = f.Manager.SendPhotoRequest(apitest.NewPhotoRequestInput("Winter window", f.east))

	require.Equal(t, map[uuid.UUID]string{f.downtown.ID: "unread", f.riverside.ID: "unread"}, f.fetchStatuses())
}

func TestChannelScopeAsksOnlyThatChannel(t *testing.T) {
	f := setUpLocations(t)
	f.Admin.Patch("/locations/"+f.riverside.ID.String(), apitest.Object{"channel": api.ChannelPopup}).RequireStatus(http.StatusOK)
	input := apitest.NewPhotoRequestInput("Winter window")
	input.PhotoRequest.Scope, input.PhotoRequest.Channels = api.PhotoRequestScopeChannels, []api.Channel{api.ChannelPopup}

	f.request = f.Manager.SendPhotoRequest(input)

	require.Equal(t, map[uuid.UUID]string{f.riverside.ID: "unread"}, f.fetchStatuses())
}

func TestChosenScopeAsksOnlyThoseLocations(t *testing.T) {
	f := setUpLocations(t)
	input := apitest.NewPhotoRequestInput("Winter window")
	input.PhotoRequest.Scope, input.PhotoRequest.LocationIDs = api.PhotoRequestScopeChosen, []uuid.UUID{f.downtown.ID}

	f.request = f.Manager.SendPhotoRequest(input)

	require.Equal(t, map[uuid.UUID]string{f.downtown.ID: "unread"}, f.fetchStatuses())
}

func TestRequestThatReachesNoLocationSendsNoDirective(t *testing.T) {
	f := setUpLocations(t)
	input := apitest.NewPhotoRequestInput("Winter window")
	input.PhotoRequest.Scope = api.PhotoRequestScopeChannels

	f.Manager.Post("/broadcasts", input).RequireError(http.StatusBadRequest, "no_location_reached")

	require.Zero(t, f.Server.CountRows("broadcasts"))
}

func TestAnnouncementCannotAskForPhotos(t *testing.T) {
	f := setUpLocations(t)
	input := apitest.NewPhotoRequestInput("Winter window")
	input.IsDirective = false

	f.Manager.Post("/broadcasts", input).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestReadingTheDirectiveMarksOnlyTheReadersLocation(t *testing.T) {
	f := setUpRequest(t)

	f.Member.MarkBroadcastRead(f.request.BroadcastID)

	require.Equal(t, map[uuid.UUID]string{f.downtown.ID: "read", f.riverside.ID: "unread"}, f.fetchStatuses())
}

func TestRetractionDeletesTheRequestAndUnlinksItsPhotos(t *testing.T) {
	f := setUpRequest(t)
	f.sendPhoto(f.Member)

	f.Manager.RetractBroadcast(f.request.BroadcastID)

	f.Member.Get(f.getPath("")).RequireStatus(http.StatusNotFound)
	require.Zero(t, f.Server.CountRows("attachment_links"))
}

func TestBoardOmitsALocationThatWasDeletedBeforeItAnswered(t *testing.T) {
	f := setUpRequest(t)

	f.Admin.Delete("/locations/" + f.riverside.ID.String())

	require.Equal(t, map[uuid.UUID]string{f.downtown.ID: "unread"}, f.fetchStatuses())
}

func TestOpenRequestCountsOnceInTheBadges(t *testing.T) {
	f := setUpRequest(t)
	f.Member.AcknowledgeBroadcast(f.request.BroadcastID)

	for _, client := range []*apitest.Client{f.Member, f.colleague} {
		badges := client.GetMe().Badges
		require.Equal(t, 1, badges["broadcasts"]+badges["photoRequests"])
	}
}
