package photorequest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func (f fixture) postAnswer(client *apitest.Client, input api.PhotoAnswerInput) apitest.Response {
	return client.Post(apitest.GetPhotoResponsePath(f.Member.GetPhotoRequest(f.request.ID).Response.ID)+"/answers", input)
}

func TestAnswerClosesTheRequestForColleagues(t *testing.T) {
	f := setUpRequest(t)

	f.sendPhoto(f.Member)

	require.Empty(t, listOpenRequests(f.colleague))
	require.Equal(t, f.Member.MemberID, f.colleague.GetPhotoRequest(f.request.ID).Response.Entries[0].MemberID)
}

func TestConcurrentAnswersKeepEveryPhoto(t *testing.T) {
	f := setUpRequest(t)
	clients := []*apitest.Client{f.Member, f.colleague}
	inputs := []api.PhotoAnswerInput{f.Member.NewPhotoAnswerInput(2), f.colleague.NewPhotoAnswerInput(2)}

	apitest.SendConcurrently(2, func(index int) apitest.Response { return f.postAnswer(clients[index], inputs[index]) })

	entries := f.Member.GetPhotoRequest(f.request.ID).Response.Entries
	require.Len(t, entries, 2)
	require.Len(t, append(entries[0].Attachments, entries[1].Attachments...), 4)
}

func TestAnswerKeepsThePhonesTimeBesideTheArrivalTime(t *testing.T) {
	f := setUpRequest(t)
	input := f.Member.NewPhotoAnswerInput(1)
	input.TakenAt = new(f.Server.Clock.Now().Add(-3 * time.Hour))

	entry := f.Member.AnswerPhotoRequest(f.request.ID, input).Entries[0]

	require.Equal(t, 3*time.Hour, entry.CreatedAt.Sub(*entry.TakenAt))
}

func TestAnswerFromAPhoneWithAResetClockIsStoredWithoutItsTime(t *testing.T) {
	f := setUpRequest(t)
	input := f.Member.NewPhotoAnswerInput(1)
	input.TakenAt = new(time.Unix(0, 0))

	require.Nil(t, f.Member.AnswerPhotoRequest(f.request.ID, input).Entries[0].TakenAt)
}

func TestDeclineRequiresAReason(t *testing.T) {
	f := setUpRequest(t)

	f.postAnswer(f.Member, api.PhotoAnswerInput{ClientID: uuid.New(), Attempt: 1, Note: " "}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestAnswerRefusesAFileThatIsNotAnImage(t *testing.T) {
	f := setUpRequest(t)
	input := api.PhotoAnswerInput{ClientID: uuid.New(), Attempt: 1, AttachmentIDs: []uuid.UUID{f.Member.UploadFile("notes.txt", []byte("notes")).ID}}

	f.postAnswer(f.Member, input).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestDeclineDoesNotReplaceAColleaguesPhotos(t *testing.T) {
	f := setUpRequest(t)
	f.sendPhoto(f.Member)

	require.Equal(t, api.PhotoResponseStatusSubmitted, f.declineRequest(f.colleague).Status)
}

func TestPhotosReplaceADecline(t *testing.T) {
	f := setUpRequest(t)
	require.Equal(t, api.PhotoResponseStatusDeclined, f.declineRequest(f.colleague).Status)

	require.Equal(t, api.PhotoResponseStatusSubmitted, f.sendPhoto(f.Member).Status)
}

func TestRetakeReopensTheRequestWithItsEarlierAttempt(t *testing.T) {
	f := setUpRequest(t)

	f.postRetake(f.sendPhoto(f.Member), "Lights on, please").RequireStatus(http.StatusCreated)

	response := listOpenRequests(f.colleague)[0].Response
	require.Equal(t, 2, response.Attempt)
	require.Len(t, response.Entries[0].Attachments, 1)
}

func TestRetakeRequiresANote(t *testing.T) {
	f := setUpRequest(t)

	f.postRetake(f.sendPhoto(f.Member), "").RequireError(http.StatusBadRequest, "invalid_input")
}

func TestAnswerQueuedBeforeARetakeLeavesTheRequestOpen(t *testing.T) {
	f := setUpRequest(t)
	f.postRetake(f.sendPhoto(f.Member), "Lights on, please")

	require.Equal(t, api.PhotoResponseStatusRetakeRequested, f.sendPhoto(f.colleague).Status)
}

func TestAnswerAfterApprovalKeepsTheApproval(t *testing.T) {
	f := setUpRequest(t)
	postApproval(f.Manager, f.sendPhoto(f.Member))

	require.Equal(t, api.PhotoResponseStatusApproved, f.sendPhoto(f.colleague).Status)
}

func TestReviewOfAnOutdatedVersionIsRefused(t *testing.T) {
	f := setUpRequest(t)
	seenResponse := f.sendPhoto(f.Member)
	f.sendPhoto(f.colleague)

	postApproval(f.Manager, seenResponse).RequireError(http.StatusConflict, "response_changed")
}

func TestDeclineCannotBeApproved(t *testing.T) {
	f := setUpRequest(t)

	postApproval(f.Manager, f.declineRequest(f.Member)).RequireError(http.StatusConflict, "response_not_reviewable")
}

func TestProgressCountsLocationsByStatus(t *testing.T) {
	f := setUpRequest(t)
	postApproval(f.Manager, f.sendPhoto(f.Member))
	f.sendPhoto(f.neighbor)

	progress := f.Manager.GetPhotoRequest(f.request.ID).Progress

	require.Equal(t, api.PhotoRequestProgress{LocationCount: 2, SubmittedCount: 1, ApprovedCount: 1}, *progress)
}

func TestExportHasOneRowForEachLocation(t *testing.T) {
	f := setUpRequest(t)
	f.declineRequest(f.Member)

	file := string(f.Manager.Get(f.getPath("/export")).RequireStatus(http.StatusOK).Body)

	arrivedAt := f.Server.Clock.Now().UTC().Format(time.DateTime)
	require.Equal(t, "\uFEFF"+`"Location","State","Who","Arrived (UTC)","Taken (phone's clock, UTC)","Note"`+"\r\n"+
		`"Downtown","Can't do","Mia Member","`+arrivedAt+`",,"The delivery is late"`+"\r\n"+
		`"Riverside","Not opened",,,,`+"\r\n", file)
}

func TestExportNamesTheApprovedAnswerAndNotALaterOne(t *testing.T) {
	f := setUpRequest(t)
	postApproval(f.Manager, f.sendPhoto(f.Member))
	f.sendPhoto(f.colleague)

	file := string(f.Manager.Get(f.getPath("/export")).RequireStatus(http.StatusOK).Body)

	require.Contains(t, file, `"Downtown","Approved","Mia Member"`)
}

func TestDeletedLocationCannotBeAskedForARetake(t *testing.T) {
	f := setUpRequest(t)
	response := f.sendPhoto(f.Member)
	f.Admin.Delete("/locations/" + f.downtown.ID.String()).RequireStatus(http.StatusOK)

	f.postRetake(response, "Lights on, please").RequireError(http.StatusConflict, "location_deleted")
}
