package form

import (
	"slices"

	"github.com/google/uuid"

	"awning/internal/api"
)

// builtInVersion is the version number of a built-in definition. An organization's changes continue from it.
const builtInVersion = 1

// The IDs of the built-in templates, which are the same in every organization.
var (
	LeaveTemplateID   = uuid.MustParse("6f0e5c1a-0000-4000-8000-000000000001")
	TravelTemplateID  = uuid.MustParse("6f0e5c1a-0000-4000-8000-000000000002")
	ExpenseTemplateID = uuid.MustParse("6f0e5c1a-0000-4000-8000-000000000003")
)

type builtInTemplate struct {
	id         uuid.UUID
	kind       api.BuiltInForm
	definition api.FormDefinition
}

// builtInTemplates are published versions: stored submissions render with these fields, so they must not change.
var builtInTemplates = []builtInTemplate{
	{LeaveTemplateID, api.BuiltInFormLeave, api.FormDefinition{
		Name:         "Leave",
		ApproverRole: api.ApproverRoleManager,
		Fields: []api.FormField{
			{Key: "type", Type: api.FormFieldTypeChoice, Label: "Type of leave", Required: true,
				Options: []string{"Annual leave", "Sick leave", "Parental leave", "Unpaid leave", "Other"}},
			{Key: "dates", Type: api.FormFieldTypeDateRange, Label: "Dates", Required: true},
			{Key: "note", Type: api.FormFieldTypeText, Label: "Note"},
		},
	}},
	{TravelTemplateID, api.BuiltInFormTravel, api.FormDefinition{
		Name:         "Travel reimbursement",
		ApproverRole: api.ApproverRoleManager,
		Fields: []api.FormField{
			{Key: "destination", Type: api.FormFieldTypeText, Label: "Destination", Required: true},
			{Key: "purpose", Type: api.FormFieldTypeText, Label: "Purpose", Required: true},
			{Key: "dates", Type: api.FormFieldTypeDateRange, Label: "Travel dates", Required: true},
			{Key: "transport", Type: api.FormFieldTypeChoice, Label: "Transport", Required: true,
				Options: []string{"Train", "Bus or tram", "Own car", "Taxi", "Flight", "Other"}},
			{Key: "amount", Type: api.FormFieldTypeMoney, Label: "Amount", Required: true},
			{Key: "receipts", Type: api.FormFieldTypePhoto, Label: "Receipts"},
		},
	}},
	{ExpenseTemplateID, api.BuiltInFormExpense, api.FormDefinition{
		Name:         "Expense",
		ApproverRole: api.ApproverRoleManager,
		Fields: []api.FormField{
			{Key: "purpose", Type: api.FormFieldTypeText, Label: "Purpose", Required: true},
			{Key: "date", Type: api.FormFieldTypeDate, Label: "Date of purchase", Required: true},
			{Key: "items", Type: api.FormFieldTypeLineItems, Label: "Items", Required: true},
			{Key: "receipts", Type: api.FormFieldTypePhoto, Label: "Receipts"},
		},
	}},
}

// getBuiltInIndex returns the index of templateID in builtInTemplates, or -1.
func getBuiltInIndex(templateID uuid.UUID) int {
	return slices.IndexFunc(builtInTemplates, func(builtIn builtInTemplate) bool { return builtIn.id == templateID })
}

func getBuiltInKind(templateID uuid.UUID) *api.BuiltInForm {
	if index := getBuiltInIndex(templateID); index >= 0 {
		return &builtInTemplates[index].kind
	}
	return nil
}

// newBuiltInRow returns the state of a built-in template that orgID has not changed.
func newBuiltInRow(orgID, templateID uuid.UUID) Template {
	return Template{OrgID: orgID, ID: templateID, Status: api.FormTemplateStatusPublished, Version: builtInVersion}
}
