package form_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/form"
	"awning/test/apitest"
)

// exportColumns returns the cells of each column, by title.
func exportColumns(t *testing.T, client *apitest.Client, templateID uuid.UUID) map[string][]string {
	content := client.Get(apitest.GetTemplatePath(templateID, "export")).RequireStatus(http.StatusOK).Body
	rows, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(content), "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	columns := map[string][]string{}
	for _, row := range rows[1:] {
		for index, title := range rows[0] {
			columns[title] = append(columns[title], row[index])
		}
	}
	return columns
}

func TestExportHasTheValuesAndTheDecisionOfAnExpense(t *testing.T) {
	org := createOrg(t)
	submission := org.Member.Submit(newExpenseInput("Props, \"winter\"\nwindow", org.Member.UploadPhoto().ID))
	setStatus(org.Manager, submission, api.SubmissionStatusApproved, "Thanks").RequireStatus(http.StatusOK)
	timestamp := submission.CreatedAt.Format(time.DateTime)

	require.Equal(t, map[string][]string{
		"Submitted (UTC)":   {timestamp},
		"Submitted by":      {"Mia Member"},
		"Status":            {"approved"},
		"Purpose":           {"Props, \"winter\"\nwindow"},
		"Date of purchase":  {"2027-03-01"},
		"Items":             {"Pine garlands: 48.00 | Fairy lights: 23.50"},
		"Items (total)":     {"71.50"},
		"Receipts (photos)": {"1"},
		"Currency":          {"USD"},
		"Decided by":        {"Max Manager"},
		"Closed (UTC)":      {timestamp},
		"Decision note":     {"Thanks"},
		"Form version":      {"1"},
		"Submission ID":     {submission.ID.String()},
	}, exportColumns(t, org.Manager, form.ExpenseTemplateID))
}

func TestExportCountsTheDaysOfARange(t *testing.T) {
	org, _ := setUpLeaveRequest(t)

	require.Equal(t, []string{"5"}, exportColumns(t, org.Manager, form.LeaveTemplateID)["Dates (days)"])
}

func TestExportNeverTurnsUsersTextIntoAFormula(t *testing.T) {
	org := createOrg(t)
	template := org.PublishTemplate(apitest.NewFormDefinition("Audit", api.FormField{Key: "note", Type: api.FormFieldTypeText, Label: "=Label"}))
	submission := org.AddMember(api.RoleMember, "@Name").Submit(newNoteInput(template, "=1+1"))
	setStatus(org.Manager, submission, api.SubmissionStatusRejected, "-2+3").RequireStatus(http.StatusOK)

	columns := exportColumns(t, org.Manager, template.ID)

	require.Equal(t, [][]string{{"'=1+1"}, {"'@Name"}, {"'-2+3"}}, [][]string{columns["'=Label"], columns["Submitted by"], columns["Decision note"]})
}

func TestExportHasTheColumnsOfEveryVersion(t *testing.T) {
	org := createOrg(t)
	template := org.PublishTemplate(apitest.NewFormDefinition("Audit"))
	first := org.Member.Submit(newNoteInput(template, "Tidy"))
	publishVersion(org, template.ID, apitest.NewFormDefinition("Audit", countField))
	org.Server.Clock.Set(first.CreatedAt.Add(time.Minute))
	org.Member.Submit(apitest.NewSubmissionInput(template.ID, 2, apitest.Object{"count": 2.5}))

	columns := exportColumns(t, org.Manager, template.ID)

	require.Equal(t, [][]string{{"Tidy", ""}, {"", "2.5"}}, [][]string{columns["Note"], columns["Count"]})
}

func TestExportOmitsVersionsThatTheCallerCannotApprove(t *testing.T) {
	org := createOrg(t)
	template := publishAdminTemplate(org)
	org.Member.Submit(newNoteInput(template, "Private"))
	org.Member.Submit(newNoteInput(publishVersion(org, template.ID, apitest.NewFormDefinition("Feedback")), "Open"))

	require.Equal(t, []string{"Open"}, exportColumns(t, org.Manager, template.ID)["Note"])
}

func TestExportOfABuiltInOmitsOtherOrganizations(t *testing.T) {
	org, _ := setUpLeaveRequest(t)

	require.Empty(t, exportColumns(t, org.Server.CreateOrg().Admin, form.LeaveTemplateID))
}

func TestManagerCannotExportWhatNeedsAnAdmin(t *testing.T) {
	org := createOrg(t)

	org.Manager.Get(apitest.GetTemplatePath(publishAdminTemplate(org).ID, "export")).RequireError(http.StatusForbidden, "forbidden")
}
