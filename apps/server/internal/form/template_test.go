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

var builtInNames = []string{"Leave", "Travel reimbursement", "Expense"}

func listTemplates(client *apitest.Client) []api.FormTemplate {
	return apitest.Decode[api.FormTemplateList](client.Get("/form-templates")).Items
}

func listTemplateNames(client *apitest.Client) []string {
	var names []string
	for _, template := range listTemplates(client) {
		names = append(names, template.Name)
	}
	return names
}

func TestListHasTheBuiltInTemplatesFirstAndTheOthersByName(t *testing.T) {
	org := createOrg(t)
	org.PublishTemplate(apitest.NewFormDefinition("Uniform order"))
	org.PublishTemplate(apitest.NewFormDefinition("display audit"))

	require.Equal(t, append(builtInNames, "display audit", "Uniform order"), listTemplateNames(org.Member))
}

func TestOnlyAdminsSeeADraft(t *testing.T) {
	org := createOrg(t)

	org.CreateDraftTemplate(apitest.NewFormDefinition("Display audit"))

	require.Equal(t, builtInNames, listTemplateNames(org.Manager))
	require.Contains(t, listTemplateNames(org.Admin), "Display audit")
}

func TestRepeatedCreationWithOneIDStoresOneDraft(t *testing.T) {
	org := createOrg(t)
	input := api.FormTemplateInput{ID: new(uuid.New()), Name: "Audit", Fields: []api.FormField{}, ApproverRole: api.ApproverRoleManager}

	apitest.SendConcurrently(3, func(int) apitest.Response {
		return org.Admin.Post("/form-templates", input).RequireStatus(http.StatusCreated)
	})

	require.Equal(t, append(builtInNames, "Audit"), listTemplateNames(org.Admin))
}

func TestRepeatedFieldKeyIsRefused(t *testing.T) {
	field := api.FormField{Key: "note", Type: api.FormFieldTypeText, Label: "Note"}

	response := createOrg(t).Admin.Post("/form-templates", apitest.NewFormDefinition("Audit", field, field))

	require.Contains(t, *response.RequireError(http.StatusBadRequest, "invalid_input").Fields, "fields.1.key")
}

func TestBlankAndRepeatedOptionsAreDropped(t *testing.T) {
	field := api.FormField{Key: "size", Type: api.FormFieldTypeChoice, Label: "Size", Options: []string{" S ", "", "S", "M"}}

	template := createOrg(t).PublishTemplate(apitest.NewFormDefinition("Uniform", field))

	require.Equal(t, []string{"S", "M"}, template.Fields[0].Options)
}

func TestPublishingNamesEachIncompleteField(t *testing.T) {
	org := createOrg(t)
	template := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit", api.FormField{Key: "a", Type: api.FormFieldTypeChoice}))

	body := org.Admin.Post(apitest.GetTemplatePath(template.ID, "publish"), nil).RequireError(http.StatusBadRequest, "invalid_input")

	require.Equal(t, map[string]string{"fields.0.label": "required", "fields.0.options": "required"}, *body.Fields)
}

func TestMembersKeepThePublishedVersionWhileItIsEdited(t *testing.T) {
	org := createOrg(t)
	published := org.PublishTemplate(apitest.NewFormDefinition("Display audit"))

	saveDraft(org, published.ID, apitest.NewFormDefinition("Window audit"))

	published.Revision++
	require.Equal(t, published, listTemplates(org.Member)[3])
}

func TestPublishingAnEditCreatesTheNextVersion(t *testing.T) {
	org := createOrg(t)
	first := org.PublishTemplate(apitest.NewFormDefinition("Display audit"))

	second := publishVersion(org, first.ID, apitest.NewFormDefinition("Window audit"))

	require.Equal(t, []int{1, 2}, []int{first.Version, second.Version})
	require.Equal(t, second, listTemplates(org.Member)[3])
}

func TestPublishingAnUnchangedDefinitionAddsNoVersion(t *testing.T) {
	org := createOrg(t)
	definition := apitest.NewFormDefinition("Display audit")
	template := org.PublishTemplate(definition)

	require.Equal(t, 1, publishVersion(org, template.ID, definition).Version)
}

func TestCustomizedBuiltInReplacesItInThatOrganizationOnly(t *testing.T) {
	org := createOrg(t)

	publishVersion(org, form.LeaveTemplateID, apitest.NewFormDefinition("Time off"))

	require.Equal(t, []string{"Time off", "Travel reimbursement", "Expense"}, listTemplateNames(org.Member))
	require.Equal(t, builtInNames, listTemplateNames(org.Server.CreateOrg().Member))
}

func TestRetiredTemplateLeavesTheListOfMembers(t *testing.T) {
	org := createOrg(t)

	retireTemplate(org, form.TravelTemplateID)

	require.Equal(t, []string{"Leave", "Expense"}, listTemplateNames(org.Member))
}

func TestRetiredTemplateCanBePublishedAgain(t *testing.T) {
	org := createOrg(t)
	retireTemplate(org, form.TravelTemplateID)

	org.Admin.Post(apitest.GetTemplatePath(form.TravelTemplateID, "publish"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, builtInNames, listTemplateNames(org.Member))
}

func TestUnpublishedTemplateCannotBeRetired(t *testing.T) {
	org := createOrg(t)
	template := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit"))

	org.Admin.Post(apitest.GetTemplatePath(template.ID, "retire"), nil).RequireError(http.StatusConflict, "template_unpublished")
}

func TestDiscardingTheOnlyDraftDeletesTheTemplate(t *testing.T) {
	org := createOrg(t)
	template := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit"))

	org.Admin.Delete(apitest.GetTemplatePath(template.ID, "draft")).RequireStatus(http.StatusNoContent)

	require.Equal(t, builtInNames, listTemplateNames(org.Admin))
}

func TestDiscardingAnEditKeepsThePublishedVersion(t *testing.T) {
	org := createOrg(t)
	published := org.PublishTemplate(apitest.NewFormDefinition("Display audit"))
	saveDraft(org, published.ID, apitest.NewFormDefinition("Window audit"))

	org.Admin.Delete(apitest.GetTemplatePath(published.ID, "draft")).RequireStatus(http.StatusNoContent)

	published.Revision += 2
	require.Equal(t, published, listTemplates(org.Admin)[3])
}

func TestMembersAreToldOfATemplateChange(t *testing.T) {
	org := createOrg(t)

	retireTemplate(org, form.LeaveTemplateID)

	require.Equal(t, []api.FormTemplateChange{{ID: form.LeaveTemplateID}}, apitest.ListEventData[api.FormTemplateChange](org.Member, "template.updated"))
}
