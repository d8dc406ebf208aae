package form_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
	"awning/test/fake"
)

func getBadge(client *apitest.Client) int { return client.GetMe().Badges["forms"] }

func newLeavePush(submission api.Submission, body string) fake.Push {
	return fake.Push{Title: "Leave", Body: body, Data: map[string]string{"screen": "SubmissionDetail", "submissionId": submission.ID.String()}}
}

func TestBadgeCountsWhatAwaitsTheCallersDecision(t *testing.T) {
	org, _ := setUpLeaveRequest(t)
	org.Member.Submit(newNoteInput(publishAdminTemplate(org), "Private"))

	require.Equal(t, []int{0, 1, 2}, []int{getBadge(org.Member), getBadge(org.Manager), getBadge(org.Admin)})
}

func TestBadgeCountsADecisionUntilTheSubmitterSeesIt(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	approveSubmission(org.Manager, submission).RequireStatus(http.StatusOK)
	require.Equal(t, 1, getBadge(org.Member))

	markSeen(org.Member, submission)

	require.Equal(t, 0, getBadge(org.Member))
}

func TestApproverCannotMarkADecisionSeen(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	approveSubmission(org.Manager, submission).RequireStatus(http.StatusOK)

	markSeen(org.Manager, submission)

	require.Equal(t, 1, getBadge(org.Member))
}

func TestSubmissionIsPushedToItsApproversOnly(t *testing.T) {
	org := createOrg(t)

	submission := org.Manager.Submit(apitest.NewLeaveInput())

	require.Equal(t, []fake.Push{newLeavePush(submission, "Max Manager is waiting for your approval")}, org.Admin.ListPushes())
	require.Empty(t, append(org.Manager.ListPushes(), org.Member.ListPushes()...))
}

func TestSubmissionWithdrawnBeforeDeliveryIsNotPushed(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	withdrawSubmission(org.Member, submission).RequireStatus(http.StatusOK)

	require.Empty(t, org.Manager.ListPushes())
}

func TestRejectionIsPushedToTheSubmitterWithItsNote(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	setStatus(org.Manager, submission, api.SubmissionStatusRejected, "Stocktake week").RequireStatus(http.StatusOK)

	require.Equal(t, []fake.Push{newLeavePush(submission, "Max Manager rejected your request: Stocktake week")}, org.Member.ListPushes())
}

func TestDecisionSeenBeforeDeliveryIsNotPushed(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	approveSubmission(org.Manager, submission).RequireStatus(http.StatusOK)

	markSeen(org.Member, submission)

	require.Empty(t, org.Member.ListPushes())
}
