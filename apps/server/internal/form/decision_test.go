package form_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestSubmitterReceivesAnApprovalLive(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	socket := org.Member.OpenSocket()

	approveSubmission(org.Manager, submission).RequireStatus(http.StatusOK)

	received := apitest.WaitForFrame[api.Submission](socket, "submission.updated")
	require.Equal(t, api.SubmissionStatusApproved, received.Status)
	require.Equal(t, org.Manager.MemberID, *received.ReviewerID)
}

func TestAdminDecidesWhatNeedsAManager(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	approveSubmission(org.Admin, submission).RequireStatus(http.StatusOK)
}

func TestSubmitterCannotDecide(t *testing.T) {
	org := createOrg(t)

	approveSubmission(org.Admin, org.Admin.Submit(apitest.NewLeaveInput())).RequireError(http.StatusForbidden, "forbidden")
}

func TestApproverCannotWithdraw(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	withdrawSubmission(org.Manager, submission).RequireError(http.StatusForbidden, "forbidden")
}

func TestRejectionWithABlankNoteIsRefused(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	body := setStatus(org.Manager, submission, api.SubmissionStatusRejected, " \n").RequireError(http.StatusBadRequest, "invalid_input")

	require.Equal(t, map[string]string{"reviewNote": "required"}, *body.Fields)
}

func TestRejectionStoresItsNote(t *testing.T) {
	org, submission := setUpLeaveRequest(t)

	setStatus(org.Manager, submission, api.SubmissionStatusRejected, " Stocktake week ").RequireStatus(http.StatusOK)

	require.Equal(t, "Stocktake week", *getSubmission(org.Member, submission.ID).ReviewNote)
}

func TestSecondOfTwoConcurrentDecisionsIsToldWhoDecided(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	approvers := []*apitest.Client{org.Manager, org.Admin}
	statuses := []api.SubmissionStatus{api.SubmissionStatusApproved, api.SubmissionStatusRejected}

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		return setStatus(approvers[index], submission, statuses[index], "Note")
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
	stored := getSubmission(org.Member, submission.ID)
	for _, response := range responses {
		if response.Status == http.StatusConflict {
			expectedFields := map[string]string{"status": string(stored.Status), "reviewerId": stored.ReviewerID.String()}
			require.Equal(t, expectedFields, *response.RequireError(http.StatusConflict, "submission_closed").Fields)
		}
	}
}

func TestSameDecisionByAnotherApproverIsAConflict(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	approveSubmission(org.Manager, submission).RequireStatus(http.StatusOK)

	approveSubmission(org.Admin, submission).RequireError(http.StatusConflict, "submission_closed")
}

func TestRepeatOfADecisionChangesNothing(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	first := apitest.Decode[json.RawMessage](approveSubmission(org.Manager, submission))

	require.JSONEq(t, string(first), string(approveSubmission(org.Manager, submission).Body))
}

func TestWithdrawnSubmissionCannotBeDecided(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	withdrawSubmission(org.Member, submission).RequireStatus(http.StatusOK)

	approveSubmission(org.Manager, submission).RequireError(http.StatusConflict, "submission_closed")
}

func TestDecidedSubmissionCannotBeWithdrawn(t *testing.T) {
	org, submission := setUpLeaveRequest(t)
	approveSubmission(org.Manager, submission).RequireStatus(http.StatusOK)

	withdrawSubmission(org.Member, submission).RequireError(http.StatusConflict, "submission_closed")
}
