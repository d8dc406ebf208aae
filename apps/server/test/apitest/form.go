package apitest

import (
	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/form"
)

// NewFormDefinition returns a definition that managers approve. Without fields it has one required text field, "note".
func NewFormDefinition(name string, fields ...api.FormField) api.FormDefinition {
	if len(fields) == 0 {
		fields = []api.FormField{{Key: "note", Type: api.FormFieldTypeText, Label: "Note", Required: true}}
	}
	return api.FormDefinition{Name: name, Fields: fields, ApproverRole: api.ApproverRoleManager}
}

// GetTemplatePath returns the path of an action on a template.
func GetTemplatePath(templateID uuid.UUID, action string) string {
	return "/form-templates/" + templateID.String() + "/" + action
}

// GetSubmissionPath returns the path of a submission.
func GetSubmissionPath(submissionID uuid.UUID) string {
	return "/form-submissions/" + submissionID.String()
}

// CreateDraftTemplate creates a template without publishing it.
func (o *Org) CreateDraftTemplate(definition api.FormDefinition) api.FormTemplate {
	return Decode[api.FormTemplate](o.Admin.Post("/form-templates", definition))
}

// PublishTemplate creates and publishes a template.
func (o *Org) PublishTemplate(definition api.FormDefinition) api.FormTemplate {
	return Decode[api.FormTemplate](o.Admin.Post(GetTemplatePath(o.CreateDraftTemplate(definition).ID, "publish"), nil))
}

// NewSubmissionInput returns the body of POST /form-submissions with a new clientId.
func NewSubmissionInput(templateID uuid.UUID, templateVersion int, values Object) Object {
	return Object{"clientId": uuid.New(), "templateId": templateID, "templateVersion": templateVersion, "values": values}
}

// NewLeaveInput returns a valid submission of the built-in Leave template.
func NewLeaveInput() Object {
	return NewSubmissionInput(form.LeaveTemplateID, 1, Object{"type": "Annual leave", "dates": Object{"start": "2027-03-01", "end": "2027-03-05"}})
}

// Submit files a submission.
func (c *Client) Submit(input Object) api.Submission {
	c.server.t.Helper()
	return Decode[api.Submission](c.Post("/form-submissions", input))
}
