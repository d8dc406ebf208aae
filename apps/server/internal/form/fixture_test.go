package form_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/form"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

func createOrg(t *testing.T) *apitest.Org { return apitest.NewServer(t).CreateOrg() }

// setUpLeaveRequest returns an organization whose member has submitted a leave request.
func setUpLeaveRequest(t *testing.T) (*apitest.Org, api.Submission) {
	org := createOrg(t)
	return org, org.Member.Submit(apitest.NewLeaveInput())
}

func newExpenseInput(purpose string, photoIDs ...uuid.UUID) apitest.Object {
	return apitest.NewSubmissionInput(form.ExpenseTemplateID, 1, apitest.Object{
		"purpose":  purpose,
		"date":     "2027-03-01",
		"items":    []api.FormLineItem{{Description: "Pine garlands", Amount: 4800}, {Description: "Fairy lights", Amount: 2350}},
		"receipts": append([]uuid.UUID{}, photoIDs...),
	})
}

func newNoteInput(template api.FormTemplate, note string) apitest.Object {
	return apitest.NewSubmissionInput(template.ID, template.Version, apitest.Object{"note": note})
}

func publishAdminTemplate(org *apitest.Org) api.FormTemplate {
	definition := apitest.NewFormDefinition("Grievance")
	definition.ApproverRole = api.ApproverRoleAdmin
	return org.PublishTemplate(definition)
}

func saveDraft(org *apitest.Org, templateID uuid.UUID, definition api.FormDefinition) api.FormTemplate {
	return apitest.Decode[api.FormTemplate](org.Admin.Put(apitest.GetTemplatePath(templateID, "draft"), definition))
}

func publishVersion(org *apitest.Org, templateID uuid.UUID, definition api.FormDefinition) api.FormTemplate {
	saveDraft(org, templateID, definition)
	return apitest.Decode[api.FormTemplate](org.Admin.Post(apitest.GetTemplatePath(templateID, "publish"), nil))
}

func retireTemplate(org *apitest.Org, templateID uuid.UUID) {
	org.Admin.Post(apitest.GetTemplatePath(templateID, "retire"), nil).RequireStatus(http.StatusOK)
}

func setStatus(client *apitest.Client, submission api.Submission, status api.SubmissionStatus, note string) apitest.Response {
	return client.Post(apitest.GetSubmissionPath(submission.ID)+"/status", apitest.Object{"status": status, "reviewNote": note})
}

func approveSubmission(client *apitest.Client, submission api.Submission) apitest.Response {
	return setStatus(client, submission, api.SubmissionStatusApproved, "")
}

func withdrawSubmission(client *apitest.Client, submission api.Submission) apitest.Response {
	return setStatus(client, submission, api.SubmissionStatusWithdrawn, "")
}

func markSeen(client *apitest.Client, submission api.Submission) {
	client.Put(apitest.GetSubmissionPath(submission.ID)+"/seen-marker", nil).RequireStatus(http.StatusOK)
}

func getSubmission(client *apitest.Client, submissionID uuid.UUID) api.Submission {
	return apitest.Decode[api.Submission](client.Get(apitest.GetSubmissionPath(submissionID)))
}

func listSubmissionIDs(client *apitest.Client, scope api.SubmissionScope) []uuid.UUID {
	var ids []uuid.UUID
	for _, submission := range apitest.Decode[api.SubmissionPage](client.Get("/form-submissions?scope=" + string(scope))).Items {
		ids = append(ids, submission.ID)
	}
	return ids
}
