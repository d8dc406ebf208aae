package form_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func getPathAtRevision(template api.FormTemplate, action string) string {
	return fmt.Sprintf("%s?revision=%d", apitest.GetTemplatePath(template.ID, action), template.Revision)
}

// saveDraftFrom saves a definition with name as an edit of base.
func saveDraftFrom(admin *apitest.Client, base api.FormTemplate, name string) apitest.Response {
	return admin.Put(getPathAtRevision(base, "draft"), apitest.NewFormDefinition(name))
}

func TestSaveFromAnOutdatedRevisionIsRefused(t *testing.T) {
	org := createOrg(t)
	base := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit"))
	saveDraftFrom(org.Admin, base, "First").RequireStatus(http.StatusOK)

	saveDraftFrom(org.AddMember(api.RoleAdmin, "Second Admin"), base, "Second").RequireError(http.StatusConflict, "template_changed")

	require.Contains(t, listTemplateNames(org.Admin), "First")
}

func TestOneOfTwoConcurrentSavesOfABuiltInTemplateIsRefused(t *testing.T) {
	org := createOrg(t)
	base := listTemplates(org.Admin)[0]

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		return saveDraftFrom(org.Admin, base, fmt.Sprint("Edit ", index))
	})

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
}

func TestRepeatOfASaveSucceedsAfterItsPublication(t *testing.T) {
	org := createOrg(t)
	base := org.PublishTemplate(apitest.NewFormDefinition("Audit"))
	saved := apitest.Decode[api.FormTemplate](saveDraftFrom(org.Admin, base, "Edited"))
	published := apitest.Decode[api.FormTemplate](org.Admin.Post(getPathAtRevision(saved, "publish"), nil))

	require.Equal(t, published, apitest.Decode[api.FormTemplate](saveDraftFrom(org.Admin, base, "Edited")))
}

func TestPublicationOfAnOutdatedRevisionIsRefused(t *testing.T) {
	org := createOrg(t)
	base := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit"))
	saveDraftFrom(org.Admin, base, "Edited").RequireStatus(http.StatusOK)

	org.Admin.Post(getPathAtRevision(base, "publish"), nil).RequireError(http.StatusConflict, "template_changed")
}

func TestDiscardFromAnOutdatedRevisionIsRefused(t *testing.T) {
	org := createOrg(t)
	base := org.PublishTemplate(apitest.NewFormDefinition("Audit"))
	saveDraftFrom(org.Admin, base, "Edited").RequireStatus(http.StatusOK)

	org.Admin.Delete(getPathAtRevision(base, "draft")).RequireError(http.StatusConflict, "template_changed")
}

func TestSaveFromADiscardedDraftIsRefused(t *testing.T) {
	org := createOrg(t)
	base := apitest.Decode[api.FormTemplate](saveDraftFrom(org.Admin, listTemplates(org.Admin)[0], "Edited"))
	org.Admin.Delete(getPathAtRevision(base, "draft")).RequireStatus(http.StatusNoContent)

	saveDraftFrom(org.Admin, base, "Edited again").RequireError(http.StatusConflict, "template_changed")
}

func TestLateRepeatOfACreationDoesNotReplaceAnEdit(t *testing.T) {
	org := createOrg(t)
	base := org.CreateDraftTemplate(apitest.NewFormDefinition("Audit"))
	saveDraftFrom(org.Admin, base, "Edited").RequireStatus(http.StatusOK)

	repeat := api.FormTemplateInput{ID: &base.ID, Name: base.Name, Fields: base.Fields, ApproverRole: base.ApproverRole}

	org.Admin.Post("/form-templates", repeat).RequireError(http.StatusConflict, "template_changed")
}
