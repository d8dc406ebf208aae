package form_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func requireNoAccess(t *testing.T, client *apitest.Client, submission api.Submission) {
	client.Get(apitest.GetSubmissionPath(submission.ID)).RequireStatus(http.StatusNotFound)
	approveSubmission(client, submission).RequireStatus(http.StatusNotFound)
	require.Empty(t, listSubmissionIDs(client, api.SubmissionScopePending))
	require.Empty(t, apitest.ListEventData[api.Submission](client, "submission.updated"))
}

func TestAnotherMemberHasNoAccess(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	requireNoAccess(t, org.AddMember(api.RoleMember, "Other Member"), submission)
}

func TestManagerHasNoAccessToWhatNeedsAnAdmin(t *testing.T) {
	org := createOrg(t)

	requireNoAccess(t, org.Manager, org.Member.Submit(newNoteInput(publishAdminTemplate(org), "Private")))
}

func TestDemotedManagerLosesAccess(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	org.Admin.Patch("/members/"+org.Manager.MemberID.String(), apitest.Object{"role": api.RoleMember}).RequireStatus(http.StatusOK)

	requireNoAccess(t, org.Manager, submission)
}

func TestOnlyReadersOfASubmissionDownloadItsPhoto(t *testing.T) {
	org := createOrg(t)
	photo := org.Member.UploadPhoto()

	org.Member.Submit(newExpenseInput("Props", photo.ID))

	org.Manager.Get("/attachments/" + photo.ID.String()).RequireStatus(http.StatusOK)
	org.AddMember(api.RoleMember, "Other Member").Get("/attachments/" + photo.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestPhotoOfASubmissionNeverEntersTheGallery(t *testing.T) {
	org := createOrg(t)
	photo := org.Member.UploadPhoto()

	org.Member.Submit(newExpenseInput("Props", photo.ID))

	require.NotContains(t, string(org.Admin.Get("/gallery").RequireStatus(http.StatusOK).Body), photo.ID.String())
}

func TestPendingListOmitsTheApproversOwnSubmission(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	org.Manager.Submit(apitest.NewLeaveInput())

	require.Equal(t, []uuid.UUID{submission.ID}, listSubmissionIDs(org.Manager, api.SubmissionScopePending))
}

func TestDecisionMovesASubmissionToTheClosedList(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	approveSubmission(org.Admin, submission).RequireStatus(http.StatusOK)

	require.Empty(t, listSubmissionIDs(org.Manager, api.SubmissionScopePending))
	require.Equal(t, []uuid.UUID{submission.ID}, listSubmissionIDs(org.Manager, api.SubmissionScopeClosed))
}

func TestListPagesNewestFirst(t *testing.T) {
	org, older := setUpLeaveRequest(t)
	org.Server.Clock.Set(older.CreatedAt.Add(time.Minute))
	newer := org.Member.Submit(apitest.NewLeaveInput())

	firstPage := apitest.Decode[api.SubmissionPage](org.Member.Get("/form-submissions?scope=mine&limit=1"))
	secondPage := apitest.Decode[api.SubmissionPage](org.Member.Get("/form-submissions?scope=mine&limit=1&cursor=" + *firstPage.NextCursor))

	require.Equal(t, []api.Submission{newer, older}, append(firstPage.Items, secondPage.Items...))
}
