package form_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/form"
	"awning/test/apitest"
)

var countField = api.FormField{Key: "count", Type: api.FormFieldTypeNumber, Label: "Count", Required: true}

func TestExpenseTotalIsTheSumOfItsLines(t *testing.T) {
	require.EqualValues(t, 7150, *createOrg(t).Member.Submit(newExpenseInput("Props")).Total)
}

func TestInvalidValuesAreReportedForEachField(t *testing.T) {
	input := apitest.NewSubmissionInput(form.LeaveTemplateID, 1, apitest.Object{"dates": api.FormDateRange{Start: "2027-03-05", End: "2027-03-01"}})

	body := createOrg(t).Member.Post("/form-submissions", input).RequireError(http.StatusBadRequest, "invalid_input")

	require.Equal(t, map[string]string{"type": "required", "dates": "end_before_start"}, *body.Fields)
}

func TestLeaveDatesAreStoredAsCalendarDates(t *testing.T) {
	_, submission := setUpLeaveRequest(t)

	require.JSONEq(t, `{"start": "2027-03-01", "end": "2027-03-05"}`, string(submission.Values["dates"]))
}

func TestNULCharacterInAValueIsRefused(t *testing.T) {
	createOrg(t).Member.Post("/form-submissions", newExpenseInput("a\x00b")).RequireError(http.StatusBadRequest, "invalid_character")
}

func TestConcurrentRepeatsStoreOneSubmission(t *testing.T) {
	org := createOrg(t)
	input := newExpenseInput("Props", org.Member.UploadPhoto().ID)

	responses := apitest.SendConcurrently(5, func(int) apitest.Response { return org.Member.Post("/form-submissions", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 5}, apitest.CountStatuses(responses))
	require.Len(t, listSubmissionIDs(org.Member, api.SubmissionScopeMine), 1)
}

func TestSubmissionKeepsItsVersionAfterATemplateEdit(t *testing.T) {
	org := createOrg(t)
	template := org.PublishTemplate(apitest.NewFormDefinition("Display audit"))
	submission := org.Member.Submit(newNoteInput(template, "All tidy"))

	publishVersion(org, template.ID, apitest.NewFormDefinition("Window audit", countField))

	require.Equal(t, submission, getSubmission(org.Member, submission.ID))
}

func TestSubmissionQueuedUnderAnEarlierVersionIsAccepted(t *testing.T) {
	org := createOrg(t)
	publishVersion(org, form.LeaveTemplateID, apitest.NewFormDefinition("Time off", countField))

	require.Equal(t, "Leave", org.Member.Submit(apitest.NewLeaveInput()).TemplateName)
}

func TestUnpublishedVersionIsNotFound(t *testing.T) {
	org := createOrg(t)
	template := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit"))

	org.Member.Post("/form-submissions", newNoteInput(template, "Tidy")).RequireStatus(http.StatusNotFound)
}

func TestTemplateOfAnotherOrganizationIsNotFound(t *testing.T) {
	org := createOrg(t)
	template := org.Server.CreateOrg().PublishTemplate(apitest.NewFormDefinition("Audit"))

	org.Member.Post("/form-submissions", newNoteInput(template, "Tidy")).RequireStatus(http.StatusNotFound)
}

func TestRetiredTemplateRefusesSubmissions(t *testing.T) {
	org := createOrg(t)
	retireTemplate(org, form.LeaveTemplateID)

	org.Member.Post("/form-submissions", apitest.NewLeaveInput()).RequireError(http.StatusConflict, "template_retired")
}

func TestSubmissionKeepsItsCurrencyWhenTheOrganizationChangesIts(t *testing.T) {
	org := createOrg(t)
	submission := org.Member.Submit(newExpenseInput("Props"))

	require.NoError(t, org.Server.Platform.DB.Exec("UPDATE orgs SET currency = 'JPY'").Error)

	require.Equal(t, "USD", getSubmission(org.Member, submission.ID).Currency)
}

func TestAmountsEnteredInAnotherCurrencyAreRefused(t *testing.T) {
	input := newExpenseInput("Props")
	input["currency"] = "JPY"

	createOrg(t).Member.Post("/form-submissions", input).RequireError(http.StatusConflict, "currency_changed")
}

func TestCurrencyIsIgnoredInAFormWithoutAmounts(t *testing.T) {
	input := apitest.NewLeaveInput()
	input["currency"] = "JPY"

	createOrg(t).Member.Post("/form-submissions", input).RequireStatus(http.StatusCreated)
}

func TestPhotoThatWasNotUploadedIsMissing(t *testing.T) {
	createOrg(t).Member.Post("/form-submissions", newExpenseInput("Props", uuid.New())).RequireError(http.StatusConflict, "attachment_missing")
}

func TestPhotoFieldRefusesAFile(t *testing.T) {
	org := createOrg(t)
	input := newExpenseInput("Props", org.Member.UploadFile("notes.txt", []byte("notes")).ID)

	body := org.Member.Post("/form-submissions", input).RequireError(http.StatusBadRequest, "invalid_input")

	require.Equal(t, map[string]string{"receipts": "invalid"}, *body.Fields)
}

func TestPhotoOfAWithdrawnSubmissionCanBeSubmittedAgain(t *testing.T) {
	org := createOrg(t)
	photo := org.Member.UploadPhoto()
	withdrawSubmission(org.Member, org.Member.Submit(newExpenseInput("Props", photo.ID))).RequireStatus(http.StatusOK)

	require.Equal(t, []api.Attachment{photo}, org.Member.Submit(newExpenseInput("Props", photo.ID)).Attachments)
}
